import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE } from '@/constants/Theme';

const SIDE_MARGIN = 20;

/** Centres content in a column of at most `width`, clear of a notch at either side. */
export function useColumnStyle(width: number = SIZE.column): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  const paddingHorizontal = Math.max(SIDE_MARGIN, left, right);
  return {
    width: '100%',
    maxWidth: width + 2 * paddingHorizontal,
    alignSelf: 'center',
    paddingHorizontal,
  };
}
