import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import { CORNER, GAP, tint, TONES } from '@/constants/Theme';
import { useDevices } from '@/stores/devices';
import { useRideValue } from '@/stores/ride';
import { describeNotice } from './describeNotice';
import type { RideLayout } from './layout';

interface NoticeStripProps {
  layout: RideLayout;
}

/** Always there and always the same size, so that news never moves anything else. */
export default function NoticeStrip({ layout }: NoticeStripProps) {
  const notice = useRideValue(useShallow((view) => view.notice));
  const isBluetoothOff = useDevices(({ radio }) => radio === 'off' || radio === 'denied');
  const { message, tone, action } = describeNotice(notice, isBluetoothOff);
  const { scale } = layout;
  const isProblem = tone === 'warning' || tone === 'danger';
  const isWell = tone === 'success' || notice.kind === 'controlling';
  const Glyph = isProblem ? CircleAlert : isWell ? CircleCheck : Info;
  return (
    <View style={[styles.strip, { height: layout.notice, backgroundColor: tint(TONES[tone]) }]}>
      <View aria-hidden>
        <Glyph size={20 * scale} color={TONES[isWell ? 'success' : tone]} />
      </View>
      <Text
        role="status"
        aria-live="polite"
        testID="ride-notice"
        variant="field"
        tone={isProblem ? tone : 'plain'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        style={[styles.message, { fontSize: 14 * scale }]}
      >
        {message}
      </Text>
      {action && <Button small variant={isProblem ? 'light' : 'secondary'} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: CORNER.input,
  },
  message: { flex: 1 },
});
