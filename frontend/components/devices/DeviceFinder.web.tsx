import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import Text from '@/components/ui/Text';
import { pairFromChooser } from '@/services/bluetooth/chooser';
import { useDevices } from '@/stores/devices';
import EarlierDevices from './EarlierDevices';
import { iconOf } from './looks';

/** A page cannot list nearby devices: the browser's own chooser does. */
export default function DeviceFinder() {
  const { t } = useTranslation();
  const { radio, devices } = useDevices();
  if (radio === 'unsupported' || radio === 'insecure') return null;
  return (
    <>
      {devices
        .filter(({ status }) => status === 'pairing')
        .map((device) => (
          <ListRow
            key={device.id}
            icon={iconOf(device)}
            title={device.name}
            subtitle={t('devices.status.connecting')}
          />
        ))}
      <EarlierDevices />
      <Card title={t('devices.chooser.title')}>
        <Text tone="muted">{t('devices.chooser.hint')}</Text>
        <Button
          testID="add-device"
          icon={Plus}
          label={t('devices.chooser.add')}
          onPress={() => pairFromChooser()}
        />
      </Card>
    </>
  );
}
