import type { Summary } from '@smart-trainer/core/ride/summary';
import Activity from 'lucide-react-native/icons/activity';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '@/components/ui/Row';
import Stat from '@/components/ui/Stat';
import { PALETTE } from '@/constants/Theme';
import { useFtp } from '@/hooks/useFtp';
import { useRecords } from '@/stores/records';
import { weekStartOf } from '@/utils/calendar';
import { formatFigure } from '@/utils/format';

interface WeekFiguresProps {
  now: Date;
  /** Without icons, to share a line with the title. */
  inline?: boolean;
}

export default function WeekFigures({ now, inline }: WeekFiguresProps) {
  const { t } = useTranslation();
  const ftpWatts = useFtp();
  const rides = useRecords((records) => records.rides);
  const weekStart = weekStartOf(now).toISOString();
  // A demo ride is not training.
  const weekRides = rides?.filter((ride) => ride.startedAt >= weekStart && !ride.simulated);
  const weekTotal = (figureOf: (summary: Summary) => number) =>
    weekRides?.reduce((total, ride) => total + figureOf(ride.summary), 0);
  const hours = weekTotal((summary) => summary.durationSec / 3600);
  const load = weekTotal((summary) => summary.tss ?? 0);

  const figures = [
    { id: 'ftp', icon: Zap, tone: 'warning', value: String(ftpWatts), unit: t('home.wattsUnit') },
    { id: 'weekTime', icon: Timer, value: formatFigure(hours, 1), unit: t('home.hoursUnit') },
    { id: 'weekLoad', icon: Activity, tone: 'success', value: formatFigure(load) },
  ] as const;

  return (
    <Row style={inline && styles.fill}>
      {figures.map(({ id, icon, ...figure }, place) => (
        <Fragment key={id}>
          {place > 0 && <View style={styles.rule} />}
          <Stat
            centered
            icon={inline ? undefined : icon}
            label={t(`home.${id}`)}
            style={styles.fill}
            {...figure}
          />
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rule: { width: 1, height: 40, backgroundColor: PALETTE.outline },
});
