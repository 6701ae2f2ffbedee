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
import { usePlannedWorkouts } from '@/hooks/usePlannedWorkouts';
import { removePlanItem } from '@/services/records';
import { attempt } from '@/utils/attempt';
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
  return (
    <View testID={isToday ? 'plan-today' : undefined} style={styles.day}>
      <Row>
        <Text variant="strong" level={3} tone={isToday ? 'accent' : 'plain'}>
          {dayName}
        </Text>
        <Row style={styles.notes}>{isToday && <Badge solid label={t('plan.today')} />}</Row>
        {planned.length === 0 && <Text variant="caption">{t('plan.restDay')}</Text>}
        <IconButton
          icon={Plus}
          tone="accent"
          label={t('plan.add', { day: dayName })}
          onPress={onAdd}
        />
      </Row>
      {planned.map(({ item, workout }) => (
        <WorkoutRow
          key={item.id}
          workout={workout}
          badge={item.done && <Badge tone="success" icon={Check} label={t('plan.done')} />}
          trailing={
            <IconButton
              icon={X}
              tone="muted"
              label={t('plan.remove', { name: workout.name, day: dayName })}
              onPress={() => attempt(removePlanItem(item.id))}
            />
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    gap: GAP.sm,
    paddingVertical: GAP.sm,
    borderTopWidth: 1,
    borderTopColor: PALETTE.hairline,
  },
  notes: { flex: 1 },
});
