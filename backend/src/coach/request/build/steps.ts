import { isWithin } from '@smart-trainer/core/range';
import { Decline } from '../../answer';
import { is, middleOf, valueOf, type Token } from '../../language/token';
import { sayDuration } from '../../messages';
import { EASY_PCT, recovery, work, type OutlineStep, type Part } from '../../outline/outline';
import { hardLevelFor, levelOf, LEVEL_ORDER, LEVELS, targetFor } from '../../sessions/levels';
import { fillWith, withSurges } from '../../sessions/overlay';
import { IMPLIED, OVER_UNDER } from '../../sessions/patterns';
import {
  hasIntensity,
  implied,
  isEnd,
  isOverUnder,
  powerOf,
  roundsOf,
  says,
  saysFirst,
  saysLast,
  secondsIn,
  shareOf,
  type Piece,
} from '../piece';
import type { Setting } from './setting';

/** Outside this range, the cadence is the point of an effort, and not the power. */
const USUAL_RPM = { min: 70, max: 100 };

/** What an all-out effort spends above FTP, in percent times seconds, with enough left for another. */
const ALL_OUT_RESERVE = 4000;

export const styleOf = ({ form, cadence, goal }: Piece) =>
  form?.style ?? cadence?.style ?? goal?.style;
export const rpmOf = ({ cadence }: Piece) => cadence && Math.round(middleOf(cadence));

const impliedBy = (piece: Piece) => IMPLIED[styleOf(piece) ?? 'steady'] ?? {};

/** The level that an effort is for, where only the rider's goal or the focus tells. */
const aimOf = ({ goal }: Piece, { focus }: Setting) =>
  LEVEL_ORDER.find((level) => level === goal?.style) ?? focus;

function chosenSeconds(piece: Piece, setting: Setting) {
  const isBrief = says(piece, 'surge') || is(piece.feel, 'allOut');
  const aim = piece.power
    ? levelOf(middleOf(piece.power))
    : piece.feel
      ? 'vo2max'
      : aimOf(piece, setting);
  const { min, usual, max } = LEVELS[isBrief ? 'sprint' : (piece.level?.level ?? aim)].effortSec;
  if (says(piece, 'short') && !piece.form)
    return (piece.level ?? piece.power) ? Math.max(min, usual / 3) : Math.min(usual, 60);
  return impliedBy(piece).seconds ?? (says(piece, 'long') ? Math.min(2 * usual, max) : usual);
}

function effortSeconds(piece: Piece, setting: Setting) {
  if (piece.time) return Math.round(secondsIn(piece));
  const seconds = chosenSeconds(piece, setting);
  setting.notes.add('note.choseLength', { time: sayDuration(seconds) });
  return seconds;
}

/** The power that the rider's words give, if they give one. */
function askedPct(piece: Piece, seconds: number, { defaults }: Setting) {
  const { role, level, feel } = piece;
  const power = piece.power ?? (role && defaults[role]?.power);
  if (power) return Number(middleOf(power).toFixed(2));
  if (is(level, 'ftp') && role !== 'over' && role !== 'under') return 100;
  if (role === 'over' || role === 'under') return OVER_UNDER[role].pct;
  if (level?.level) return targetFor(level.level, seconds);
  if (is(feel, 'easy') || (says(piece, 'spin') && !feel && !piece.cadence)) return EASY_PCT;
  if (is(feel, 'moderate')) return targetFor('tempo');
  const { pct, seconds: usualSec } = impliedBy(piece);
  // Seiler's 4 x 16 is not ridden at the power of his 4 x 8.
  if (pct && pct > 100 && usualSec && seconds >= 2 * usualSec) return undefined;
  if (pct && !(feel && pct < 100)) return pct;
  if (is(feel, 'allOut') && seconds <= 60) return targetFor('sprint', seconds);
  if (says(piece, 'surge') && seconds <= 30) return 150;
  return says(piece, 'steady') && !feel ? targetFor('endurance') : undefined;
}

/** `restSec` is the rest that follows, where it is known: 30 s is no sprint with 30 s to recover. */
function chosenPct(piece: Piece, seconds: number, setting: Setting, restSec = Infinity) {
  const { feel, cadence } = piece;
  if (!feel) setting.notes.add('note.choseTarget');
  const isAllOut = is(feel, 'allOut') && seconds > 120 && seconds <= 1200;
  if (isAllOut) return Math.min(120, Math.round(100 + ALL_OUT_RESERVE / seconds));
  if (cadence && !feel && !isWithin(middleOf(cadence), USUAL_RPM))
    return middleOf(cadence) < USUAL_RPM.min ? targetFor('tempo') : targetFor('endurance');
  if (seconds <= 60 && restSec <= 1.5 * seconds) return seconds <= 20 ? 150 : 120;
  const aim = aimOf(piece, setting);
  const level = aim === 'endurance' && seconds >= 600 ? 'tempo' : aim;
  const suitsFocus =
    !feel &&
    level !== 'recovery' &&
    level !== 'endurance' &&
    isWithin(seconds, LEVELS[level].effortSec);
  return targetFor(suitsFocus ? level : hardLevelFor(seconds), seconds);
}

/** What "short rests" and "long rests" do to the usual length. */
export const restWish = (rest: Piece) => (says(rest, 'short') ? 0.5 : says(rest, 'long') ? 1.5 : 1);

export function toRest(piece: Piece, effortSec: number, { defaults }: Setting): OutlineStep {
  const { power, level } = (piece.power ?? piece.level) ? piece : (defaults.rest ?? piece);
  const seconds = piece.time ? secondsIn(piece) : shareOf(piece.ratio, effortSec);
  const pct = power ? middleOf(power) : level?.level && targetFor(level.level);
  return { ...recovery(Math.round(seconds), pct), cadenceRpm: rpmOf(piece) };
}

/** Two powers are a ramp where the words say so, or where they are no sensible range to hold. */
export function isRamp(piece: Piece) {
  const [from = 0, to = 0, ...more] = piece.power?.values ?? [];
  if (to === 0 || more.length > 0 || says(piece, 'alternate')) return false;
  const isWide = isEnd(piece) ? to - from > 10 : to - from >= 20 && piece.power?.link === 'to';
  // The "from" of "copied from my plan: 4x12 at 88-94%" is too far off.
  const leadsPower = ({ tag, to: end }: Token) =>
    tag === 'from' && isWithin((piece.power?.from ?? 0) - end, { min: 0, max: 10 });
  return says(piece, 'ramp') || piece.tokens.some(leadsPower) || isWide || from > to;
}

export function toStep(piece: Piece, setting: Setting, restSec?: number): OutlineStep {
  const seconds = effortSeconds(piece, setting);
  if (isRamp(piece))
    return { ...work(seconds, valueOf(piece.power), rpmOf(piece)), endPct: piece.power?.values[1] };
  const pct = askedPct(piece, seconds, setting) ?? chosenPct(piece, seconds, setting, restSec);
  return work(seconds, pct, rpmOf(piece));
}

/** The two figures of "between 80 and 100%" or "60/100 rpm", where the words have them take turns. */
function turnsOf(piece: Piece, slot: 'power' | 'cadence') {
  const said = piece.surge ?? piece;
  const figure = [said[slot], piece[slot]].find((one) => one?.values.length === 2);
  const changesEvery = !!said.every && !piece.surge?.time && figure === said[slot];
  const takeTurns = says(said, 'alternate') || changesEvery || figure?.link === 'slash';
  return takeTurns || (slot === 'power' && isOverUnder(piece)) ? figure?.values : undefined;
}

/** Over-unders, or "flip between 80 and 100% every 2 min". */
function alternating(piece: Piece, setting: Setting): OutlineStep[] | undefined {
  const { power, surge } = piece;
  const [powers, cadences] = [turnsOf(piece, 'power'), turnsOf(piece, 'cadence')];
  const turnSec = valueOf((surge ?? piece).every);
  if (cadences && !powers)
    return cadences.map((rpm) => work(turnSec || 60, toStep(piece, setting).targetPct, rpm));
  const isLongEnough = effortSeconds(piece, setting) >= (power && !powers ? 360 : 240);
  if (piece.role || surge?.time || !(powers || (isOverUnder(piece) && isLongEnough)))
    return undefined;

  const shift = power && !powers ? valueOf(power) - 100 : 0;
  const [first = 0, second = 0] = powers ?? [];
  const roles = first > second ? (['over', 'under'] as const) : (['under', 'over'] as const);
  return roles.map((role, index) => {
    const stated = setting.defaults[role]?.power;
    const pct = powers?.[index] ?? (stated ? middleOf(stated) : OVER_UNDER[role].pct + shift);
    return work(
      turnSec || (piece.form ? OVER_UNDER[role].seconds : 60),
      pct,
      cadences?.[index] ?? rpmOf(piece),
    );
  });
}

/** One step of a request, which may be ridden as several. */
export function toSteps(piece: Piece, setting: Setting, restSec?: number): Part[] {
  const pattern = alternating(piece, setting);
  if (pattern) return fillWith(pattern, effortSeconds(piece, setting));
  const { surge } = piece;
  const base = toStep(piece, setting, restSec);
  if (!surge) return [base];

  // "The last minute at 100 rpm" changes only the cadence.
  const keepsPower = !!surge.cadence && !hasIntensity(surge) && !says(surge, 'surge');
  const power = keepsPower ? powerOf(base.targetPct) : surge.power;
  const burst = toStep({ ...surge, power, tokens: [...surge.tokens, implied('surge')] }, setting);
  const periodSec = surge.every ? middleOf(surge.every) : secondsIn(piece) / roundsOf(surge);
  if (periodSec <= burst.durationSec || periodSec > base.durationSec)
    throw new Decline('decline.surge');
  const middleSec = base.durationSec - 2 * burst.durationSec;
  if (saysFirst(surge) && saysLast(surge) && !surge.every && middleSec > 0)
    return [burst, { ...base, durationSec: middleSec }, burst];
  return withSurges(base, burst, periodSec, saysFirst(surge) ? 0 : says(surge, 'middle') ? 0.5 : 1);
}
