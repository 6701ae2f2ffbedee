import {
  isUnderWay,
  PROVIDER_NAMES,
  type Provider,
  type Upload,
} from '@smart-trainer/core/account/uploads';
import type { RideOverview } from '@smart-trainer/core/ride/schema';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';
import Button from '@/components/ui/Button';
import { TONES, type Tone } from '@/constants/Theme';
import { useAttempt } from '@/hooks/useAttempt';
import { connect } from '@/services/connections';
import { sendRideNow } from '@/services/records';
import { requestUpload } from '@/services/uploads';
import { useRecords } from '@/stores/records';
import ConnectButton from './ConnectButton';
import ProviderRow from './ProviderRow';

interface UploadRowProps {
  ride: RideOverview;
  provider: Provider;
}

const STATUS_TONES: Record<Upload['status'], Tone> = {
  pending: 'accent',
  uploading: 'accent',
  done: 'success',
  failed: 'danger',
};

const stravaActivityUrl = (id: string) =>
  `https://www.strava.com/activities/${encodeURIComponent(id)}`;

export default function UploadRow({ ride, provider }: UploadRowProps) {
  const { t } = useTranslation();
  const connection = useRecords((records) => records.standing.connections[provider]);
  const { attempt, busyWith, problem } = useAttempt<'connect' | 'upload'>();
  const known = ride.uploads.find(({ target }) => target === provider);
  // Nothing moves while the operator has the provider switched off.
  const upload = connection !== 'unavailable' || known?.status === 'done' ? known : undefined;
  const named = { provider: PROVIDER_NAMES[provider] };
  const idleStatus =
    connection === 'connected'
      ? t('uploads.ride.notUploaded')
      : t(`uploads.connections.status.${connection}`);
  const hasReconnected = upload?.code === 'reconnect' && connection === 'connected';

  // On desktop, connecting leaves the page, and a full device holds the ride in memory only.
  const sendThenConnect = () => sendRideNow(ride.id).then(() => connect(provider));

  function action() {
    if (upload && isUnderWay(upload)) return <ActivityIndicator aria-hidden color={TONES.accent} />;
    if (upload?.status === 'done') {
      const { remoteId } = upload;
      if (provider !== 'strava' || !remoteId) return null;
      const open = () => Linking.openURL(stravaActivityUrl(remoteId));
      const label = t('uploads.ride.viewOnStrava');
      return <Button small variant="secondary" role="link" label={label} onPress={open} />;
    }
    if (connection === 'unavailable') return null;
    if (connection !== 'connected') {
      return (
        <ConnectButton
          provider={provider}
          again={connection === 'reconnect'}
          busy={busyWith === 'connect'}
          onPress={() => attempt('connect', sendThenConnect)}
        />
      );
    }
    const verb = upload ? 'retry' : 'upload';
    return (
      <Button
        small
        label={t(`uploads.ride.${verb}`)}
        aria-label={t(`uploads.ride.${verb}Named`, named)}
        busy={busyWith === 'upload'}
        onPress={() => attempt('upload', () => requestUpload(ride.id, provider))}
      />
    );
  }

  return (
    <ProviderRow
      provider={provider}
      status={upload ? t(`uploads.ride.status.${upload.status}`) : idleStatus}
      tone={upload ? STATUS_TONES[upload.status] : 'muted'}
      detail={hasReconnected ? t('uploads.ride.reconnected', named) : upload?.error}
      problem={problem}
      testID={`upload-${provider}`}
    >
      {action()}
    </ProviderRow>
  );
}
