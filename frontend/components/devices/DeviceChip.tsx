import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { CORNER, GAP, PALETTE, TONES } from '@/constants/Theme';
import { useDevices } from '@/stores/devices';

const LOOKS = {
  none: { icon: Bluetooth, tone: 'accent' },
  demo: { icon: FlaskConical, tone: 'warning' },
  off: { icon: BluetoothOff, tone: 'danger' },
  connecting: { icon: BluetoothSearching, tone: 'warning' },
  connected: { icon: BluetoothConnected, tone: 'accent' },
  controlling: { icon: BluetoothConnected, tone: 'success' },
} as const;

function statusOf({ devices, control, radio }: ReturnType<typeof useDevices.getState>) {
  const inUse = devices.filter(({ supplies }) => supplies.length > 0);
  if (inUse.length === 0) return 'none';
  if (inUse.some(({ status }) => status === 'demo')) return 'demo';
  if (inUse.every(({ isConnected }) => isConnected)) {
    return control === 'controlling' ? 'controlling' : 'connected';
  }
  return radio === 'off' || radio === 'denied' ? 'off' : 'connecting';
}

interface DeviceChipProps {
  /** The icon alone, where a header has no room for the word. */
  compact?: boolean;
}

/** How the equipment stands, in a word. Opens Devices. */
export default function DeviceChip({ compact }: DeviceChipProps) {
  const { t } = useTranslation();
  const status = useDevices(statusOf);
  const { icon: Glyph, tone } = LOOKS[status];
  const label = t(`devices.chip.${status}`);
  return (
    <Touchable
      testID="device-chip"
      aria-label={t('devices.chip.label', { status: label })}
      onPress={() => router.push('/devices')}
      style={styles.chip}
    >
      <Glyph size={16} color={TONES[tone]} strokeWidth={2.5} />
      {!compact && (
        <Text variant="caption" tone="plain" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: GAP.sm,
    paddingHorizontal: 14,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: PALETTE.outline,
    backgroundColor: PALETTE.hairline,
  },
  label: { fontWeight: '800', flexShrink: 1 },
});
