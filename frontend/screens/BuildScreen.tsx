import { useTranslation } from 'react-i18next';
import BuildForm from '@/components/build/BuildForm';
import Screen from '@/components/ui/Screen';
import Skeleton from '@/components/ui/Skeleton';
import { useDraftsLoaded } from '@/hooks/useDraftsLoaded';
import { useRecords } from '@/stores/records';

export default function BuildScreen() {
  const { t } = useTranslation();
  const isLoaded = useDraftsLoaded();
  const profile = useRecords((records) => records.profile);
  if (isLoaded && profile) return <BuildForm profile={profile} />;
  return (
    <Screen title={t('build.title')} backTo="/">
      <Skeleton rows={1} height={480} />
    </Screen>
  );
}
