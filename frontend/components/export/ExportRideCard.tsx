import { RIDE_FORMATS, type RideFormat } from '@smart-trainer/core/export/formats';
import { rideFile } from '@smart-trainer/core/export/rideFile';
import type { Ride } from '@smart-trainer/core/ride/schema';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { useFileExport } from '@/hooks/useFileExport';

interface ExportRideCardProps {
  /** Null until its samples are on this device. */
  ride: Ride | null;
}

export default function ExportRideCard({ ride }: ExportRideCardProps) {
  const { t } = useTranslation();
  const exports = { fit: useFileExport(), tcx: useFileExport() };
  const [failure, setFailure] = useState<string | null>(null);

  async function exportAs(format: RideFormat) {
    setFailure(null);
    if (ride) setFailure(await exports[format].run(() => rideFile(ride, format)));
  }

  return (
    <Card title={t('export.ride.title')}>
      <Text tone="muted">{t('export.ride.hint')}</Text>
      <Row wrap>
        {RIDE_FORMATS.map((format) => (
          <Button
            key={format}
            small
            variant={format === 'fit' ? 'primary' : 'secondary'}
            icon={Download}
            label={t(`export.ride.${format}`)}
            testID={`export-${format}`}
            disabled={!ride}
            busy={exports[format].busy}
            onPress={() => exportAs(format)}
            style={styles.button}
          />
        ))}
      </Row>
      {failure !== null && <Banner tone="danger" message={failure} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
