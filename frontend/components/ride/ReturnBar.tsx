import Bike from 'lucide-react-native/icons/bike';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { GAP, PALETTE } from '@/constants/Theme';
import { useRideValue } from '@/stores/ride';
import { elapsedText } from './elapsedText';
import LiveText from './LiveText';

interface ReturnBarProps {
  onPress: () => void;
}

/** Takes its own room at the foot of the window, so that it covers nothing. */
export default function ReturnBar({ onPress }: ReturnBarProps) {
  const { t } = useTranslation();
  const { bottom, left, right } = useSafeAreaInsets();
  const isPaused = useRideValue((view) => view.pauseCause !== null);
  const insets = {
    paddingBottom: bottom,
    paddingLeft: left + GAP.md,
    paddingRight: right + GAP.md,
  };
  return (
    <Touchable
      testID="back-to-ride"
      aria-label={t('ride.bar.open')}
      onPress={onPress}
      style={[styles.bar, insets, { minHeight: 52 + bottom }, isPaused && styles.paused]}
    >
      <Bike size={22} color={PALETTE.ink} strokeWidth={2.5} />
      <Text variant="strong" tone="ink" numberOfLines={1} style={styles.state}>
        {t(isPaused ? 'ride.bar.paused' : 'ride.bar.riding')} · <LiveText of={elapsedText} />
      </Text>
      <Text variant="strong" tone="ink">
        {t('ride.bar.open')}
      </Text>
      <ChevronRight size={20} color={PALETTE.ink} strokeWidth={3} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm, backgroundColor: PALETTE.sky },
  paused: { backgroundColor: PALETTE.amber },
  state: { flex: 1, fontVariant: ['tabular-nums'] },
});
