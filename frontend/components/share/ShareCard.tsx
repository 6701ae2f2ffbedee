import type { Ride } from '@smart-trainer/core/ride/schema';
import type { Summary } from '@smart-trainer/core/ride/summary';
import { LinearGradient } from 'expo-linear-gradient';
import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { rideName } from '@/components/history/rideLabels';
import RideChart from '@/components/summary/RideChart';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { PRODUCT_NAME } from '@/constants/Brand';
import { GAP, GRADIENTS, PALETTE } from '@/constants/Theme';
import { formatClock, formatDate } from '@/utils/format';

interface ShareCardProps {
  ride: Ride;
  summary: Summary;
  width: number;
}

/** Four by five, the tallest shape that feeds show whole. It is laid out once and then scaled. */
const LAYOUT = { width: 360, height: 450 };

export default function ShareCard({ ride, summary, width }: ShareCardProps) {
  const { t } = useTranslation();
  const scale = width / LAYOUT.width;
  return (
    <View style={{ width, height: LAYOUT.height * scale }}>
      <LinearGradient colors={GRADIENTS.header} style={[styles.card, { transform: [{ scale }] }]}>
        <Text variant="label">{formatDate(ride.startedAt, 'dayAndTime')}</Text>
        <Text variant="hero">{rideName(ride)}</Text>
        <RideChart ride={ride} height={140} />
        <Text variant="figure">{formatClock(summary.durationSec)}</Text>
        <Row>
          <Bike size={16} color={PALETTE.sky} />
          <Text variant="caption">{PRODUCT_NAME}</Text>
          {ride.simulated && <Text variant="label">{t('uploads.share.simulated')}</Text>}
        </Row>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...LAYOUT, padding: GAP.lg, transformOrigin: 'top left' },
});
