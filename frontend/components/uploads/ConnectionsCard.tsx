import { CONNECT_OUTCOMES, PROVIDER_NAMES, PROVIDERS } from '@smart-trainer/core/account/uploads';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import Card from '@/components/ui/Card';
import { showToast } from '@/stores/feedback';
import ConnectionRow from './ConnectionRow';

export default function ConnectionsCard() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const returnedFrom = PROVIDERS.find((provider) => provider === params.provider);
  const outcome = CONNECT_OUTCOMES.find((known) => known === params.outcome);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    if (!returnedFrom || !outcome) return;
    const message = t(`uploads.outcome.${outcome}`, { provider: PROVIDER_NAMES[returnedFrom] });
    // The card may be below the fold, so a toast speaks first. A failure also stays on the card.
    showToast(message, outcome === 'connected' ? 'success' : 'danger');
    setFailure(outcome === 'connected' ? null : message);
    // So that a reload does not say it again.
    router.replace('/account');
  }, [returnedFrom, outcome, t]);

  return (
    <Card title={t('uploads.connections.title')} testID="connections-card">
      {failure !== null && <Banner tone="warning" message={failure} />}
      {PROVIDERS.map((provider) => (
        <ConnectionRow key={provider} provider={provider} onChange={() => setFailure(null)} />
      ))}
    </Card>
  );
}
