import { isUnderWay, PROVIDERS } from '@smart-trainer/core/account/uploads';
import type { RideOverview } from '@smart-trainer/core/ride/schema';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { watchUploads } from '@/services/uploads';
import { useRecords } from '@/stores/records';
import UploadRow from './UploadRow';

interface UploadsCardProps {
  ride: RideOverview;
}

export default function UploadsCard({ ride }: UploadsCardProps) {
  const { t } = useTranslation();
  const connections = useRecords((records) => records.standing.connections);
  const underWay = ride.uploads.filter(isUnderWay).length;
  const hasProviders =
    ride.uploads.length > 0 || PROVIDERS.some((name) => connections[name] !== 'unavailable');

  useEffect(() => (underWay > 0 ? watchUploads() : undefined), [underWay]);

  return (
    <Card title={t('uploads.ride.title')} testID="uploads-card">
      {hasProviders && !ride.simulated ? (
        PROVIDERS.map((provider) => <UploadRow key={provider} ride={ride} provider={provider} />)
      ) : (
        <Text tone="muted">
          {t(`uploads.ride.${ride.simulated ? 'simulated' : 'noProviders'}`)}
        </Text>
      )}
    </Card>
  );
}
