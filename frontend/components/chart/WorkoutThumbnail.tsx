import type { Interval } from '@smart-trainer/core/workout/intervals';
import Bike from 'lucide-react-native/icons/bike';
import { StyleSheet, View } from 'react-native';
import { CORNER, PALETTE } from '@/constants/Theme';
import WorkoutChart from './WorkoutChart';

interface WorkoutThumbnailProps {
  /** A free ride has none. */
  intervals: readonly Interval[] | undefined;
}

/** The picture at the start of a list's row. */
export default function WorkoutThumbnail({ intervals }: WorkoutThumbnailProps) {
  return (
    <View aria-hidden style={styles.tile}>
      {intervals ? (
        <WorkoutChart intervals={intervals} height={36} />
      ) : (
        <Bike size={26} color={PALETTE.sky} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 64,
    height: 56,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.tile,
    backgroundColor: PALETTE.screen,
  },
});
