import { endsByHandOnly } from '@smart-trainer/core/ride/pauses';
import type { RideView } from '@smart-trainer/core/ride/view';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '@/constants/Theme';
import { useRideValue } from '@/stores/ride';
import { formatClock } from '@/utils/format';
import Figure from './Figure';
import type { RideLayout } from './layout';
import { elapsedText } from './elapsedText';

interface TimeFigureProps {
  layout: RideLayout;
}

function timeLeftText({ countdown, intervalLeftSec, planSec, trace }: RideView) {
  if (countdown !== null) return String(countdown);
  return formatClock(intervalLeftSec ?? planSec - trace.spanSec);
}

/** The large clock: time left in the interval, or elapsed in a free ride. It lights up for 3-2-1. */
export default function TimeFigure({ layout }: TimeFigureProps) {
  const { t } = useTranslation();
  const hasPlan = useRideValue((view) => view.setup.workout !== null);
  const isInInterval = useRideValue((view) => view.intervalLeftSec !== null);
  const pauseCause = useRideValue((view) => view.pauseCause);
  const comingW = useRideValue((view) => (view.countdown === null ? null : view.nextTargetW));

  function look() {
    if (comingW !== null)
      return { label: t('ride.upNext', { watts: comingW }), fill: PALETTE.text };
    const clockName = isInInterval ? 'timeLeft' : hasPlan ? 'extraTime' : 'elapsed';
    if (!pauseCause) return { label: t(`ride.${clockName}`) };
    const byHand = endsByHandOnly(pauseCause);
    return { label: t(byHand ? 'ride.pausedByRider' : 'ride.pausedByItself'), fill: PALETTE.amber };
  }

  return (
    <Figure
      {...look()}
      value={hasPlan ? timeLeftText : elapsedText}
      testID={hasPlan ? 'ride-time-left' : 'ride-elapsed'}
      box={layout.main}
      scale={layout.scale}
    />
  );
}
