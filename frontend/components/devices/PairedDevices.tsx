import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { useDevices } from '@/stores/devices';
import DeviceCard from './DeviceCard';
import { hasTwinMeters, titleAmong } from './looks';

export default function PairedDevices() {
  const { t } = useTranslation();
  const { devices, earlier } = useDevices();
  // On a narrow screen, earlier devices are of more use at the top than an explanation.
  const hasRoom = useIsWide() || earlier.length === 0;
  const paired = devices.filter(({ status }) => status === 'paired' || status === 'demo');
  return (
    <>
      {hasTwinMeters(devices) && <Banner message={t('devices.twinMeters')} />}
      {paired.map((device) => (
        <DeviceCard key={device.id} device={device} title={titleAmong(device, devices)} />
      ))}
      {paired.length === 0 && hasRoom && (
        <Card title={t('devices.empty.title')}>
          <Text tone="muted">{t('devices.empty.message')}</Text>
        </Card>
      )}
    </>
  );
}
