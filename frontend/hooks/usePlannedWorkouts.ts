import { useMemo } from 'react';
import type { PlanItem } from '@smart-trainer/core/account/plan';
import type { Workout } from '@smart-trainer/core/workout/schema';
import { useRecords } from '@/stores/records';
import { dayKeyOf } from '@/utils/calendar';

export interface PlannedWorkout {
  item: PlanItem;
  workout: Workout;
}

export function usePlannedWorkouts(day: Date): PlannedWorkout[] {
  const plan = useRecords((records) => records.plan);
  const workouts = useRecords((records) => records.workouts);
  const date = dayKeyOf(day);
  return useMemo(
    () =>
      plan.flatMap((item) => {
        const workout = item.date === date && workouts.find(({ id }) => id === item.workoutId);
        return workout ? [{ item, workout }] : [];
      }),
    [plan, workouts, date],
  );
}
