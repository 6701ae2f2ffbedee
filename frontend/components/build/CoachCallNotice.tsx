import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import type { CoachCall } from '@/stores/editor';
import { useSync } from '@/stores/sync';

interface CoachCallNoticeProps {
  call: CoachCall | undefined;
  onRetry: () => void;
}

/** Why the coach has not answered, or cannot. Nothing while all is well. */
export default function CoachCallNotice({ call, onRetry }: CoachCallNoticeProps) {
  const { t } = useTranslation();
  const online = useSync((sync) => sync.online);
  const retry = { label: t('common.retry'), onPress: onRetry };
  switch (call?.status) {
    case 'waiting':
      return null;
    case 'slow':
      return <Banner testID="coach-notice" message={t('build.slow')} action={retry} />;
    case 'declined':
      return <Banner testID="coach-notice" tone="warning" message={call.message} />;
    case 'failed':
      return <Banner testID="coach-notice" tone="danger" message={call.message} action={retry} />;
    default:
      if (online) return null;
      return <Banner testID="coach-notice" icon={WifiOff} message={t('build.offline')} />;
  }
}
