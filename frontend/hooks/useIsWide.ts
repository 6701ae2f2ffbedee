import { useWindowDimensions } from 'react-native';
import { SIZE } from '@/constants/Theme';

export const useIsWide = () => useWindowDimensions().width >= SIZE.wide;
