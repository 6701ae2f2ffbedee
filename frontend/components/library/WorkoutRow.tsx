import type { ReactNode } from 'react';
import type { Workout } from '@smart-trainer/core/workout/schema';
import WorkoutThumbnail from '@/components/chart/WorkoutThumbnail';
import ListRow from '@/components/ui/ListRow';
import Row from '@/components/ui/Row';
import { useWorkoutEntry } from '@/hooks/useWorkoutEntry';
import OriginBadge from './OriginBadge';

interface WorkoutRowProps {
  workout: Workout;
  /** In place of opening the workout. */
  onPress?: () => void;
  badge?: ReactNode;
  trailing?: ReactNode;
}

export default function WorkoutRow({ workout, onPress, badge, trailing }: WorkoutRowProps) {
  const { isLocked, figures, open } = useWorkoutEntry(workout);
  return (
    <ListRow
      testID="workout-row"
      title={workout.name}
      subtitle={figures}
      leading={<WorkoutThumbnail intervals={workout.intervals} />}
      trailing={trailing}
      onPress={onPress ?? open}
    >
      <Row wrap gap="xs">
        <OriginBadge origin={workout.origin} isLocked={isLocked} />
        {badge}
      </Row>
    </ListRow>
  );
}
