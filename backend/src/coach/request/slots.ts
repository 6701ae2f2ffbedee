import { has, is, valueOf, type Near, type Tag, type Token } from '../language/token';
import {
  emptyPiece,
  isEnd,
  isGentle,
  isHard,
  statedPct,
  type Piece,
  type Role,
  type Slots,
} from './piece';

const ROLES: Partial<Record<Tag, Role>> = {
  warmup: 'warmup',
  cooldown: 'cooldown',
  rest: 'rest',
  rests: 'rest',
  recovery: 'rest',
  overs: 'over',
  unders: 'under',
};
const PAIRED_ROLES: Partial<Record<Tag, Role>> = {
  on: 'on',
  off: 'rest',
  over: 'over',
  under: 'under',
  above: 'over',
  below: 'under',
};

/** "On" and "over" name a step only beside its figure: "2 min over", "on = 150%". */
export function roleOf(token: Token, near: Near, piece: Piece) {
  const followsFigure =
    is(near(-1), 'time', 'number') ||
    (!!piece.time && is(near(-1), 'percent', 'watts', 'hard', 'easy') && is(token, 'on', 'off'));
  const isNamed =
    (followsFigure && !is(near(1), 'bike', 'unknown', 'goal')) || is(near(1), 'colon', 'at');
  return ROLES[token.tag] ?? (isNamed ? PAIRED_ROLES[token.tag] : undefined);
}

export function slotOf(
  token: Token,
  near: Near,
  piece: Piece,
  pending: Token[],
): keyof Slots | undefined {
  if (is(token, 'number')) {
    const isPeriod = has(pending, 'every');
    const startsStep = is(
      near(1),
      'on',
      'off',
      'rest',
      'rests',
      'recovery',
      'easy',
      'between',
      'warmup',
      'cooldown',
      'at',
    );
    const followsTime =
      !!piece.time && token.link !== 'slash' && !piece.power && !startsStep && !has(pending, 'for');
    const isPower =
      has(pending, 'at', 'from', 'to', 'ramp') ||
      followsTime ||
      (is(near(-1), 'colon') && is(near(-2), 'on', 'off', 'overs', 'unders'));
    if (isPower && valueOf(token) >= 30 && !isPeriod) return 'power';
    if (is(near(1), 'unknown', 'sport') || is(near(-1), 'unknown', 'at')) return undefined;
    return isPeriod ? 'every' : 'time';
  }
  if (is(token, 'time')) return has(pending, 'every') ? 'every' : 'time';
  if (is(token, 'percent', 'watts')) return 'power';
  if (is(token, 'level', 'ftp')) return 'level';
  if (is(token, 'easy', 'moderate', 'hard', 'allOut')) return 'feel';
  if (is(token, 'rpm')) return 'cadence';
  return (['form', 'goal', 'ratio'] as const).find((slot) => is(token, slot));
}

export function startsWithSlot(slot: keyof Slots, token: Token, piece: Piece) {
  const said = emptyPiece({ [slot]: token });
  if (slot === 'time') return !!piece.time || !!piece.parts || !!piece.ratio;
  if (slot === 'ratio') return !!piece.time || piece.counts.length > 0;
  if (slot === 'goal') return false;
  if (slot === 'cadence') return !!piece.cadence && !piece.cadence.style && !token.style;
  if (slot === 'feel' && piece.feel) return isHard(said) !== isHard(piece);
  if (slot === 'feel' && isGentle(said)) return isHard(piece) && !!piece.time;
  if (slot === 'level' && piece.level)
    return (
      (piece.level.level !== token.level && token.level !== 'sprint') ||
      (token.level === 'sprint' && (statedPct(piece) ?? 0) <= 105)
    );
  const isEasyStep = !!piece.time && (isEnd(piece) || piece.role === 'rest');
  return !!piece[slot] || (isEasyStep && (slot === 'form' || (slot !== 'power' && isHard(said))));
}

export function startsWithRole(role: Role, near: Near, piece: Piece) {
  if (piece.role) return piece.role !== role;
  if (role !== 'rest' && role !== 'warmup' && role !== 'cooldown') return false;
  const isRamp = (piece.power?.values.length ?? 0) > 1 && role !== 'rest';
  if (piece.counts.length > 0 || piece.parts || piece.form || (isHard(piece) && !isRamp))
    return true;
  // In "20 min z2 cool down 5 min" the cool-down has a time of its own.
  const at = is(near(1), 'for') ? 2 : 1;
  const after = near(at + 1);
  const isWhole = !!piece.time && (role !== 'rest' || statedPct(piece) !== undefined);
  return (
    isWhole &&
    is(near(at), 'time', 'number') &&
    (!after || is(after, 'comma', 'stop', 'line', 'blank', 'between'))
  );
}
