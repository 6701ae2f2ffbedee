import type { RideSetup } from '@smart-trainer/core/ride/journal';
import { freeRideWatts, INTENSITY } from '@smart-trainer/core/ride/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/Text';
import { adjustRide } from '@/services/ride/activeRide';
import { useRideValue } from '@/stores/ride';
import Adjuster from './Adjuster';
import type { RideLayout } from './layout';

interface LoadAdjusterProps {
  setup: RideSetup;
  layout: RideLayout;
}

/** A workout's intensity, or a free ride's target watts. */
export default function LoadAdjuster({ setup, layout }: LoadAdjusterProps) {
  const { t } = useTranslation();
  const value = useRideValue((view) => (setup.workout ? view.intensityPct : view.freeWatts));
  const canControl = useRideValue((view) => view.canControl);

  if (setup.workout) {
    return (
      <Adjuster
        label={t('ride.intensity')}
        value={value}
        range={INTENSITY}
        format={(percent) => t('common.percent', { percent })}
        onChange={(intensityPct) => adjustRide({ intensityPct })}
        layout={layout}
      />
    );
  }
  if (canControl) {
    return (
      <Adjuster
        label={t('ride.targetWatts')}
        value={value}
        range={freeRideWatts(setup.ftpWatts)}
        format={(watts) => t('common.watts', { watts })}
        onChange={(freeWatts) => adjustRide({ freeWatts })}
        layout={layout}
      />
    );
  }
  return (
    <View style={[styles.absent, { height: layout.adjuster }]}>
      <Text variant="caption" centered maxFontSizeMultiplier={1.15}>
        {t('ride.noTargetWatts')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ absent: { justifyContent: 'center' } });
