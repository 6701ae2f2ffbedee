import {
  PROVIDER_NAMES,
  type ConnectionStatus,
  type Provider,
} from '@smart-trainer/core/account/uploads';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import type { Tone } from '@/constants/Theme';
import { useAttempt } from '@/hooks/useAttempt';
import { connect, disconnect } from '@/services/connections';
import { askToConfirm, showToast } from '@/stores/feedback';
import { useRecords } from '@/stores/records';
import ConnectButton from './ConnectButton';
import ProviderRow from './ProviderRow';

interface ConnectionRowProps {
  provider: Provider;
  /** Called as the rider starts to change the connection. */
  onChange: () => void;
}

const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  unavailable: 'muted',
  disconnected: 'muted',
  connected: 'success',
  reconnect: 'warning',
};

export default function ConnectionRow({ provider, onChange }: ConnectionRowProps) {
  const { t } = useTranslation();
  const status = useRecords((records) => records.standing.connections[provider]);
  const { attempt, busyWith, problem } = useAttempt<'connect' | 'disconnect'>();
  const named = { provider: PROVIDER_NAMES[provider] };

  function startConnecting() {
    onChange();
    void attempt('connect', () => connect(provider));
  }

  async function askToDisconnect() {
    const isSure = await askToConfirm({
      title: t('uploads.connections.confirmTitle', named),
      message: t('uploads.connections.confirmMessage', named),
      confirmLabel: t('uploads.connections.disconnect'),
      destructive: true,
    });
    if (!isSure) return;
    onChange();
    await attempt('disconnect', async () => {
      await disconnect(provider);
      showToast(t('uploads.connections.disconnected', named));
    });
  }

  return (
    <ProviderRow
      provider={provider}
      status={t(`uploads.connections.status.${status}`)}
      tone={STATUS_TONES[status]}
      problem={problem}
      testID={`connection-${provider}`}
    >
      {(status === 'connected' || status === 'reconnect') && (
        <Button
          small
          variant="secondary"
          label={t('uploads.connections.disconnect')}
          aria-label={t('uploads.connections.disconnectNamed', named)}
          busy={busyWith === 'disconnect'}
          onPress={askToDisconnect}
        />
      )}
      {(status === 'disconnected' || status === 'reconnect') && (
        <ConnectButton
          provider={provider}
          again={status === 'reconnect'}
          busy={busyWith === 'connect'}
          onPress={startConnecting}
        />
      )}
    </ProviderRow>
  );
}
