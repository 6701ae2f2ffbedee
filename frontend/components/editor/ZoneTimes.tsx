import type { PlannedLoad } from '@smart-trainer/core/workout/load';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '@/components/ui/Card';
import Meter from '@/components/ui/Meter';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { GAP, ZONE_COLORS } from '@/constants/Theme';
import { formatClock } from '@/utils/format';

interface ZoneTimesProps {
  load: PlannedLoad;
}

export default memo(function ZoneTimes({ load }: ZoneTimesProps) {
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
          <Meter
            share={seconds / load.durationSec}
            color={ZONE_COLORS[zone]}
            style={styles.meter}
          />
          <Text variant="field" style={styles.time}>
            {formatClock(seconds)}
          </Text>
        </Row>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: GAP.md, gap: GAP.sm },
  name: { minWidth: 112 },
  meter: { flex: 1 },
  time: { minWidth: 56, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
