import { router } from 'expo-router';
import Library from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import type { Workout } from '@smart-trainer/core/workout/schema';
import WorkoutOptions from '@/components/library/WorkoutOptions';
import WorkoutRow from '@/components/library/WorkoutRow';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import List from '@/components/ui/List';
import Screen from '@/components/ui/Screen';
import { useRecords } from '@/stores/records';

const openBuild = () => router.push('/build');

const renderWorkout: ListRenderItem<Workout> = ({ item }) => (
  <WorkoutRow workout={item} trailing={<WorkoutOptions workout={item} />} />
);

export default function LibraryScreen() {
  const { t } = useTranslation();
  const workouts = useRecords((records) => records.workouts);
  const empty = (
    <EmptyState
      icon={Library}
      title={t('library.empty.title')}
      message={t('library.empty.message')}
      action={{ label: t('library.empty.action'), onPress: openBuild }}
    />
  );
  return (
    <Screen
      eyebrow={t('library.eyebrow')}
      title={t('library.title')}
      action={<Button small icon={Plus} label={t('library.build')} onPress={openBuild} />}
      list={<List data={workouts} renderItem={renderWorkout} ListEmptyComponent={empty} />}
    />
  );
}
