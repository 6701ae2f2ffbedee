import { PROVIDER_NAMES, type Provider } from '@smart-trainer/core/account/uploads';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';

interface ConnectButtonProps {
  provider: Provider;
  again: boolean;
  busy: boolean;
  onPress: () => void;
}

export default function ConnectButton({ provider, again, ...button }: ConnectButtonProps) {
  const { t } = useTranslation();
  const verb = again ? 'reconnect' : 'connect';
  return (
    <Button
      small
      label={t(`uploads.connections.${verb}`)}
      aria-label={t(`uploads.connections.${verb}Named`, { provider: PROVIDER_NAMES[provider] })}
      {...button}
    />
  );
}
