import { totalSeconds } from '@smart-trainer/core/workout/intervals';
import { ENDURANCE_TOP_PCT } from '../outline/anatomy';
import { mainSets } from './phrasedSets';
import { wordsFor } from './phrasedWords';

/** A known workout in one of the many ways that riders write it. `pick` chooses among its arguments. */
export function phrasedRequest(pick) {
  const words = wordsFor(pick);
  const { time, timed, join } = words;
  const sets = mainSets(pick, words);
  const first = pick(...sets.alone, ...sets.combinable)();
  const second = pick(false, false, false, !first.isAlone) && pick(...sets.combinable)();
  const then = pick(', then ', ' then ', '. Then ', ' followed by ', '\n', ' + ', '. After that ');
  let text = second ? first.text + then + second.text : first.text;
  const efforts = [...first.efforts, ...(second?.efforts ?? [])];

  const warmup = first.totalSec ? 0 : pick(0, 0, 600, 720, 900);
  const cooldown = warmup && pick(0, 300, 600);
  const end = (seconds, name, short) =>
    pick(
      `${time(seconds)} ${name}`,
      `${name} ${pick('', 'for ')}${time(seconds)}`,
      `a ${timed(seconds)} ${name.replace(' ', pick('-', ''))}`,
      `${short} ${time(seconds)}`,
      `${name}: ${time(seconds)}`,
    );
  const ends = [
    warmup && end(warmup, 'warm up', 'WU'),
    cooldown && end(cooldown, 'cool down', 'CD'),
  ];
  if (warmup)
    text = pick(
      join([ends[0], text, ends[1]], ', ', ', then ', '\n', '. ', ' then ', ' + '),
      text + pick(', with ', '. ', ', ', ' with ', '. Include ') + join(ends, ' and ', ', '),
    );

  const neededSec = efforts.reduce((sum, { seconds, gap = 300 }) => sum + seconds + gap, 0);
  const leastSec = neededSec + (warmup || 600) + (cooldown || 300);
  const isTimed = pick(false, false, !first.totalSec);
  const totalSec = isTimed && [2700, 3600, 4500, 5400, 7200].find((sec) => sec >= leastSec);
  if (totalSec) {
    const total = words.rideTime(totalSec);
    text = pick(
      `I have ${total}. ${text}`,
      `${total}: ${text}`,
      `${total} ride with ${text}`,
      `${total} workout, ${text}`,
      `${text}${pick(`, ${total} total`, `. Total time ${total}`, ` in ${total}`, `. Make it ${total}`)}`,
    );
  }
  text = pick('', '', '', 'Can you make me ', 'I want to do ', 'give me ', 'Today: ') + text;
  return { text, efforts, warmup, cooldown, totalSec: first.totalSec ?? totalSec };
}

/** The first way in which a workout is not the one that was phrased. */
export function differenceFrom({ efforts, warmup, cooldown, totalSec }, intervals) {
  const secondsOf = (kind) => totalSeconds(intervals.filter((step) => step.kind === kind));
  if (warmup && secondsOf('warmup') !== warmup) return 'warm-up';
  if (cooldown && secondsOf('cooldown') !== cooldown) return 'cool-down';
  if (totalSec && Math.abs(totalSeconds(intervals) - totalSec) > 30) return 'total';

  const ridden = intervals.filter(
    ({ kind, targetPct }) => kind === 'work' && targetPct > ENDURANCE_TOP_PCT,
  );
  if (ridden.length !== efforts.length) return 'number of efforts';
  for (const [index, { seconds, pcts, rpm, gap, gapPct }] of efforts.entries()) {
    const [step, next] = ridden.slice(index);
    const between = intervals.slice(intervals.indexOf(step) + 1, intervals.indexOf(next));
    if (step.durationSec !== seconds) return 'length';
    if (step.targetPct < pcts[0] - 0.3 || step.targetPct > pcts.at(-1) + 0.3) return 'power';
    if (rpm && step.cadenceRpm !== rpm) return 'cadence';
    if (gap !== undefined && totalSeconds(between) !== gap) return 'rest';
    if (gap && gapPct && between[0].targetPct !== gapPct) return 'power of the rest';
  }
}
