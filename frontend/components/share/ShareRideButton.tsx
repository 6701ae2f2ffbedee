import type { Ride, RideOverview } from '@smart-trainer/core/ride/schema';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useAttempt } from '@/hooks/useAttempt';
import { loadRide } from '@/services/records';
import ShareDialog from './ShareDialog';

interface ShareRideButtonProps {
  ride: RideOverview;
}

export default function ShareRideButton({ ride: { id, summary } }: ShareRideButtonProps) {
  const { t } = useTranslation();
  const { attempt, busyWith, problem } = useAttempt<'load'>();
  const [shown, setShown] = useState<Ride | null>(null);
  return (
    <>
      <Button
        variant="secondary"
        icon={Share}
        label={t('uploads.share.open')}
        busy={busyWith === 'load'}
        testID="share-graphic"
        onPress={() => attempt('load', () => loadRide(id).then(setShown))}
      />
      {problem !== null && <Banner tone="warning" message={problem} />}
      {shown && <ShareDialog ride={shown} summary={summary} onClose={() => setShown(null)} />}
    </>
  );
}
