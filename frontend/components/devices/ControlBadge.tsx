import { useTranslation } from 'react-i18next';
import Badge from '@/components/ui/Badge';
import { useDevices } from '@/stores/devices';

/** Being connected is no promise of control, so the trainer shows the two apart. */
export default function ControlBadge() {
  const { t } = useTranslation();
  const control = useDevices((state) => state.control);
  if (control === 'controlling') {
    return <Badge solid tone="success" label={t('devices.control.controlling')} />;
  }
  if (control === 'connecting')
    return <Badge tone="muted" label={t('devices.control.connecting')} />;
  return <Badge tone="warning" label={t('devices.control.guideOnly')} />;
}
