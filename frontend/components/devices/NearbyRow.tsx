import type { KnownDevice } from '@smart-trainer/core/bluetooth/deviceLink';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import Badge from '@/components/ui/Badge';
import ListRow from '@/components/ui/ListRow';
import Row from '@/components/ui/Row';
import { pairDevice } from '@/services/bluetooth/pairing';
import FigureBadge from './FigureBadge';
import { figuresOf, iconOf } from './looks';

interface NearbyRowProps {
  device: KnownDevice;
  title: string;
  isPairing: boolean;
}

export default function NearbyRow({ device, title, isPairing }: NearbyRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      testID="nearby-device"
      icon={iconOf(device)}
      title={title}
      subtitle={t(isPairing ? 'devices.status.connecting' : 'devices.scan.tapToPair')}
      onPress={isPairing ? undefined : () => pairDevice(device)}
    >
      <Row wrap gap="xs">
        {device.capabilities.includes('control') && (
          <Badge tone="success" icon={SlidersHorizontal} label={t('devices.capability.control')} />
        )}
        {figuresOf(device).map((figure) => (
          <FigureBadge key={figure.role} deviceId={device.id} figure={figure} />
        ))}
      </Row>
    </ListRow>
  );
}
