import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Workout } from '@smart-trainer/core/workout/schema';
import WorkoutChart from '@/components/chart/WorkoutChart';
import ListRow from '@/components/ui/ListRow';
import Row from '@/components/ui/Row';
import { CORNER, GAP, PALETTE } from '@/constants/Theme';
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
  const chart = (
    <View style={styles.thumbnail}>
      <WorkoutChart intervals={workout.intervals} height={36} />
    </View>
  );
  return (
    <ListRow
      testID="workout-row"
      title={workout.name}
      subtitle={figures}
      leading={chart}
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

const styles = StyleSheet.create({
  thumbnail: {
    width: 60,
    paddingHorizontal: 6,
    paddingVertical: GAP.sm,
    borderRadius: CORNER.tile,
    backgroundColor: PALETTE.screen,
  },
});
