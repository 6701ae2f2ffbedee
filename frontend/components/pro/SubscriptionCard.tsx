import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import Badge from '@/components/ui/Badge';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { useHasPro } from '@/hooks/usePro';
import { useRecords } from '@/stores/records';
import CreditMeters from './CreditMeters';
import { describeSubscription } from './describeSubscription';

export default function SubscriptionCard() {
  const { t } = useTranslation();
  const entitlement = useRecords((records) => records.standing.entitlement);
  const hasPro = useHasPro();
  const { label, detail } = describeSubscription(entitlement, hasPro);
  const offer = entitlement.tier === 'pro' ? 'renew' : 'seePro';
  return (
    <Card testID="subscription-card">
      <Row spread wrap>
        <Text variant="heading" level={2}>
          {t('pro.subscription.title')}
        </Text>
        <Badge label={label} tone={hasPro ? 'pro' : 'plain'} icon={hasPro ? Crown : undefined} />
      </Row>
      <Text tone="muted">{detail}</Text>
      <CreditMeters
        counters={hasPro ? ['createdUsed', 'editsUsed', 'freeCreatedUsed'] : ['freeCreatedUsed']}
      />
      <Button
        label={t(`pro.subscription.${hasPro ? 'seePlans' : offer}`)}
        variant={hasPro ? 'secondary' : 'pro'}
        icon={Crown}
        testID="open-paywall"
        onPress={() => router.push('/paywall')}
      />
    </Card>
  );
}
