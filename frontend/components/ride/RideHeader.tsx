import type { RideView } from '@smart-trainer/core/ride/view';
import { t } from 'i18next';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import DeviceChip from '@/components/devices/DeviceChip';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { useRideValue } from '@/stores/ride';
import { formatDuration } from '@/utils/format';
import { goBack } from '@/utils/navigation';
import type { RideLayout } from './layout';

interface RideHeaderProps {
  layout: RideLayout;
}

const minutesToGo = ({ setup, trace, planSec }: RideView) =>
  setup.workout ? Math.max(0, Math.ceil((trace.spanSec - planSec) / 60)) : 0;

export default function RideHeader({ layout }: RideHeaderProps) {
  const name = useRideValue((view) => view.setup.workout?.name);
  const simulated = useRideValue((view) => view.simulated);
  const minutes = useRideValue(minutesToGo);
  const { scale } = layout;
  return (
    <Row style={{ height: layout.header }}>
      <IconButton icon={ArrowLeft} label={t('ride.leave')} onPress={() => goBack()} />
      <View style={styles.words}>
        <Text variant="strong" level={1} {...ONE_LINE} style={{ fontSize: 16 * scale }}>
          {name ?? t('common.freeRide')}
        </Text>
        <Text variant="field" tone="muted" {...ONE_LINE} style={{ fontSize: 13 * scale }}>
          {simulated && t('ride.demo')}
          {simulated && minutes > 0 && ' · '}
          {minutes > 0 && t('ride.chart.toGo', { time: formatDuration(minutes * 60) })}
        </Text>
      </View>
      <DeviceChip />
    </Row>
  );
}

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

const styles = StyleSheet.create({ words: { flex: 1 } });
