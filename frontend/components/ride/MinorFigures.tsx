import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatFigure } from '@/utils/format';
import Figure from './Figure';
import type { RideLayout } from './layout';
import { elapsedText } from './elapsedText';

interface MinorFiguresProps {
  layout: RideLayout;
  hasPlan: boolean;
}

export default function MinorFigures({ layout, hasPlan }: MinorFiguresProps) {
  const { t } = useTranslation();
  const size = { box: layout.minor, scale: layout.scale };
  return (
    <View style={[styles.row, { gap: layout.gap }]}>
      <Figure
        {...size}
        label={t('ride.cadence')}
        value={(view) => formatFigure(view.cadenceRpm)}
        testID="ride-cadence"
      />
      <Figure
        {...size}
        label={t('ride.heartRate')}
        value={(view) => formatFigure(view.hrBpm)}
        testID="ride-hr"
      />
      {hasPlan ? (
        <Figure {...size} label={t('ride.elapsed')} value={elapsedText} testID="ride-elapsed" />
      ) : (
        <Figure
          {...size}
          label={t('ride.speed')}
          value={(view) => formatFigure(view.speedKph, 1)}
          testID="ride-speed"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
