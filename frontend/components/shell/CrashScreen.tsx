import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import Text from '@/components/ui/Text';
import FullPageNotice from './FullPageNotice';

export default function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <FullPageNotice
      icon={TriangleAlert}
      tone="danger"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: retry }}
    >
      <Text variant="caption" selectable centered>
        {error.message}
      </Text>
    </FullPageNotice>
  );
}
