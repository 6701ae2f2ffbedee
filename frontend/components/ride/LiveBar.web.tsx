import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { watchRideValue } from '@/stores/ride';
import type { LiveBarProps } from './LiveBar';

/** Grows without a React commit, like LiveText. */
export default function LiveBar({ percent, style }: LiveBarProps) {
  const bar = useRef<View & HTMLElement>(null);
  useLayoutEffect(
    () => watchRideValue(percent, (width) => bar.current?.style.setProperty('width', `${width}%`)),
    [percent],
  );
  return <View ref={bar} style={style} />;
}
