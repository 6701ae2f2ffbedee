import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER, PALETTE } from '@/constants/Theme';

interface MeterProps extends ViewProps {
  /** How full it is, from 0 to 1. */
  share: number;
  color: string;
}

export default function Meter({ share, color, style, ...rest }: MeterProps) {
  return (
    <View {...rest} style={[styles.track, style]}>
      {share > 0 && (
        <View style={[styles.fill, { width: `${100 * share}%`, backgroundColor: color }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: CORNER.round, backgroundColor: PALETTE.screen },
  fill: { height: '100%', minWidth: 8, borderRadius: CORNER.round },
});
