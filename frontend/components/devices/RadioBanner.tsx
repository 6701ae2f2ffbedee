import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Banner from '@/components/ui/Banner';
import { radio } from '@/services/bluetooth/radio';
import type { RadioState } from '@/stores/devices';

interface RadioBannerProps {
  state: RadioState | 'locationOff';
}

/** Why Bluetooth cannot be used, with the way to the setting where there is one. */
export default function RadioBanner({ state }: RadioBannerProps) {
  const { t } = useTranslation();
  if (state === 'ready' || state === 'unknown') return null;
  const cause = state === 'unsupported' && Platform.OS === 'web' ? 'noWebBluetooth' : state;
  const { openSettings } = radio;
  const action =
    openSettings && state !== 'unsupported' && state !== 'insecure'
      ? { label: t('devices.radio.openSettings'), onPress: () => openSettings(state) }
      : undefined;
  return (
    <Banner
      testID="bluetooth-banner"
      tone="warning"
      icon={BluetoothOff}
      title={t(`devices.radio.${cause}.title`)}
      message={t(`devices.radio.${cause}.message`)}
      action={action}
    />
  );
}
