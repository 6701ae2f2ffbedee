import type { Summary } from '@smart-trainer/core/ride/summary';
import { t } from 'i18next';
import { formatClock, formatFigure } from '@/utils/format';

/** To as many decimals as a FIT file holds, and rounded the same way, so that the two agree. */
function figure(value: number | null, decimals = 0) {
  const scale = 10 ** decimals;
  return formatFigure(value === null ? null : Math.round(value * scale) / scale, decimals);
}

/** A ride's figures as they are shown. One that is missing is a dash, with no unit. */
export function summaryFigures(summary: Summary) {
  const kJ = summary.avgPowerW === null ? null : summary.kJ;
  const measured = (value: number | null, unit: 'watts' | 'kJ' | 'bpm' | 'rpm') => ({
    value: figure(value),
    unit: value === null ? undefined : t(`summary.unit.${unit}`),
  });
  const figures = [
    { id: 'duration', value: formatClock(summary.durationSec), unit: undefined },
    { id: 'work', ...measured(kJ, 'kJ') },
    { id: 'power', ...measured(summary.avgPowerW, 'watts') },
    { id: 'np', ...measured(summary.npW, 'watts') },
    { id: 'tss', value: figure(summary.tss, 1), unit: undefined },
    { id: 'if', value: figure(summary.intensityFactor, 3), unit: undefined },
    { id: 'hr', ...measured(summary.avgHr, 'bpm') },
    { id: 'cadence', ...measured(summary.avgCadence, 'rpm') },
  ] as const;
  return figures.map((shown) => ({ ...shown, label: t(`summary.figure.${shown.id}`) }));
}
