import type { PlannedLoad } from '@smart-trainer/core/workout/load';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '@/components/ui/Card';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { CORNER, GAP, PALETTE, ZONE_COLORS } from '@/constants/Theme';
import { formatClock } from '@/utils/format';

interface ZoneTimesProps {
  load: PlannedLoad;
}

export default function ZoneTimes({ load }: ZoneTimesProps) {
  const { t } = useTranslation();
  const ridden = load.zones.filter(({ seconds }) => seconds > 0);
  if (ridden.length === 0) return null;
  return (
    <Card testID="zone-times" style={styles.card}>
      <Text variant="label" level={2}>
        {t('editor.zones.title')}
      </Text>
      {ridden.map(({ zone, seconds }) => (
        <Row key={zone} accessible>
          <Text variant="field" style={styles.name}>
            {t(`editor.zones.${zone}`)}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.share,
                {
                  width: `${(100 * seconds) / load.durationSec}%`,
                  backgroundColor: ZONE_COLORS[zone],
                },
              ]}
            />
          </View>
          <Text variant="field" style={styles.time}>
            {formatClock(seconds)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP.md, gap: GAP.sm },
  name: { minWidth: 112 },
  track: { flex: 1, borderRadius: CORNER.round, backgroundColor: PALETTE.screen },
  share: { height: 8, minWidth: 8, borderRadius: CORNER.round },
  time: { minWidth: 56, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
