import { LinearGradient } from 'expo-linear-gradient';
import Activity from 'lucide-react-native/icons/activity';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Summary } from '@smart-trainer/core/ride/summary';
import DeviceChip from '@/components/devices/DeviceChip';
import Column from '@/components/ui/Column';
import Row from '@/components/ui/Row';
import Stat from '@/components/ui/Stat';
import Text from '@/components/ui/Text';
import { CORNER, GAP, GRADIENTS, PALETTE } from '@/constants/Theme';
import { useFtp } from '@/hooks/useFtp';
import { useRecords } from '@/stores/records';
import { weekStartOf } from '@/utils/calendar';
import { formatFigure } from '@/utils/format';

interface HomeHeaderProps {
  now: Date;
}

function partOfDay(hour: number) {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export default function HomeHeader({ now }: HomeHeaderProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const ftpWatts = useFtp();
  const rides = useRecords((records) => records.rides);

  const weekStart = weekStartOf(now).toISOString();
  // A demo ride is not training.
  const weekRides = rides?.filter((ride) => ride.startedAt >= weekStart && !ride.simulated);
  const weekTotal = (figureOf: (summary: Summary) => number) =>
    weekRides?.reduce((total, ride) => total + figureOf(ride.summary), 0);
  const hours = weekTotal((summary) => summary.durationSec / 3600);
  const load = weekTotal((summary) => summary.tss ?? 0);

  return (
    <LinearGradient colors={GRADIENTS.header} style={[styles.header, { paddingTop: top + GAP.md }]}>
      <Column>
        <Row spread wrap>
          <View>
            <Text variant="strong" tone="muted">
              {t(`home.greeting.${partOfDay(now.getHours())}`)}
            </Text>
            <Text variant="hero" level={1}>
              {t('home.title')}
            </Text>
          </View>
          <DeviceChip />
        </Row>
        <Row>
          <Stat
            centered
            icon={Zap}
            tone="warning"
            label={t('home.ftp')}
            value={String(ftpWatts)}
            unit={t('home.wattsUnit')}
            style={styles.figure}
          />
          <View style={styles.rule} />
          <Stat
            centered
            icon={Timer}
            label={t('home.weekTime')}
            value={formatFigure(hours, 1)}
            unit={t('home.hoursUnit')}
            style={styles.figure}
          />
          <View style={styles.rule} />
          <Stat
            centered
            icon={Activity}
            tone="success"
            label={t('home.weekLoad')}
            value={formatFigure(load)}
            style={styles.figure}
          />
        </Row>
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: GAP.md,
    borderBottomLeftRadius: CORNER.header,
    borderBottomRightRadius: CORNER.header,
    borderBottomWidth: 1,
    borderColor: PALETTE.hairline,
  },
  figure: { flex: 1 },
  rule: { width: 1, height: 40, backgroundColor: PALETTE.outline },
});
