import { MONTHLY_ALLOWANCE } from '@smart-trainer/core/account/credits';
import type { Entitlement } from '@smart-trainer/core/account/entitlement';
import { t } from 'i18next';
import { formatDate } from '@/utils/format';

export function describeSubscription(entitlement: Entitlement, isActive: boolean) {
  const { tier, status, period, expiresAt } = entitlement;
  if (tier === 'free') {
    const detail = t('pro.subscription.freeDetail', MONTHLY_ALLOWANCE);
    return { label: t('pro.subscription.free'), detail };
  }
  if (!isActive) {
    return { label: t('pro.subscription.lapsed'), detail: t('pro.subscription.lapsedDetail') };
  }
  if (!expiresAt) return { label: t('pro.name'), detail: t('pro.subscription.openEnded') };
  const date = formatDate(expiresAt, 'dayAndYear');
  if (status === 'grace') {
    const detail = t('pro.subscription.graceDetail', { date });
    return { label: t('pro.subscription.grace'), detail };
  }
  const plan = t(period ? `pro.period.${period}.name` : 'pro.name');
  return { label: t('pro.name'), detail: t('pro.subscription.activeDetail', { plan, date }) };
}
