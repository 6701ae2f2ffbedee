import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import WorkoutRow from '@/components/library/WorkoutRow';
import Dialog from '@/components/ui/Dialog';
import Text from '@/components/ui/Text';
import TextField from '@/components/ui/TextField';
import { planWorkout } from '@/services/records';
import { useRecords } from '@/stores/records';
import { withToast } from '@/utils/withToast';
import { dayKeyOf } from '@/utils/calendar';
import { formatDate } from '@/utils/format';

interface WorkoutPickerProps {
  day: Date;
  onClose: () => void;
}

/** A longer library is searched, not scrolled. */
const MOST_SHOWN = 6;

export default function WorkoutPicker({ day, onClose }: WorkoutPickerProps) {
  const { t } = useTranslation();
  const workouts = useRecords((records) => records.workouts);
  const [search, setSearch] = useState('');
  const frame = { title: t('plan.picker.title', { day: formatDate(day, 'day') }), onClose };
  const cancel = { label: t('common.cancel'), variant: 'secondary', onPress: onClose } as const;

  function build() {
    onClose();
    router.push('/build');
  }

  function plan(workoutId: string) {
    onClose();
    void withToast(planWorkout(workoutId, dayKeyOf(day)));
  }

  if (workouts.length === 0) {
    const actions = [{ label: t('library.empty.action'), onPress: build }, cancel];
    return <Dialog {...frame} message={t('plan.picker.empty')} actions={actions} />;
  }

  const wanted = search.trim().toLowerCase();
  const matches = workouts.filter(({ name }) => name.toLowerCase().includes(wanted));
  return (
    <Dialog {...frame} actions={[cancel]}>
      {workouts.length > MOST_SHOWN && (
        <TextField
          label={t('plan.picker.search')}
          icon={Search}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {matches.slice(0, MOST_SHOWN).map((workout) => (
        <WorkoutRow key={workout.id} workout={workout} onPress={() => plan(workout.id)} />
      ))}
      {matches.length === 0 && <Text tone="muted">{t('plan.picker.noMatch')}</Text>}
      {matches.length > MOST_SHOWN && (
        <Text tone="muted">{t('plan.picker.more', { others: matches.length - MOST_SHOWN })}</Text>
      )}
    </Dialog>
  );
}
