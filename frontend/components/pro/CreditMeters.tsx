import type { CreditCounter } from '@smart-trainer/core/account/credits';
import { useTranslation } from 'react-i18next';
import Text from '@/components/ui/Text';
import CreditMeter from './CreditMeter';

interface CreditMetersProps {
  counters: CreditCounter[];
}

export default function CreditMeters({ counters }: CreditMetersProps) {
  const { t } = useTranslation();
  return (
    <>
      {counters.map((counter) => (
        <CreditMeter key={counter} counter={counter} />
      ))}
      <Text variant="caption">{t('pro.credits.reset')}</Text>
    </>
  );
}
