import type { Ride } from '@smart-trainer/core/ride/schema';
import type { Summary } from '@smart-trainer/core/ride/summary';
import { LinearGradient } from 'expo-linear-gradient';
import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import WorkoutChart from '@/components/chart/WorkoutChart';
import { rideDate, rideName } from '@/components/history/rideLabels';
import { summaryFigures } from '@/components/summary/figures';
import RideChart from '@/components/summary/RideChart';
import Row from '@/components/ui/Row';
import { PRODUCT_NAME } from '@/constants/Brand';
import { GAP, GRADIENTS, PALETTE, TONES, TYPE } from '@/constants/Theme';
import PrintedText from './PrintedText';

interface ShareCardProps {
  ride: Ride;
  summary: Summary;
  width: number;
}

/** Four by five, the tallest shape that feeds show whole. It is laid out once and then scaled. */
export const CARD_SIZE = { width: 360, height: 450 };
const CHART_HEIGHT = 150;

/** The first six that the ride has are shown. */
const FIGURE_ORDER = ['duration', 'power', 'np', 'tss', 'work', 'hr', 'cadence', 'if'];
const MOST_FIGURES = 6;

/** A name is never cut: its type shrinks to cover the same area, whatever its length. */
function nameSize(name: string) {
  const wideLetters = name.match(/[MW@\u2000-\uffff]/g)?.length ?? 0;
  const capitals = name.match(/[A-Zmw]/g)?.length ?? 0;
  const letters = name.length + 0.6 * wideLetters + 0.2 * capitals;
  const fontSize = Math.min(36, Math.floor(Math.sqrt(26_000 / letters)));
  return { fontSize, lineHeight: fontSize * 1.15, letterSpacing: fontSize / -40 };
}

export default function ShareCard({ ride, summary, width }: ShareCardProps) {
  const { t } = useTranslation();
  const scale = width / CARD_SIZE.width;
  const name = rideName(ride);
  const figures = summaryFigures(summary)
    .filter(({ value }) => value !== t('common.missing'))
    .sort((one, other) => FIGURE_ORDER.indexOf(one.id) - FIGURE_ORDER.indexOf(other.id))
    .slice(0, MOST_FIGURES);

  function picture() {
    const hasReadings = summary.avgPowerW !== null || summary.avgHr !== null;
    if (hasReadings) return <RideChart ride={ride} height={CHART_HEIGHT} />;
    if (ride.workout)
      return <WorkoutChart intervals={ride.workout.intervals} height={CHART_HEIGHT} />;
    return <Bike size={CHART_HEIGHT} color={PALETTE.sky} />;
  }

  return (
    <View style={{ width, height: CARD_SIZE.height * scale }}>
      <LinearGradient colors={GRADIENTS.share} style={[styles.card, { transform: [{ scale }] }]}>
        <View style={styles.heading}>
          <Row spread>
            <PrintedText style={styles.date}>{rideDate(ride)}</PrintedText>
            {ride.simulated && (
              <PrintedText style={styles.demo}>{t('uploads.share.simulated')}</PrintedText>
            )}
          </Row>
          <PrintedText style={[styles.name, nameSize(name)]}>{name}</PrintedText>
        </View>
        <View style={styles.picture}>{picture()}</View>
        <View style={styles.figures}>
          {figures.map(({ id, label, value, unit }) => (
            <View key={id} style={styles.figure}>
              <PrintedText style={styles.value}>
                {value}
                {unit && <PrintedText style={styles.unit}> {unit}</PrintedText>}
              </PrintedText>
              <PrintedText style={styles.label}>{label}</PrintedText>
            </View>
          ))}
        </View>
        <Row style={styles.brand}>
          <Bike size={14} color={PALETTE.sky} strokeWidth={2.5} />
          <PrintedText style={styles.product}>{PRODUCT_NAME}</PrintedText>
        </Row>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SIZE, padding: GAP.lg, paddingBottom: GAP.md, transformOrigin: 'top left' },
  heading: { flex: 1, gap: 6 },
  date: { ...TYPE.label, fontSize: 11, color: TONES.plain },
  demo: { ...TYPE.label, fontSize: 11, color: TONES.warning },
  name: { ...TYPE.hero, color: TONES.plain },
  picture: { alignItems: 'center' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, paddingVertical: GAP.md },
  figure: { width: '33.3%' },
  value: { ...TYPE.title, fontSize: 22, lineHeight: 26, height: 28, color: TONES.plain },
  unit: { fontSize: 11, fontWeight: '700', letterSpacing: 0, color: TONES.muted },
  label: { fontSize: 10, lineHeight: 13, fontWeight: '700', color: TONES.muted },
  brand: { paddingTop: 12, borderTopWidth: 1, borderTopColor: PALETTE.outline },
  product: { fontSize: 11, fontWeight: '800', color: TONES.plain },
});
