import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import { pairFromChooser } from '@/services/bluetooth/chooser';
import type { PairAgainButtonProps } from './PairAgainButton';

/** A browser loses a device with the page, and may lose one that stays out of range for long. */
export default function PairAgainButton({ device }: PairAgainButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      small
      variant="secondary"
      label={t('devices.chooser.again')}
      aria-label={t('devices.chooser.againLabel', { name: device.name })}
      onPress={() => pairFromChooser(device)}
    />
  );
}
