import { useWindowDimensions } from 'react-native';
import { SIZE } from '@/constants/Theme';

/** A phone on its side. A phone's open keyboard can make a window as low, but not as wide. */
export function useIsShort() {
  const { width, height } = useWindowDimensions();
  return height < SIZE.short && width > SIZE.short;
}
