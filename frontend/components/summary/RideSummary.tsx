import type { RideOverview } from '@smart-trainer/core/ride/schema';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import ExportRideCard from '@/components/export/ExportRideCard';
import { rideDate, rideName } from '@/components/history/rideLabels';
import ShareRideButton from '@/components/share/ShareRideButton';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Columns from '@/components/ui/Columns';
import Screen from '@/components/ui/Screen';
import Skeleton from '@/components/ui/Skeleton';
import UploadsCard from '@/components/uploads/UploadsCard';
import { useIsWide } from '@/hooks/useIsWide';
import { useWholeRide } from '@/hooks/useWholeRide';
import EffortCard from './EffortCard';
import FiguresCard from './FiguresCard';
import SaveWorkoutButton from './SaveWorkoutButton';

interface RideSummaryProps {
  overview: RideOverview;
}

/** The chart's card without the chart, so that nothing jumps when the samples arrive. */
const CHART_FRAME = 120;

/** The figures show at once; the chart and the files wait for the samples. */
export default function RideSummary({ overview }: RideSummaryProps) {
  const { t } = useTranslation();
  const { ride, problem, retry } = useWholeRide(overview.id);
  const chartHeight = useIsWide() ? 180 : 120;

  return (
    <Screen title={rideName(overview)} eyebrow={rideDate(overview)} backTo="/history">
      {overview.simulated && <Banner tone="accent" message={t('summary.simulated')} />}
      <FiguresCard summary={overview.summary} />
      {ride && <EffortCard ride={ride} chartHeight={chartHeight} />}
      {!ride && problem === null && <Skeleton rows={1} height={chartHeight + CHART_FRAME} />}
      {problem !== null && (
        <Banner
          tone="warning"
          title={t('summary.noSamples')}
          message={problem}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      <Columns
        first={
          <>
            <ExportRideCard ride={ride} />
            <ShareRideButton ride={ride} summary={overview.summary} />
          </>
        }
        second={
          <>
            <UploadsCard ride={overview} />
            {overview.workout && <SaveWorkoutButton workout={overview.workout} />}
            <Button
              variant="secondary"
              icon={History}
              label={t('summary.toHistory')}
              testID="to-history"
              onPress={() => router.dismissTo('/history')}
            />
          </>
        }
      />
    </Screen>
  );
}
