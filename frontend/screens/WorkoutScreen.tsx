import { idField } from '@smart-trainer/core/fields';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import WorkoutEditor from '@/components/editor/WorkoutEditor';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import Skeleton from '@/components/ui/Skeleton';
import { useOpenDraft } from '@/hooks/useOpenDraft';
import { useIsLocked } from '@/hooks/usePro';

export default function WorkoutScreen() {
  const { t } = useTranslation();
  const id = idField.safeParse(useLocalSearchParams().id).data ?? '';
  const { draft, isLoading } = useOpenDraft(id);
  const isLocked = useIsLocked(draft?.base.origin ?? 'manual');

  if (isLocked) return <Redirect href="/paywall" />;
  if (draft) return <WorkoutEditor draft={draft} />;
  return (
    <Screen title={t('editor.title')} backTo="/library">
      {isLoading ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('editor.missing.title')}
          message={t('editor.missing.message')}
          action={{ label: t('build.title'), onPress: () => router.replace('/build') }}
        />
      )}
    </Screen>
  );
}
