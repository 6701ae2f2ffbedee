import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import { useHasPro } from '@/hooks/usePro';
import CreditMeters from './CreditMeters';

export default function CreditsCard() {
  const { t } = useTranslation();
  if (!useHasPro()) return null;
  return (
    <Card title={t('pro.credits.title')} testID="credits-card">
      <CreditMeters counters={['createdUsed', 'editsUsed']} />
    </Card>
  );
}
