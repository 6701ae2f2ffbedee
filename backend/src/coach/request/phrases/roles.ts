import type { Reading } from '../../language/reading';
import { is } from '../../language/token';
import {
  hasIntensity,
  implied,
  isAboutToday,
  isCounted,
  isCountOnly,
  isEnd,
  isGentle,
  isHard,
  isLedBy,
  isLone,
  isPair,
  isRest,
  isRidden,
  isRiddenWork,
  namesSession,
  powerOf,
  says,
  secondsIn,
  statedPct,
  type Piece,
} from '../piece';
import { applyHeadings } from './headings';

const LONGEST_REST_SEC = 600;

/** Easy riding between or after efforts is a rest, though the rider does not call it that. */
export function nameRests(phrases: Piece[]) {
  for (const phrase of phrases) {
    const isBreak =
      says(phrase, 'middle') &&
      secondsIn(phrase) <= 900 &&
      phrases.some((other) => other.counts.includes(2));
    const isPlaced =
      isBreak ||
      says(phrase, 'between') ||
      (says(phrase, 'after') && says(phrase, 'each', 'every'));
    const isRestful = !isCounted(phrase) && !isHard(phrase) && !phrase.time?.link;
    if (isRestful && (phrase.ratio || (isPlaced && (phrase.time || isGentle(phrase)))))
      phrase.role ??= 'rest';
  }
}

/** In "8 x 30 s sprint / 4 min" the second time is the rest. Without the slash that is a guess. */
function guessRest(phrase: Piece, index: number, phrases: Piece[], reading: Reading) {
  const [effort, next] = [phrases.slice(0, index).findLast(isRidden), phrases[index + 1]];
  if (next?.power && !isRidden(next)) return;
  const isPlain =
    isLone(phrase) &&
    !(phrase.role ?? phrase.every ?? phrase.pick) &&
    !isPair(phrase) &&
    !hasIntensity(phrase) &&
    !phrase.form;
  const followsEffort =
    !!effort?.time &&
    isCounted(effort) &&
    !isGentle(effort) &&
    namesSession(effort) &&
    !isLedBy(phrase, 'then', 'colon');
  if (!isPlain || !followsEffort || secondsIn(phrase) > LONGEST_REST_SEC) return;
  if (says(phrase, 'for', 'total', 'of', 'ordinal')) return;
  phrase.role = 'rest';
  if (!isLedBy(phrase, 'slash') && !says(phrase, 'spin'))
    reading.notes.add('note.readAsRest', { words: reading.quote(phrase.tokens) });
}

const isEffort = (piece: Piece) =>
  isRiddenWork(piece) && (isCounted(piece) || !!piece.role || isHard(piece) || isPair(piece));

/** "Recovery" is a rest after an effort, and a kind of ride anywhere else. */
function readRecoveryRide(phrase: Piece, index: number, phrases: Piece[]) {
  const isWhole = phrases.length === 1;
  const word = phrase.tokens.find(({ tag }) => tag === 'recovery' || (isWhole && tag === 'rest'));
  if (!word || !isRest(phrase) || says(phrase, 'between')) return;
  const firstEffort = phrases.findIndex(isEffort);
  if (firstEffort >= 0 && (firstEffort < index || secondsIn(phrase) < 900)) return;
  phrase.role = undefined;
  phrase.level ??= { ...word, tag: 'level', level: 'recovery' };
}

/** "The rest in zone 2" and "endurance to finish" are about what is left of the ride. */
function readRemainder(phrase: Piece, phrases: Piece[]) {
  const word = phrase.tokens.find(
    ({ tag }) => tag === 'rest' || (tag === 'end' && isGentle(phrase)),
  );
  const isRide =
    phrase.level && phrase.level.level !== 'recovery' && (isHard(phrase) || !says(phrase, 'at'));
  const isSteady =
    !!phrase.power &&
    (says(phrase, 'steady') || !phrases.some(isEffort)) &&
    !says(phrase, 'between');
  if (!word || !(isRide || isSteady) || isRidden(phrase)) return;
  phrase.role = undefined;
  phrase.tokens = phrase.tokens.map((token) =>
    token === word ? { ...word, tag: 'remainder' } : token,
  );
}

/** "A 20 min warm-up for a race" is the whole ride. */
function readRaceWarmup(phrases: Piece[]) {
  const warmup = phrases.find(({ role }) => role === 'warmup');
  const event = phrases.find(({ goal }) => goal && goal.style !== 'recovery')?.goal;
  const hasMain = phrases.some(
    (other) =>
      other !== warmup &&
      (hasIntensity(other) ||
        other.form ||
        other.role ||
        isCounted(other) ||
        (other.time && other.goal?.style === 'climb')),
  );
  if (!warmup || !event) return;
  const efforts = phrases.filter((other) => other !== warmup && isRidden(other));
  // The efforts of "a 25 min warm-up for a race, with two sprints" are inside it.
  if (warmup.goal && warmup.time && efforts.length > 0 && isLedBy(efforts[0], 'with')) {
    Object.assign(warmup, { role: undefined, tokens: [...warmup.tokens, implied('total')] });
    return;
  }
  if (hasMain || phrases.filter(isRidden).length > 1) return;
  warmup.role = undefined;
  warmup.form = { ...event, tag: 'form', style: 'openers' };
}

/** So is "a 15 min cool-down", where nothing else is asked for. */
function readLoneCooldown(phrases: Piece[]) {
  const [cooldown, ...others] = phrases.filter(
    (one) => !!(one.role ?? one.form) || hasIntensity(one) || isCounted(one),
  );
  const word = cooldown?.tokens.find(({ tag }) => tag === 'cooldown');
  const trainsFor = phrases.some((one) => one !== cooldown && one.goal && !isAboutToday(one.goal));
  const isPart =
    others.length > 0 ||
    phrases.filter(isRidden).length > 1 ||
    phrases.some((one) => one !== cooldown && secondsIn(one) > 1200);
  if (!cooldown || !word || isPart || trainsFor || says(cooldown, 'short', 'long')) return;
  cooldown.role = undefined;
  cooldown.level ??= { ...word, tag: 'level', level: 'recovery' };
}

/** "Warm-up and cool-down 10 min each". */
function shareEndTime(phrase: Piece, before?: Piece, next?: Piece) {
  if (!before || !isEnd(before) || !isEnd(phrase) || !isLedBy(phrase, 'and', 'slash')) return;
  if (says(phrase, 'each') || isLedBy(phrase, 'slash')) before.time ??= phrase.time;
  if (!namesSession(phrase) && !isLedBy(next, 'colon')) phrase.time ??= before.time;
}

/** After a set, "repeat" is twice. After loose steps it is as often as fits. */
function readRepeat(phrase: Piece, index: number, phrases: Piece[]) {
  const isAlone =
    says(phrase, 'repeat') && !isRidden(phrase) && !phrases.slice(index).some(isCounted);
  if (isAlone && phrases.slice(0, index).some(isCounted)) phrase.counts = [2];
}

/** What stands beside a rest may be the effort's, as the 120% of "30 s on, 30 s off at 120%" is. */
function handBack(phrase: Piece, index: number, phrases: Piece[]) {
  const earlier = phrases.slice(0, index);
  const effort = earlier.findLast((piece) => isRiddenWork(piece) && !isCountOnly(piece));
  if (!effort) return;
  // "5x3, 60 rpm 2 min rest" lacks a comma.
  const [opening, following] = phrase.tokens;
  if (isRest(phrase) && is(opening, 'rpm') && is(following, 'time', 'rest', 'recovery')) {
    if (!effort.cadence) [effort.cadence, phrase.cadence] = [phrase.cadence, undefined];
  }
  const rest = isCountOnly(phrase) ? earlier.at(-1) : phrase;
  if (!rest?.role || effort.power) return;
  const [first, second] = phrase.power?.link === 'slash' ? phrase.power.values : [];
  if (first && second)
    [effort.power, phrase.power, rest.power] = [powerOf(first), undefined, powerOf(second)];
  if (!isRest(phrase) || !isHard(rest) || statedPct(rest) < statedPct(effort) - 15) return;
  for (const slot of ['power', 'level', 'feel', 'form', 'cadence'] as const) {
    effort[slot] ??= rest[slot];
    rest[slot] = undefined;
  }
}

/** Settles which phrases are rests, warm-ups and cool-downs, by the phrases around them. */
export function settleRoles(phrases: Piece[], reading: Reading): Piece[] {
  phrases.forEach((phrase, index) => {
    readRecoveryRide(phrase, index, phrases);
    readRemainder(phrase, phrases);
    shareEndTime(phrase, phrases[index - 1], phrases[index + 1]);
    readRepeat(phrase, index, phrases);
  });
  readRaceWarmup(phrases);
  readLoneCooldown(phrases);
  const named = applyHeadings(phrases);
  named.forEach(handBack);
  named.forEach((phrase, index) => guessRest(phrase, index, named, reading));
  return named;
}
