// Intervals and changes to them, in words.
import type { Change } from '@smart-trainer/core/workout/changes';
import type { Step } from '@smart-trainer/core/workout/intervals';
import type { Block } from '@smart-trainer/core/workout/sets';
import { targetWatts } from '@smart-trainer/core/workout/watts';
import { t } from 'i18next';
import { formatDuration } from '@/utils/format';

export const formatWatts = ({ targetPct }: Step, ftpWatts: number) =>
  t('common.watts', { watts: targetWatts(ftpWatts, targetPct) });

function describeStep(step: Step, ftpWatts: number) {
  const effort = t('editor.words.step', {
    duration: formatDuration(step.durationSec),
    watts: formatWatts(step, ftpWatts),
  });
  if (step.cadenceRpm == null) return effort;
  return t('editor.words.withCadence', { effort, rpm: step.cadenceRpm });
}

type AnyBlock = Omit<Block, 'start'>;

/** `3 × 8 min at 250 W, 3 min at 125 W between`. */
export function describeBlock({ steps, rounds, skipsLastRecovery }: AnyBlock, ftpWatts: number) {
  const round = steps.map((step) => describeStep(step, ftpWatts)).join(', ');
  if (rounds === 1 && steps.length === 1) return round;
  return t(skipsLastRecovery ? 'editor.words.setBetween' : 'editor.words.set', { rounds, round });
}

export function blockTitle({ steps, rounds }: AnyBlock) {
  const [only, second] = steps;
  return only && !second && rounds === 1 ? t(`common.kind.${only.kind}`) : t('editor.set');
}

export function changeTitle({ before, after }: Change) {
  const block = after ?? before;
  const verb = before && after ? 'changed' : after ? 'added' : 'removed';
  return t(`editor.changes.${verb}`, { what: block && blockTitle(block) });
}
