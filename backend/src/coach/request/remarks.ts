import { valueOf } from '../language/token';
import {
  hasIntensity,
  isCountOnly,
  isEnd,
  isGentle,
  isHard,
  isLedBy,
  isPair,
  isRidden,
  isRise,
  isFirstOrLast,
  powerOf,
  isWork,
  says,
  secondsIn,
  statedPct,
  type Piece,
  type Slots,
} from './piece';

const DESCRIBING = [
  'power',
  'level',
  'feel',
  'form',
  'goal',
  'cadence',
] as const satisfies (keyof Slots)[];

const slotsOf = (piece: Piece) => DESCRIBING.filter((slot) => piece[slot]);

/** Gives a piece whatever a remark says and it does not. */
export function describe(piece: Piece, remark: Piece) {
  const keepsIntensity = hasIntensity(piece) && !(remark.power && !piece.power);
  for (const slot of slotsOf(remark)) {
    const isIntensity = slot === 'power' || slot === 'level' || slot === 'feel';
    const isExact = slot === 'cadence' && piece.cadence?.style && !remark.cadence?.style;
    if (isExact && remark.cadence)
      piece.cadence = { ...remark.cadence, style: piece.cadence?.style };
    else if (!(isIntensity && keepsIntensity)) piece[slot] ??= remark[slot];
  }
}

function absorb(piece: Piece, remark: Piece) {
  describe(piece, remark);
  piece.tokens.push(...remark.tokens);
}

/** Whether everything that a remark says is news to the piece, or agrees with it. */
const canAbsorb = (piece: Piece, remark: Piece) =>
  slotsOf(remark).every((slot) => {
    if (slot === 'cadence')
      return !piece.cadence || !!piece.cadence.style || !!remark.cadence?.style;
    if (slot === 'level' && hasIntensity(piece))
      return Math.abs((statedPct(piece) ?? 0) - (statedPct(remark) ?? 0)) <= 7;
    if (slot === 'feel' && hasIntensity(piece)) return isHard(piece) === isHard(remark);
    return slot === 'goal' || !piece[slot];
  });

/** "Recovery" is a rest after an effort, and a kind of ride anywhere else. */
function readRecoveryRide(pieces: Piece[]) {
  pieces.forEach((piece, index) => {
    const word = piece.tokens.find(({ tag }) => tag === 'recovery');
    const efforts = pieces.filter(
      (other) =>
        isWork(other) &&
        isRidden(other) &&
        (other.counts.length > 0 || other.role || isHard(other) || isPair(other)),
    );
    const isFirst = efforts.every((effort) => pieces.indexOf(effort) > index);
    if (!word || piece.role !== 'rest' || says(piece, 'between') || !isFirst) return;
    if (efforts.length > 0 && secondsIn(piece) < 900) return;
    piece.role = undefined;
    piece.level ??= { ...word, tag: 'level', level: 'recovery' };
  });
}

/** A line that only says "Warm-up" names what follows it. One after a dash names what came before. */
function applyHeadings(pieces: Piece[]): Piece[] {
  return pieces.filter((heading, index) => {
    const [before, next] = [pieces[index - 1], pieces[index + 1]];
    if (!heading.role || isRidden(heading) || slotsOf(heading).length > 0) return true;
    const namesNext =
      isLedBy(next, 'colon') || (isLedBy(next, 'dash', 'line') && !isLedBy(heading, 'dash'));
    if (!next || !namesNext) {
      if (!before?.time || before.role || isHard(before) || !isLedBy(heading, 'dash')) return true;
      before.role = heading.role;
      return false;
    }
    if (
      next.role ||
      next.counts.length > 0 ||
      (isHard(next) && !next.power?.link && !isLedBy(next, 'colon', 'bullet'))
    )
      return true;
    const following = pieces.slice(index + 2);
    const end = following.findIndex(
      (piece) =>
        isLedBy(piece, 'blank') ||
        says(piece, 'main') ||
        isEnd(piece) ||
        (isLedBy(piece, 'line') && !isLedBy(piece, 'bullet') && isLedBy(next, 'bullet')),
    );
    const isClosed =
      heading.role === 'cooldown'
        ? end < 0
        : heading.role === 'warmup' && end >= 0 && !isEnd(following[end]);
    const section =
      isClosed && following.length > 0 ? following.slice(0, end < 0 ? undefined : end) : [];
    next.tokens.push(...heading.tokens);
    next.lead = heading.lead;
    if (section.some(isRidden)) {
      heading.parts = [{ ...next }, ...section];
      pieces.splice(index + 1, section.length + 1);
      return true;
    }
    next.role = heading.role;
    return false;
  });
}

/** A hard figure at the end of "30 s on, 30 s off at 120%" is the effort's, not the rest's. */
function handBack(pieces: Piece[]) {
  pieces.forEach((rest, index) => {
    const effort = pieces
      .slice(0, index)
      .findLast((piece) => isWork(piece) && isRidden(piece) && !isCountOnly(piece));
    const [own, other] = rest.power?.link === 'slash' ? rest.power.values.toReversed() : [];
    if (rest.role && effort && !effort.power && own && other) {
      [effort.power, rest.power] = [powerOf(other), powerOf(own)];
    }
    if (
      rest.role !== 'rest' ||
      !effort ||
      effort.power ||
      !isHard(rest) ||
      (hasIntensity(effort) && (statedPct(rest) ?? 0) < (statedPct(effort) ?? 0) - 15)
    )
      return;
    absorb(effort, { ...rest, tokens: [] });
    for (const slot of slotsOf(rest)) rest[slot] = undefined;
  });
}

/**
 * Gives each phrase that has no time or count of its own to the piece that it describes. One that
 * describes none stays in its place.
 */
export function attachRemarks(phrases: Piece[]): Piece[] {
  readRecoveryRide(phrases);
  const pieces = applyHeadings(phrases);
  handBack(pieces);
  const ridden = pieces.filter(isRidden);
  const general: Piece[] = [];
  const left = pieces.filter((remark, index) => {
    if (isRidden(remark) || says(remark, 'remainder')) return true;
    const earlier = pieces.slice(0, index).filter(isRidden);
    const later = pieces.slice(index + 1).filter(isRidden);
    if (remark.role) {
      const named = ridden.filter(
        (piece) => piece.role === remark.role && canAbsorb(piece, remark),
      );
      const isRemainder =
        says(remark, 'rest') && remark.level?.level === 'endurance' && !says(remark, 'at');
      if (isRemainder) return true;
      for (const piece of named) absorb(piece, remark);
      return named.length === 0;
    }
    const effort =
      earlier.findLast((piece) => isWork(piece) && !isCountOnly(piece)) ?? earlier.findLast(isWork);
    if (effort && remark.power && isRise(remark)) {
      effort.risePct = valueOf(remark.power) * (says(remark, 'lower', 'drop', 'easier') ? -1 : 1);
      return false;
    }
    const last = earlier.at(-1);
    // "First 45 s at 140%, then 105%" goes back to the effort that the 45 s are part of.
    const host = earlier.at(-2);
    if (last && isFirstOrLast(last, 1) && host?.counts.length && !host.power && remark.power) {
      absorb(host, remark);
      return false;
    }
    const isOwnBlock =
      isLedBy(remark, 'then') ||
      (isLedBy(remark, 'with', 'and', 'plus') &&
        !!(remark.level ?? remark.form) &&
        !!effort &&
        hasIntensity(effort));
    if (isOwnBlock && slotsOf(remark).length > 0) return true;
    const heads =
      (isLedBy(pieces[index + 1], 'colon') || isLedBy(remark, 'line', 'blank', 'stop') || !last) &&
      later.length > 0;
    const isOfRest =
      !!last &&
      !isWork(last) &&
      !isLedBy(remark, 'stop') &&
      (isGentle(remark) ? !last.power : !hasIntensity(remark) && !!effort?.cadence);
    const isOfEnd = isEnd(last) && !effort && !remark.level && !remark.form;
    const target = heads
      ? later.find(isWork)
      : isOfRest || isOfEnd
        ? last
        : (effort ?? later.find(isWork));
    if (!target || !canAbsorb(target, remark)) return true;
    absorb(target, remark);
    if (isWork(target) && (heads || later.length === 0)) general.push(remark);
    return false;
  });
  // "3x10, then 2x5, all at 95%" describes every set that has no figure of its own.
  for (const remark of general) {
    const plain = ridden.filter(
      (piece) => isWork(piece) && !hasIntensity(piece) && piece.counts.length > 0,
    );
    for (const piece of plain) describe(piece, { ...remark, form: undefined });
  }
  return left;
}
