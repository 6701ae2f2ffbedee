import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PALETTE, TONES } from '@/constants/Theme';
import { adjustRide, commandRide } from '@/services/ride/activeRide';
import { askToEndRide } from '@/services/ride/endRide';
import { useRideValue } from '@/stores/ride';
import ControlKey from './ControlKey';
import type { RideLayout } from './layout';

interface RideControlsProps {
  layout: RideLayout;
  hasPlan: boolean;
}

export default function RideControls({ layout, hasPlan }: RideControlsProps) {
  const { t } = useTranslation();
  const isPaused = useRideValue((view) => view.pauseCause !== null);
  const canSkip = useRideValue((view) => view.intervalLeftSec !== null);
  const canControl = useRideValue((view) => view.canControl);
  const isOn = useRideValue((view) => view.controlOn) && canControl;
  const toggle = isPaused ? 'resume' : 'pause';
  return (
    <View style={[styles.row, { gap: layout.gap }]}>
      <ControlKey
        layout={layout}
        testID="end"
        icon={Square}
        label={t('ride.end')}
        aria-label={t('ride.endRide')}
        tone="danger"
        onPress={askToEndRide}
      />
      <ControlKey
        layout={layout}
        testID="trainer-control"
        role="switch"
        aria-checked={isOn}
        icon={isOn ? ToggleRight : ToggleLeft}
        label={t('ride.control')}
        aria-label={t('ride.trainerControl')}
        tone={isOn ? 'success' : 'plain'}
        disabled={!canControl}
        onPress={() => adjustRide({ controlOn: !isOn })}
      />
      <ControlKey
        layout={layout}
        testID={toggle}
        icon={isPaused ? Play : Pause}
        label={t(`ride.${toggle}`)}
        fill={isPaused ? TONES.success : PALETTE.sky}
        onPress={() => commandRide({ name: toggle })}
      />
      {hasPlan && (
        <ControlKey
          layout={layout}
          testID="skip"
          icon={SkipForward}
          label={t('ride.skip')}
          aria-label={t('ride.skipInterval')}
          disabled={!canSkip}
          onPress={() => commandRide({ name: 'skip' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
