import { View, type ViewProps } from 'react-native';
import { GAP } from '@/constants/Theme';
import { useColumnStyle } from '@/hooks/useColumnStyle';

interface ColumnProps extends ViewProps {
  width?: number;
}

/** The centred column that all content stands in. */
export default function Column({ width, style, ...rest }: ColumnProps) {
  return <View {...rest} style={[useColumnStyle(width), { gap: GAP.md }, style]} />;
}
