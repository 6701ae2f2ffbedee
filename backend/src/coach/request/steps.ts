import { isWithin } from '@smart-trainer/core/range';
import type { Focus } from '@smart-trainer/core/account/limits';
import { Decline, type Notes } from '../answer';
import { is, middleOf, valueOf } from '../language/token';
import { EASY_PCT, recovery, type OutlineStep, type Part } from '../outline/outline';
import { hardLevelFor, LEVELS, targetFor } from '../sessions/levels';
import { fillWith, withSurges } from '../sessions/overlay';
import { IMPLIED, OVER_UNDER } from '../sessions/patterns';
import { isEnd, isFirstOrLast, says, secondsIn, type Piece, type Role } from './piece';

/** What a request settles for all of its steps. */
export interface Setting {
  focus: Focus;
  /** Said of every step with a role, as in "overs at 110%" or "3 min rests". */
  defaults: Partial<Record<Role, Piece>>;
  hasRests: boolean;
  /** Shortens the rests that the coach chooses, when time is tight. */
  restScale: number;
  notes: Notes;
}

export const styleOf = ({ form, cadence, goal }: Piece) =>
  form?.style ?? cadence?.style ?? goal?.style;

const impliedBy = (piece: Piece) => IMPLIED[styleOf(piece) ?? 'steady'] ?? {};

export function effortSeconds(piece: Piece) {
  if (piece.time) return Math.round(middleOf(piece.time));
  const level = says(piece, 'surge') || is(piece.feel, 'allOut') ? 'sprint' : piece.level?.level;
  return impliedBy(piece).seconds ?? LEVELS[level ?? 'vo2max'].effortSec.usual;
}

/** `restSec` is the rest that follows, where it is known: 30 s is no sprint with 30 s to recover. */
function effortPct(piece: Piece, seconds: number, setting: Setting, restSec = Infinity) {
  const { role, level, feel } = piece;
  const power = piece.power ?? (role && setting.defaults[role]?.power);
  if (power) return Number(middleOf(power).toFixed(2));
  if (role === 'over' || role === 'under') return OVER_UNDER[role].pct;
  if (is(level, 'ftp')) return 100;
  if (level?.level) return targetFor(level.level, seconds);
  if (is(feel, 'easy') || (!feel && says(piece, 'spin') && !piece.cadence)) return EASY_PCT;
  if (is(feel, 'moderate')) return targetFor('tempo');
  const implied = impliedBy(piece).pct;
  if (implied && !(feel && implied < 100)) return implied;
  if (is(feel, 'allOut') && seconds <= 60) return targetFor('sprint', seconds);
  if (says(piece, 'surge') && seconds <= 30) return 150;
  if (says(piece, 'steady') && !feel) return targetFor('endurance');

  const { focus } = setting;
  const suitsFocus =
    focus !== 'recovery' && focus !== 'endurance' && isWithin(seconds, LEVELS[focus].effortSec);
  const isTempo = focus === 'endurance' && seconds >= 600;
  const byFocus = isTempo ? 'tempo' : suitsFocus ? focus : undefined;
  const isOnOff = seconds <= 60 && restSec <= 1.5 * seconds;
  const usual = isOnOff
    ? seconds <= 20
      ? 150
      : 120
    : targetFor((feel ? undefined : byFocus) ?? hardLevelFor(seconds), seconds);
  if (!feel) setting.notes.add('note.choseTarget');
  return usual;
}

export function toRest(piece: Piece, effortSec: number, { defaults }: Setting): OutlineStep {
  const said = (piece.power ?? piece.level) ? piece : (defaults.rest ?? piece);
  const seconds = piece.time ? middleOf(piece.time) : effortSec * valueOf(piece.ratio);
  const pct = said.power ? middleOf(said.power) : said.level?.level && targetFor(said.level.level);
  return {
    ...recovery(Math.round(seconds), pct),
    cadenceRpm: piece.cadence && middleOf(piece.cadence),
  };
}

function isRamp(piece: Piece) {
  const [from = 0, to = 0, ...more] = piece.power?.values ?? [];
  if (to === 0 || more.length > 0 || says(piece, 'between')) return false;
  const isWide = Math.abs(to - from) >= 20 && piece.power?.link === 'to';
  return (
    says(piece, 'ramp', 'from') || isWide || (isEnd(piece) && Math.abs(to - from) > 10) || from > to
  );
}

export function toStep(piece: Piece, setting: Setting, restSec?: number): OutlineStep {
  const durationSec = effortSeconds(piece);
  const cadenceRpm = piece.cadence && Math.round(middleOf(piece.cadence));
  const step = { kind: 'work', durationSec, cadenceRpm } as const;
  if (isRamp(piece))
    return { ...step, targetPct: valueOf(piece.power), endPct: piece.power?.values[1] };
  return { ...step, targetPct: effortPct(piece, durationSec, setting, restSec) };
}

/** Two powers in turn: over-unders, or "flip between 80 and 100% every 2 min". */
function alternating(piece: Piece, said: Piece, setting: Setting): Part[] {
  const powers = [said, piece]
    .map((one) => one.power?.values ?? [])
    .find((values) => values.length === 2);
  const turnSec = said.every && valueOf(said.every);
  const isOverFirst = (powers?.[0] ?? 0) > (powers?.[1] ?? 0);
  const centre = piece.power && !powers ? valueOf(piece.power) - 100 : 0;
  const roles = isOverFirst ? (['over', 'under'] as const) : (['under', 'over'] as const);
  const pattern = roles.map((role, index): OutlineStep => {
    const stated = setting.defaults[role]?.power;
    return {
      kind: 'work',
      durationSec: turnSec ?? (piece.form ? OVER_UNDER[role].seconds : 60),
      targetPct: powers?.[index] ?? (stated ? middleOf(stated) : OVER_UNDER[role].pct + centre),
      cadenceRpm: piece.cadence && Math.round(middleOf(piece.cadence)),
    };
  });
  return fillWith(pattern, effortSeconds(piece));
}

/** One step of a request, which may be ridden as several. */
export function toSteps(piece: Piece, setting: Setting, restSec?: number): Part[] {
  const { surge } = piece;
  const said = surge ?? piece;
  const hasTwoPowers =
    said.power?.values.length === 2 &&
    (says(said, 'alternate') || (!!said.every && !surge?.time) || said.power.link === 'slash');
  const isOverUnder =
    piece.form?.style === 'overUnder' &&
    !piece.role &&
    !surge?.time &&
    effortSeconds(piece) >= 240 &&
    !(piece.power?.values.length === 1 && effortSeconds(piece) < 360);
  if (hasTwoPowers || isOverUnder) return alternating(piece, said, setting);
  const base = toStep(piece, setting, restSec);
  if (!surge) return [base];

  const burst = toStep(
    { ...surge, tokens: [...surge.tokens, { tag: 'surge', values: [], from: 0, to: 0 }] },
    setting,
  );
  const periodSec = surge.every ? middleOf(surge.every) : secondsIn(piece) / (surge.counts[0] ?? 1);
  if (periodSec <= burst.durationSec || periodSec > base.durationSec)
    throw new Decline('decline.surge');
  return withSurges(base, burst, periodSec, isFirstOrLast(surge, 1) || says(surge, 'start'));
}
