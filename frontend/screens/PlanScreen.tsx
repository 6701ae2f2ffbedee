import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { isSameDay } from 'date-fns/isSameDay';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PlanDay from '@/components/plan/PlanDay';
import WorkoutPicker from '@/components/plan/WorkoutPicker';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { weekOf, weekStartOf } from '@/utils/calendar';
import { formatDate } from '@/utils/format';

export default function PlanScreen() {
  const { t } = useTranslation();
  const now = useCurrentHour();
  const [weeksAhead, setWeeksAhead] = useState(0);
  const [dayToFill, setDayToFill] = useState<Date | null>(null);
  const monday = weekStartOf(addWeeks(now, weeksAhead));

  return (
    <Screen
      eyebrow={t('plan.eyebrow')}
      title={t('plan.title')}
      action={
        weeksAhead !== 0 && (
          <Button small label={t('plan.thisWeek')} onPress={() => setWeeksAhead(0)} />
        )
      }
    >
      <Row spread>
        <IconButton
          icon={ChevronLeft}
          label={t('plan.previousWeek')}
          onPress={() => setWeeksAhead(weeksAhead - 1)}
        />
        <Text variant="heading" level={2} aria-live="polite">
          {t('plan.range', {
            first: formatDate(monday, 'dayAndMonth'),
            last: formatDate(addDays(monday, 6), 'dayAndYear'),
          })}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('plan.nextWeek')}
          onPress={() => setWeeksAhead(weeksAhead + 1)}
        />
      </Row>
      <View>
        {weekOf(monday).map((day) => (
          <PlanDay
            key={day.getTime()}
            day={day}
            isToday={isSameDay(day, now)}
            onAdd={() => setDayToFill(day)}
          />
        ))}
      </View>
      {dayToFill && <WorkoutPicker day={dayToFill} onClose={() => setDayToFill(null)} />}
    </Screen>
  );
}
