import { valueOf } from '../../language/token';
import {
  hasIntensity,
  isCounted,
  isHard,
  isLedBy,
  isRidden,
  isWork,
  leavesOf,
  secondsIn,
  statedPct,
  type Piece,
} from '../piece';

const SAME_LEVEL_PCT = 15;

/** Whether the steps after a title have its times. With no unit, those may be seconds. */
function spellOut(title: Piece, steps: Piece[]) {
  const { values = [], doubt } = title.time ?? {};
  const times = steps.flatMap(({ time }) => time?.values ?? []);
  const [first] = steps;
  if (!first || !isWork(first) || !(isHard(first) || first.role || values.length > 2)) return false;
  const isOtherLevel = Math.abs(statedPct(title) - statedPct(first)) > SAME_LEVEL_PCT;
  if (hasIntensity(title) && hasIntensity(first) && isOtherLevel) return false;
  const spelled = times.slice(0, values.length).toSorted((a, b) => a - b);
  return (doubt === 'bare' ? [1, 60] : [1]).some((scale) =>
    values.toSorted((a, b) => a - b).every((value, index) => value / scale === spelled[index]),
  );
}

/** "Over-unders 5x" above its steps, and "the pyramid twice" after them, count those steps and bring none of their own. */
export function dropSpelledForms(phrases: Piece[]) {
  phrases.forEach((phrase, index) => {
    const style = phrase.form?.style;
    if (!isCounted(phrase) || phrase.time || phrase.parts || !style) return;
    const later = phrases.slice(index + 1);
    const steps = later.filter(isRidden).flatMap(leavesOf).slice(0, 2);
    const isHeading =
      style === 'overUnder' &&
      steps.length === 2 &&
      steps.every((step) => step.time && isWork(step) && (isHard(step) || step.role)) &&
      !isLedBy(later.find(isRidden), 'then', 'plus', 'and');
    const isRungs = (other: Piece) => (other.time?.values.length ?? 0) > 2;
    if (isHeading || (style === 'pyramid' && phrases.some(isRungs))) phrase.form = undefined;
  });
}

/** The title of "4x4: four minutes at 110%, three easy" is no set of its own. It keeps what only it says. */
export function dropRestated(phrases: Piece[]) {
  const title = phrases.find(isRidden);
  if (!title?.time || title.power || !isWork(title)) return;
  const isRepeated = phrases.some(
    (other) =>
      other !== title &&
      other.power &&
      secondsIn(other) === secondsIn(title) &&
      secondsIn(other) >= 1800,
  );
  if (!isCounted(title) && title.time.values.length < 2 && !isRepeated) return;
  const later = phrases.slice(phrases.indexOf(title) + 1);
  const start = later.findIndex((phrase) => phrase.time ?? phrase.parts);
  const isNextPart = later
    .slice(0, start + 1)
    .some((phrase) => isLedBy(phrase, 'then', 'plus', 'and', 'precededBy'));
  // The 13 of "3 series of 13" is a count.
  const steps = later
    .flatMap(leavesOf)
    .filter((step) => step.time && !(step.time.doubt === 'bare' && isCounted(step)));
  if (isNextPart || !spellOut(title, steps)) return;

  const counts = later.flatMap((phrase) => phrase.counts);
  const { from } = title.time;
  title.counts = title.counts.filter((count) => !counts.includes(count));
  title.tokens = title.tokens.filter((word) =>
    word.tag === 'count' ? !counts.includes(valueOf(word)) : word.from !== from,
  );
  title.time = title.form = undefined;
  later.find(isRidden)?.lead.splice(0, Infinity, 'colon');
}
