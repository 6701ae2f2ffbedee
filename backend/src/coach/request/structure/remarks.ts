import {
  hasIntensity,
  isCounted,
  isCountOnly,
  isEnd,
  isGentle,
  isHard,
  isLedBy,
  isRest,
  isRidden,
  isWork,
  leavesOf,
  says,
  saysFirst,
  saysLast,
  statedPct,
  type Piece,
} from '../piece';
import { isRestOf } from './rests';

const INTENSITY = ['power', 'level', 'feel'] as const;
const DESCRIBING = [...INTENSITY, 'form', 'goal', 'cadence'] as const;

/** Gives a piece whatever a remark says and it does not. A figure outranks a level, and that a feel. */
export function describe(piece: Piece, remark: Piece) {
  const isSurer = remark.power
    ? !piece.power
    : !!remark.level && isHard(piece) && !(piece.power ?? piece.level);
  if (!hasIntensity(piece) || isSurer) for (const slot of INTENSITY) piece[slot] ??= remark[slot];
  piece.form ??= remark.form;
  piece.goal ??= remark.goal;
  const style = piece.cadence?.style;
  if (style && remark.cadence && !remark.cadence.style)
    piece.cadence = { ...remark.cadence, style };
  piece.cadence ??= remark.cadence;
}

export function absorb(piece: Piece, remark: Piece) {
  describe(piece, remark);
  piece.tokens.push(...remark.tokens);
}

/** Whether everything that a remark says is news to the piece, or agrees with it. */
const canAbsorb = (piece: Piece, remark: Piece) =>
  DESCRIBING.filter((slot) => remark[slot]).every((slot) => {
    if (slot === 'cadence')
      return !piece.cadence || !!(piece.cadence.style ?? remark.cadence?.style);
    // In "mostly easy, with four pickups" the pickups are not easy.
    if (slot !== 'goal' && says(piece, 'surge') && isGentle(remark)) return false;
    // "110% (275 W)" says one power twice.
    if (slot === 'power' && piece.power) return Math.abs(statedPct(piece) - statedPct(remark)) < 1;
    if (slot === 'level' && (piece.power ?? piece.level))
      return Math.abs(statedPct(piece) - statedPct(remark)) <= 7;
    if ((slot === 'level' || slot === 'feel') && hasIntensity(piece))
      return isHard(piece) === isHard(remark);
    return slot === 'goal' || !piece[slot];
  });

/** "Then tempo" and "with some sprints" are riding of their own, for the coach to fill in. */
function isOwnBlock(remark: Piece, effort?: Piece) {
  if (isLedBy(remark, 'then', 'precededBy')) return DESCRIBING.some((slot) => remark[slot]);
  const isDrills = !!remark.cadence?.style && says(remark, 'surge', 'reps');
  const isOtherRiding =
    !!(remark.level ?? remark.form) &&
    !!effort &&
    (hasIntensity(effort) || (!!effort.goal && saysLast(remark)));
  return isLedBy(remark, 'with', 'and', 'plus') && (isDrills || isOtherRiding);
}

/** "Rests at 55%" is about every rest, and "hard = 300 W" about everything called hard. */
const isNamedBy = (remark: Piece, piece: Piece) =>
  remark.role
    ? piece.role === remark.role
    : !!remark.power && !!remark.feel && remark.feel.tag === piece.feel?.tag;

const namesShape = (remark: Piece) => says(remark, 'ladder') || remark.form?.style === 'pyramid';

/** The piece that a remark is about, among those ridden before and after it. */
function subjectOf(remark: Piece, earlier: Piece[], later: Piece[], next?: Piece) {
  const [host, last] = [earlier.at(-2), earlier.at(-1)];
  const isBreak = (piece: Piece) => !isWork(piece) || (piece !== earlier[0] && isRestOf(piece));
  const effort =
    earlier.findLast((piece) => !isBreak(piece) && !isCountOnly(piece)) ?? earlier.findLast(isWork);
  // "First 45 s at 140%, then 105%" goes back to the effort that the 45 s are part of.
  if (last && saysFirst(last) && isCounted(host) && !host?.power && remark.power) return host;
  // "Then a VO2 pyramid: 1-2-3-2-1 min" says what the steps after it are.
  const isTitle =
    !!next?.time && !hasIntensity(next) && isWork(next) && isLedBy(next, 'colon', 'comma', 'dash');
  if (isOwnBlock(remark, effort) || (isTitle && namesShape(remark)))
    return isTitle ? next : undefined;
  const isHeading = isLedBy(next, 'colon') || isLedBy(remark, 'line', 'blank', 'stop');
  if (!last || (isHeading && later.some(isWork))) return later.find(isWork);
  const suitsRest = isGentle(remark)
    ? !last.power || canAbsorb(last, remark)
    : !hasIntensity(remark) && !!effort?.cadence;
  const isOfRest = isBreak(last) && !isLedBy(remark, 'stop') && suitsRest;
  const isOfEnd = isEnd(last) && !isHard(remark) && !(effort ?? remark.level ?? remark.form);
  return isOfRest || isOfEnd ? last : (effort ?? later.find(isWork));
}

/**
 * Gives each phrase that has no time or count of its own to the piece that it describes. One that
 * describes none stays in its place.
 */
export function attachRemarks(pieces: Piece[]): Piece[] {
  const ridden = pieces.filter(isRidden);
  const general: Piece[] = [];
  const left = pieces.filter((remark, index) => {
    if (isRidden(remark) || (says(remark, 'remainder') && !(remark.power && isHard(remark))))
      return true;
    const earlier = pieces.slice(0, index).filter(isRidden);
    const later = ridden.slice(earlier.length);
    const subject = subjectOf(remark, earlier, later, pieces[index + 1]);
    const named = ridden.flatMap(leavesOf).filter((piece) => isNamedBy(remark, piece));
    const subjects = (named.length > 0 || remark.role ? named : subject ? [subject] : []).filter(
      (piece) => canAbsorb(piece, remark),
    );
    for (const piece of subjects) absorb(piece, remark);
    // The steps under a title stand where it stood.
    const isTitle = subjects[0] === later[0] && isLedBy(remark, 'then', 'plus', 'line');
    if (isTitle && subject?.time && isWork(subject)) subject.lead = remark.lead;
    const isOutside = !later.some(isWork) || earlier.length === 0;
    if (named.length === 0 && isOutside && subjects.some(isWork)) general.push(remark);
    // What is said of rests also holds of those that are still inside "30/30", or not yet chosen.
    return subjects.length === 0 || isRest(remark);
  });
  // "3x10, then 2x5, all at 95%" describes every effort that has no figure of its own.
  for (const remark of general) {
    const reaches = (piece: Piece) =>
      isCounted(piece) ||
      (!!piece.time &&
        (!!piece.cadence || piece.role === 'on' || says(remark, 'each', 'everything')));
    for (const piece of ridden.filter(
      (other) =>
        isWork(other) &&
        reaches(other) &&
        !(says(remark, 'everything') ? (other.power ?? isGentle(other)) : hasIntensity(other)),
    ))
      describe(piece, { ...remark, form: undefined });
  }
  return left;
}
