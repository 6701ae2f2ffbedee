import {
  CLAUSE_ENDS,
  has,
  is,
  valueOf,
  type Near,
  type Tag,
  type Token,
} from '../../language/token';
import {
  emptyPiece,
  hasIntensity,
  isAboutToday,
  isCounted,
  isCountOnly,
  isGentle,
  isHard,
  isRest,
  isWork,
  says,
  statedPct,
  type Piece,
  type Role,
  type Slots,
} from '../piece';

type Slot = keyof Slots;

// prettier-ignore
const ROLES: Partial<Record<Tag, Role>> = {
  warmup: 'warmup', cooldown: 'cooldown', rest: 'rest', rests: 'rest', recovery: 'rest',
  overs: 'over', unders: 'under',
};
// prettier-ignore
const ROLES_BESIDE_A_FIGURE: Partial<Record<Tag, Role>> = {
  on: 'on', off: 'rest', over: 'over', under: 'under', above: 'over', below: 'under',
};
// prettier-ignore
const SLOTS: Partial<Record<Tag, Slot>> = {
  percent: 'power', watts: 'power', level: 'level', ftp: 'level', easy: 'feel', moderate: 'feel',
  hard: 'feel', allOut: 'feel', rpm: 'cadence', form: 'form', goal: 'goal', ratio: 'ratio',
  pick: 'pick', odd: 'pick', even: 'pick',
};
/** A number before one of these is the length of a new step. */
// prettier-ignore
const AFTER_A_LENGTH: Tag[] = [
  'on', 'off', 'rest', 'rests', 'recovery', 'easy', 'between', 'warmup', 'cooldown', 'at', 'total',
];

/** "On" and "over" name a step only beside its figure: "2 min over", "on = 150%". */
export function roleOf(token: Token, near: Near, piece: Piece) {
  const isSwitch = is(token, 'on', 'off');
  const endsThere = !near(1) || is(near(1), ...CLAUSE_ENDS, 'and', 'slash');
  const followsPower =
    isSwitch && (!!piece.time || endsThere) && is(near(-1), 'percent', 'watts', 'hard', 'easy');
  // "Off for 3", "off 4".
  const leadsFigure = isSwitch && piece.tokens.length === 0 && is(near(1), 'for', 'number', 'time');
  const followsFigure =
    (is(near(-1), 'time', 'number') || followsPower) && !is(near(1), 'bike', 'unknown', 'goal');
  const isBesideFigure = followsFigure || leadsFigure || is(near(1), 'colon', 'at');
  return ROLES[token.tag] ?? (isBesideFigure ? ROLES_BESIDE_A_FIGURE[token.tag] : undefined);
}

function isBarePower(number: Token, near: Near, piece: Piece, pending: Token[]) {
  const wantsPower = !!piece.time && !piece.power && !has(pending, 'for', 'in');
  // The rest of "4x4 115 r4" has a length of its own.
  const isLength =
    is(near(1), ...AFTER_A_LENGTH) &&
    !(valueOf(number) > 60 && is(near(1), 'rest') && is(near(2), 'number', 'time'));
  const followsTime = wantsPower && number.link !== 'slash' && !isLength && valueOf(number) >= 40;
  const isLabelled =
    is(near(is(near(-1), 'colon') ? -2 : -1), 'power') ||
    (is(near(-1), 'colon') && is(near(-2), 'on', 'off', 'overs', 'unders'));
  const precedesTime = is(near(1), 'for') && is(near(2), 'time', 'number');
  return (
    valueOf(number) >= 30 &&
    (followsTime || precedesTime || isLabelled || has(pending, 'at', 'from', 'to', 'ramp'))
  );
}

/** `pending` holds the leading words, such as "at" and "every", that wait for this token. */
export function slotOf(token: Token, near: Near, piece: Piece, pending: Token[]): Slot | undefined {
  if (!is(token, 'time', 'number')) return SLOTS[token.tag];
  if (has(pending, 'every')) return 'every';
  if (is(token, 'time')) return 'time';
  if (isBarePower(token, near, piece, pending)) return 'power';
  // A lone "half" is half of something, and no half minute.
  if (valueOf(token) < 1 && is(near(1), 'of', 'reps', 'above', 'time', 'percent')) return undefined;
  return is(near(1), 'unknown', 'sport') || is(near(-1), 'unknown', 'at') ? undefined : 'time';
}

/** A rider who is "dropped on long climbs" needs the climbs, and not the racing. */
const outranks = (goal: Token, other?: Token) =>
  isAboutToday(goal) || (goal.style === 'climb' && other?.style === 'race');

export function fill(piece: Piece, slot: Slot, token: Token) {
  if (is(token, 'number') && slot !== 'power') {
    const values = token.values.map((minutes) => minutes * 60);
    piece[slot] = { ...token, tag: 'time', values, doubt: 'bare' };
  } else if (slot === 'cadence') {
    // "Big gear at 60 rpm" has the figure of one word and the style of the other.
    const exact = token.style ? (piece.cadence ?? token) : token;
    piece.cadence = { ...exact, style: token.style ?? piece.cadence?.style };
  } else if (slot === 'level' || (slot === 'goal' && !outranks(token, piece.goal)))
    piece[slot] ??= token;
  else piece[slot] = token;
}

/** "VO2 sprints" are one thing, and "tempo sprints" or "tempo threshold" two. */
const isOtherLevel = (token: Token, piece: Piece) =>
  token.level === 'sprint' ? statedPct(piece) <= 105 : piece.level?.level !== token.level;

/** Whether this token says again what the phrase has said, and so begins the next. */
export function startsWithSlot(slot: Slot, token: Token, piece: Piece, pending: Token[]) {
  const said = emptyPiece({ [slot]: token });
  if (slot === 'pick') return isCounted(piece) || !has(pending, 'for');
  if (slot === 'goal') return false;
  // The "zone 2" of "20 min at 90% during a zone 2 ride" is the ride's.
  if (has(pending, 'in') && isGentle(said) && (isHard(piece) || isCounted(piece))) return true;
  const isOfRide =
    has(pending, 'in') && (!!(piece.every ?? piece.pick) || isCountOnly(piece) || isRest(piece));
  if (slot === 'time') return isOfRide || !!(piece.time ?? piece.parts ?? piece.ratio);
  if (slot === 'ratio') return !!piece.time || isCounted(piece);
  if (slot === 'cadence') return !!piece.cadence && !piece.cadence.style && !token.style;
  if (slot === 'feel' && piece.feel) return isHard(said) !== isHard(piece);
  if (slot === 'feel' && isGentle(said)) return isHard(piece) && !!piece.time;
  if (slot === 'level' && piece.level) return isOtherLevel(token, piece);
  const namesEffort = slot === 'form' || (slot !== 'power' && isHard(said));
  return !!piece[slot] || (namesEffort && !!piece.time && !isWork(piece));
}

export function startsWithRole(role: Role, near: Near, piece: Piece) {
  if (piece.role) return piece.role !== role;
  if (isWork(emptyPiece({ role }))) return false;
  const isRamp = (piece.power?.values.length ?? 0) > 1 && role !== 'rest';
  if (isCounted(piece) || piece.parts || piece.form || (isHard(piece) && !isRamp)) return true;
  // In "20 min z2 cool down 5 min" the cool-down has a time of its own.
  const at = is(near(1), 'for') ? 2 : 1;
  const endsThere =
    !near(at + 1) || is(near(at + 1), ...CLAUSE_ENDS, 'between') || says(piece, 'each');
  // A request does not open with its rest, so the 4:00 of "work 4:00 rest 1:00" is the effort.
  if (
    role === 'rest' &&
    piece.time &&
    !near(-2) &&
    is(near(1), 'time', 'number') &&
    !is(near(2), 'reps', 'on')
  )
    return true;
  const isComplete =
    !!piece.time && (role !== 'rest' || hasIntensity(piece) || says(piece, 'each'));
  return isComplete && is(near(at), 'time', 'number') && endsThere;
}
