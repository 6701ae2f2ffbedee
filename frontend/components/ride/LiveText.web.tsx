import { useLayoutEffect, useRef } from 'react';
import { watchRideValue } from '@/stores/ride';
import type { LiveTextProps } from './LiveText';

/** Writes to the page itself: a React commit for each packet would be most of a ride's script. */
export default function LiveText({ of }: LiveTextProps) {
  const span = useRef<HTMLSpanElement>(null);
  useLayoutEffect(() => {
    const text = new Text();
    span.current?.replaceChildren(text);
    return watchRideValue(of, (value) => (text.data = value));
  }, [of]);
  return <span ref={span} />;
}
