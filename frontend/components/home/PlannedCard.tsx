import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import WorkoutChart from '@/components/chart/WorkoutChart';
import Badge from '@/components/ui/Badge';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { GAP } from '@/constants/Theme';
import { useIsShort } from '@/hooks/useIsShort';
import type { PlannedWorkout } from '@/hooks/usePlannedWorkouts';
import { useWorkoutEntry } from '@/hooks/useWorkoutEntry';
import { startRide } from '@/services/ride/startRide';

export default function PlannedCard({ item, workout }: PlannedWorkout) {
  const { t } = useTranslation();
  const { isLocked, figures, open } = useWorkoutEntry(workout);
  const isShort = useIsShort();
  const chart = <WorkoutChart intervals={workout.intervals} height={isShort ? 120 : 72} />;
  return (
    <Card testID="today-card" style={isShort && styles.sideBySide}>
      <View style={[styles.stack, isShort && styles.half]}>
        <View style={styles.words}>
          {item.done ? (
            <Badge solid tone="success" icon={Check} label={t('home.done')} />
          ) : (
            <Badge solid label={t('home.today')} />
          )}
          <Text variant="title" level={2} numberOfLines={isShort ? 1 : 2}>
            {workout.name}
          </Text>
          <Text variant="caption">{figures}</Text>
        </View>
        {!isShort && chart}
        {isLocked ? (
          <Button variant="pro" icon={Lock} label={t('home.unlock')} onPress={open} />
        ) : (
          <Row wrap>
            <Button
              testID="ride-today"
              variant={item.done ? 'secondary' : 'light'}
              icon={Play}
              label={t(item.done ? 'home.rideAgain' : 'home.start')}
              onPress={() => startRide(workout)}
              style={styles.start}
            />
            <Button small variant="quiet" label={t('home.open')} onPress={open} />
          </Row>
        )}
      </View>
      {isShort && <View style={styles.half}>{chart}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end' },
  half: { flex: 1 },
  stack: { gap: GAP.md },
  words: { gap: GAP.sm },
  start: { flexGrow: 1, maxWidth: 280 },
});
