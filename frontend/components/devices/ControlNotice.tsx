import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import { equipment } from '@/services/bluetooth/equipment';
import { useDevices } from '@/stores/devices';

/** Why the trainer is not being controlled, when it is not. */
export default function ControlNotice() {
  const { t } = useTranslation();
  const control = useDevices((state) => state.control);
  if (control === 'controlling' || control === 'connecting' || control === 'noTrainer') return null;
  const message = t(`devices.control.${control}`);
  if (control === 'unsupported') return <Banner message={message} />;
  const retry = { label: t('common.retry'), onPress: () => equipment.retryControl() };
  return <Banner tone="warning" message={message} action={retry} />;
}
