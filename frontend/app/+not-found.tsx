import { router } from 'expo-router';
import SignpostBig from 'lucide-react-native/icons/signpost-big';
import { useTranslation } from 'react-i18next';
import FullPageNotice from '@/components/shell/FullPageNotice';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <FullPageNotice
      icon={SignpostBig}
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={{ label: t('common.notFound.action'), onPress: () => router.replace('/') }}
    />
  );
}
