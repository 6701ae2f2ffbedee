import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import WorkoutRow from '@/components/library/WorkoutRow';
import Badge from '@/components/ui/Badge';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { GAP, PALETTE } from '@/constants/Theme';
import { useIsWide } from '@/hooks/useIsWide';
import { usePlannedWorkouts } from '@/hooks/usePlannedWorkouts';
import { removePlanItem } from '@/services/records';
import { withToast } from '@/utils/withToast';
import { formatDate } from '@/utils/format';

interface PlanDayProps {
  day: Date;
  isToday: boolean;
  onAdd: () => void;
}

export default function PlanDay({ day, isToday, onAdd }: PlanDayProps) {
  const { t } = useTranslation();
  const planned = usePlannedWorkouts(day);
  const dayName = formatDate(day, 'day');
  const isWide = useIsWide();

  const name = (
    <Row style={isWide ? styles.nameBeside : styles.fill}>
      <Text variant="strong" level={3} tone={isToday ? 'accent' : 'plain'}>
        {dayName}
      </Text>
      {isToday && <Badge solid label={t('plan.today')} />}
    </Row>
  );
  const workouts = planned.map(({ item, workout }) => (
    <WorkoutRow
      key={item.id}
      workout={workout}
      badge={item.done && <Badge tone="success" icon={Check} label={t('plan.done')} />}
      trailing={
        <IconButton
          icon={X}
          tone="muted"
          label={t('plan.remove', { name: workout.name, day: dayName })}
          onPress={() => withToast(removePlanItem(item.id))}
        />
      }
    />
  ));

  return (
    <View testID={isToday ? 'plan-today' : undefined} style={[styles.day, styles.stack]}>
      <Row gap="md">
        {name}
        <View style={isWide && [styles.fill, styles.stack]}>
          {planned.length === 0 && <Text variant="caption">{t('plan.restDay')}</Text>}
          {isWide && workouts}
        </View>
        <IconButton
          icon={Plus}
          tone="accent"
          label={t('plan.add', { day: dayName })}
          onPress={onAdd}
        />
      </Row>
      {!isWide && workouts}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: GAP.sm, borderTopWidth: 1, borderTopColor: PALETTE.hairline },
  stack: { gap: GAP.sm },
  fill: { flex: 1 },
  nameBeside: { width: 180, flexWrap: 'wrap' },
});
