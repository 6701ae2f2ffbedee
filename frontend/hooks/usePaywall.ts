import { hasPro, type Entitlement, type ProPeriod } from '@smart-trainer/core/account/entitlement';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { describeError } from '@/services/api';
import type { BillingService, Product } from '@/services/billing/billingService';
import { showToast } from '@/stores/feedback';
import { goBack } from '@/utils/navigation';
import { useAttempt } from './useAttempt';

export function usePaywall(billing: BillingService) {
  const [products, setProducts] = useState<Product[]>([]);
  const { attempt, busyWith, problem, setProblem } = useAttempt<'purchase' | 'restore'>();

  useEffect(() => {
    billing.getProducts().then(setProducts, (error) => setProblem(describeError(error)));
    // Pro may have been granted, or renewed on another device, since the last sync.
    void billing.getEntitlement();
  }, [billing, setProblem]);

  function conclude(entitlement: Entitlement) {
    if (!hasPro(entitlement, new Date())) return setProblem(t('pro.paywall.notActive'));
    showToast(t('pro.paywall.active'));
    goBack('/account');
  }

  return {
    products,
    busyWith,
    problem,
    purchase: (period: ProPeriod) =>
      attempt('purchase', () => billing.purchase(period).then(conclude)),
    restore: () => attempt('restore', () => billing.restore().then(conclude)),
  };
}
