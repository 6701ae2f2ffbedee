import type { ProPeriod } from '@smart-trainer/core/account/entitlement';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IncludedCard from '@/components/pro/IncludedCard';
import PaywallHeader from '@/components/pro/PaywallHeader';
import PlanCard from '@/components/pro/PlanCard';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { usePaywall } from '@/hooks/usePaywall';
import { useHasPro } from '@/hooks/usePro';
import { localBilling } from '@/services/billing/localBilling';
import { useRecords } from '@/stores/records';

export default function PaywallScreen() {
  const { t } = useTranslation();
  const { billing: billingMode, entitlement } = useRecords((records) => records.standing);
  const { products, busyWith, problem, purchase, restore } = usePaywall(localBilling);
  const [period, setPeriod] = useState<ProPeriod>(entitlement.period ?? 'monthly');
  const isCurrent = useHasPro() && entitlement.status === 'active' && entitlement.period === period;

  const footer = (
    <>
      {problem === null ? (
        <Text variant="caption" tone="pro" centered>
          {t(`pro.paywall.billing.${billingMode}`)}
        </Text>
      ) : (
        <Banner tone="warning" message={problem} />
      )}
      <Button
        variant="pro"
        label={t(isCurrent ? 'pro.paywall.current' : `pro.period.${period}.buy`)}
        busy={busyWith === 'purchase'}
        disabled={isCurrent || busyWith === 'restore'}
        testID="purchase"
        onPress={() => purchase(period)}
      />
    </>
  );

  return (
    <Screen hero={<PaywallHeader />} footer={footer}>
      <Text variant="heading" level={2}>
        {t('pro.paywall.plans')}
      </Text>
      <Row wrap gap="md" role="radiogroup" aria-label={t('pro.paywall.plans')}>
        {products.map((product) => (
          <PlanCard
            key={product.period}
            product={product}
            chosen={product.period === period}
            onChoose={() => setPeriod(product.period)}
          />
        ))}
      </Row>
      <Text variant="heading" level={2}>
        {t('pro.paywall.included')}
      </Text>
      <IncludedCard />
      <Text variant="caption">{t('pro.paywall.terms')}</Text>
      <Button
        variant="quiet"
        label={t('pro.paywall.restore')}
        busy={busyWith === 'restore'}
        disabled={busyWith === 'purchase'}
        onPress={restore}
      />
    </Screen>
  );
}
