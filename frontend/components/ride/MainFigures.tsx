import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevices } from '@/stores/devices';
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
  const source = useDevices(
    ({ devices }) => devices.find(({ supplies }) => supplies.includes('power'))?.name,
  );
  const power = (
    <Figure
      label={source === undefined ? t('ride.power') : t('ride.powerFrom', { source })}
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
