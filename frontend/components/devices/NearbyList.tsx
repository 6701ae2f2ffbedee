import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { useNearbyDevices } from '@/hooks/useNearbyDevices';
import { useDevices } from '@/stores/devices';
import { titleAmong } from './looks';
import NearbyRow from './NearbyRow';
import RadioBanner from './RadioBanner';

export default function NearbyList() {
  const { t } = useTranslation();
  const { found, state, scanAgain } = useNearbyDevices();
  const linked = useDevices(({ devices }) => devices);
  const isScanning = state === 'scanning';
  // A device that is connected tells more of itself than its advertisement did.
  const unpaired = found
    .map((device) => ({ ...device, ...linked.find(({ id }) => id === device.id) }))
    .filter(({ status }) => status !== 'paired');

  return (
    <>
      <Row spread>
        <Text variant="heading" level={2}>
          {t('devices.scan.title')}
        </Text>
        <Button
          small
          testID="add-device"
          icon={Search}
          busy={isScanning}
          variant={isScanning ? 'quiet' : 'primary'}
          label={t(isScanning ? 'devices.scan.scanning' : 'devices.scan.again')}
          onPress={scanAgain}
        />
      </Row>
      {state === 'locationOff' && <RadioBanner state={state} />}
      {state === 'failed' && <Banner tone="danger" message={t('devices.scan.failed')} />}
      {state === 'done' && unpaired.length === 0 && <Text>{t('devices.scan.nothing')}</Text>}
      {unpaired.map((device) => (
        <NearbyRow
          key={device.id}
          device={device}
          title={titleAmong(device, [...found, ...linked])}
          isPairing={device.status === 'pairing'}
        />
      ))}
      <Text variant="caption">{t('devices.scan.hint')}</Text>
    </>
  );
}
