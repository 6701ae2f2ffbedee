import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatFigure } from '@/utils/format';
import Figure from './Figure';
import type { RideLayout } from './layout';
import TargetGauge from './TargetGauge';
import TimeFigure from './TimeFigure';

interface MainFiguresProps {
  layout: RideLayout;
}

/** The three figures that must be readable from the saddle. */
export default function MainFigures({ layout }: MainFiguresProps) {
  const { t } = useTranslation();
  const { scale, gap } = layout;
  const power = (
    <Figure
      label={t('ride.power')}
      unit={t('ride.unit.watts')}
      value={(view) => formatFigure(view.powerW)}
      testID="ride-power"
      box={layout.power}
      scale={scale}
    >
      <TargetGauge scale={scale} />
    </Figure>
  );
  const target = (
    <Figure
      label={t('ride.target')}
      unit={t('ride.unit.watts')}
      value={(view) => formatFigure(view.targetW)}
      tone="accent"
      testID="ride-target"
      box={layout.main}
      scale={scale}
    />
  );
  const isOneRow = layout.shape === 'wide';
  return (
    <>
      {!isOneRow && power}
      <View style={[styles.row, { gap }]}>
        {target}
        {isOneRow && power}
        <TimeFigure layout={layout} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
