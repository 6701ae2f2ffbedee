import { SHORTEST_RIDE_SEC } from '../../language/bounds';
import {
  hasIntensity,
  isCounted,
  isEnd,
  isGentle,
  isHard,
  isLedBy,
  isLone,
  isOverUnder,
  isPair,
  isRest,
  isRidden,
  isWork,
  lengthOf,
  says,
  secondsIn,
  type Piece,
} from '../piece';
import { isSpacer } from './rests';

const MIN = 60;
/** A pattern such as 30/30s is ridden for at most this long without a break. */
const LONGEST_BLOCK_SEC = 25 * MIN;

/** A phrase with a time, among the others that have something to ride. */
interface Candidate {
  piece: Piece;
  seconds: number;
  before?: Piece;
  next?: Piece;
  others: Piece[];
  /** Some phrase follows a "then", so the request has several parts. */
  hasParts: boolean;
}

const isPattern = (piece?: Piece) =>
  !!piece &&
  (isPair(piece) || !!piece.parts || says(piece, 'on', 'off', 'over', 'under', 'alternate'));

function isOneStep({ piece, seconds, next }: Candidate) {
  const isPlain =
    isLone(piece) &&
    !piece.role &&
    !piece.pick &&
    !isPair(piece) &&
    (piece.time?.values.length ?? 0) <= 2;
  const isEffort = says(piece, 'rep', 'reps')
    ? seconds < 20 * MIN
    : piece.form?.style === 'ftpTest' && seconds <= 20 * MIN;
  const isRestedAfter = !!next && isRest(next) && !isSpacer(next) && !says(piece, 'total');
  const isHeld = isHard(piece) && says(piece, 'at') && isRestedAfter;
  return !isPlain || isEffort || isHeld || says(piece, 'ordinal', 'main');
}

const isCalledTotal = ({ piece, seconds, next }: Candidate) =>
  says(piece, 'total') && !says(piece, 'each') && seconds >= 5 * MIN && !isLedBy(next, 'then');

function hasRoomForOthers({ piece, seconds, others, hasParts }: Candidate) {
  const fits = (other: Piece) =>
    secondsIn(other) * (other.counts[0] ?? 1) < seconds ||
    (isCounted(other) && !hasIntensity(piece));
  return seconds >= SHORTEST_RIDE_SEC && (others.length > 0 || hasParts) && others.every(fits);
}

/** "20 min of 30/30s", "1 min on, 1 min off for 20 min". */
function isPatternBlock({ piece, seconds, before, next, others }: Candidate) {
  const alternates = (!!before || !!piece.form) && others.some((other) => says(other, 'alternate'));
  if (alternates && says(piece, 'for') && seconds <= 2 * LONGEST_BLOCK_SEC) return true;
  const spansNext = isPattern(next) || says(next, 'of') || (isLedBy(next, 'colon') && !isEnd(next));
  const followsSteps =
    isPattern(before) || (!!before && !isCounted(before) && !hasIntensity(piece));
  const spansBefore = says(piece, 'for') && followsSteps;
  const longestSec = isOverUnder(piece) ? 30 * MIN : LONGEST_BLOCK_SEC;
  return (spansNext || spansBefore) && !isCounted(next) && seconds <= longestSec;
}

const isBetweenEnds = ({ before, next }: Candidate) =>
  before?.role === 'warmup' && next?.role === 'cooldown';

function isOnlyATime({ piece, next }: Candidate) {
  const isStep = isLedBy(next, 'then') && says(piece, 'goal', 'ramp', 'reps');
  const saysMore = hasIntensity(piece) || !!(piece.form ?? piece.cadence ?? next?.every);
  return !saysMore && !isStep && !isLedBy(piece, 'then');
}

function isInSequence({ piece, next }: Candidate) {
  const isLineOfList =
    isLedBy(next, 'line') && hasIntensity(piece) && !says(piece, 'workout', 'bike');
  return (
    isLineOfList ||
    isLedBy(piece, 'then', 'plus', 'bullet', 'precededBy') ||
    isLedBy(next, 'then', 'plus', 'precededBy')
  );
}

/** The time in the heading of a pasted workout. */
const isHeading = ({ piece, before, next }: Candidate) =>
  !before && !piece.power && next?.role === 'warmup' && isLedBy(next, 'line', 'blank');

/** The "ride" of "ride 20 min at 250 W" is a verb, where the other steps leave it no room. */
function isCalledRide({ piece, seconds, before, others }: Candidate) {
  const isOneOfSteps = hasIntensity(piece) && lengthOf(...others) >= seconds;
  const isNamed = says(piece, 'in', 'bike', 'workout') && !isOneOfSteps && !says(piece, 'middle');
  return isNamed || (!!before?.every && says(piece, 'for', 'of'));
}

/** "2 h Z2 with 3x15", where "20 min at 90% with a surge every 2 min" is one effort. */
function holdsTheOthers({ piece, seconds, before, next, others }: Candidate) {
  const isHeld =
    !!(piece.power ?? next?.every) ||
    says(piece, 'at', 'for', 'unbroken') ||
    (!!piece.form && seconds <= LONGEST_BLOCK_SEC);
  if (before || (isHard(piece) && isHeld && seconds < 45 * MIN)) return false;
  if (isLedBy(next, 'with', 'colon') || next?.every) return true;
  if (others.some((other) => says(other, 'middle', 'spread', 'ordinal', 'end'))) return true;
  const isPart = (other: Piece) =>
    !isWork(other) || isCounted(other) || isPattern(other) || says(other, 'reps');
  const roles = others.map((other) => other.role);
  const isWarmup = isGentle(piece) && roles.includes('cooldown') && !roles.includes('warmup');
  return others.every(isPart) && !isWarmup && seconds >= (isGentle(piece) ? 45 : 30) * MIN;
}

/** The phrase that is about the whole ride: "75 min in all", or the first of "2 h Z2 with 3x15". */
export function findRide(phrases: Piece[]): Piece | undefined {
  const timed = phrases.filter(isRidden);
  const all = timed
    .map((piece, index) => ({
      piece,
      seconds: secondsIn(piece),
      before: timed[index - 1],
      next: timed[index + 1],
      others: timed.filter((other) => other !== piece),
      hasParts: phrases.some((other) => isLedBy(other, 'then')),
    }))
    .filter((candidate) => !isOneStep(candidate));
  const roomy = all.filter(
    (candidate) =>
      hasRoomForOthers(candidate) && !isPatternBlock(candidate) && !isBetweenEnds(candidate),
  );
  const apart = roomy.filter((candidate) => !isInSequence(candidate));
  // From the surest sign to the weakest.
  const found =
    all.find(isCalledTotal) ??
    roomy.find(isOnlyATime) ??
    roomy.find(isHeading) ??
    apart.find(isCalledRide) ??
    apart.find(holdsTheOthers);
  return found?.piece;
}
