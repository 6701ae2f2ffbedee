import type { Ride } from '@smart-trainer/core/ride/schema';
import type { Summary } from '@smart-trainer/core/ride/summary';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import ShareDialog from './ShareDialog';

interface ShareRideButtonProps {
  /** Null until its samples have been loaded. */
  ride: Ride | null;
  summary: Summary;
}

export default function ShareRideButton({ ride, summary }: ShareRideButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={Share}
        label={t('uploads.share.open')}
        disabled={!ride}
        testID="share-graphic"
        onPress={() => setOpen(true)}
      />
      {ride && isOpen && (
        <ShareDialog ride={ride} summary={summary} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
