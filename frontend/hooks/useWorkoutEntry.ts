import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { plannedLoad } from '@smart-trainer/core/workout/load';
import type { Workout } from '@smart-trainer/core/workout/schema';
import { useIsLocked } from '@/hooks/usePro';
import { useFtp } from '@/hooks/useFtp';
import { formatDuration, formatFigure } from '@/utils/format';

/** How a saved workout reads and opens, the same in the Library, the Plan and on Home. */
export function useWorkoutEntry({ id, origin, intervals }: Workout) {
  const { t } = useTranslation();
  const ftpWatts = useFtp();
  const isLocked = useIsLocked(origin);
  const load = useMemo(() => plannedLoad(intervals, ftpWatts), [intervals, ftpWatts]);
  return {
    isLocked,
    figures: t('library.figures', {
      duration: formatDuration(load.durationSec),
      intensity: formatFigure(load.intensityFactor, 2),
      tss: formatFigure(load.tss),
    }),
    open: () => router.push(isLocked ? '/paywall' : `/workout/${id}`),
  };
}
