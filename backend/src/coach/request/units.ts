import type { Reading } from '../language/reading';
import { valueOf, type Token } from '../language/token';
import { sayDuration } from '../messages';
import { isEnd, isLedBy, isPair, isWork, says, secondsIn, statedPct, type Piece } from './piece';

const scaled = (time: Token, factor: number): Token => ({
  ...time,
  values: time.values.map((value) => value * factor),
  doubt: undefined,
});

/** A number with no unit is minutes, unless nobody would ride that: "30/30", "10x30 sprints". */
function isSeconds(piece: Piece, before?: Piece, after?: Piece) {
  const numbers = piece.time?.values.map((seconds) => seconds / 60) ?? [];
  const least = Math.min(...numbers);
  const count = piece.counts.at(-1) ?? 1;
  const pct = statedPct(piece) ?? 0;
  if (least < 10 || isEnd(piece)) return false;
  if (piece.role === 'rest') return least >= 20 || (!!before?.time && secondsIn(before) <= 90);
  if (isPair(piece))
    return !(piece.counts.length === 1 && count <= 3 && least === 10 && pct <= 105);
  if (numbers.length > 2) return least >= 15 && count < numbers.length && (pct === 0 || pct > 105);
  if (piece.role === 'on' && after?.time) {
    return after.time.doubt === 'bare' ? secondsIn(after) >= 600 : secondsIn(after) < 60;
  }
  if (piece.counts.length === 0 && !says(piece, 'surge'))
    return piece.level?.level === 'sprint' && least <= 30;
  return (
    pct > 120 ||
    (least >= 15 && (pct > 105 || (count * least > 150 && !(pct > 0 && pct < 95)))) ||
    says(piece, 'surge')
  );
}

/** Settles the times that can be read two ways. */
export function settleUnits(pieces: Piece[], reading: Reading) {
  const timed = pieces.filter((piece) => piece.time);
  timed.forEach((piece, index) => {
    const [before, after] = [timed[index - 1], timed[index + 1]];
    const { time, counts } = piece;
    if (!time) return;
    const reread = (factor: number) => {
      piece.time = scaled(time, factor);
      reading.notes.add('note.readAs', {
        words: reading.quote([time]),
        time: sayDuration(secondsIn(piece)),
      });
    };
    // The 13 of "3x13 30/15" is settled when the set is gathered.
    const holdsPattern = counts.length > 0 && !!after && (isPair(after) || after.role === 'on');
    if (time.doubt === 'bare' && !holdsPattern && isSeconds(piece, before, after)) {
      piece.time = scaled(time, 1 / 60);
    } else if (time.doubt === 'plural' && counts.length === 1 && (counts[0] ?? 0) <= 5) {
      // "2x20s at threshold" are twenties, not seconds.
      const pct = statedPct(piece) ?? (valueOf(time) < 10 ? 100 : Infinity);
      if (valueOf(time) <= 20 && pct <= (valueOf(time) < 10 ? 120 : 105) && !piece.cadence)
        reread(60);
    } else if (
      time.doubt === 'clock' &&
      counts.length === 0 &&
      !time.link &&
      valueOf(time) <= 300
    ) {
      const isWhole =
        timed.length === 1 ||
        says(piece, 'total', 'bike', 'workout') ||
        (index === 0 && isLedBy(after, 'with') && !says(piece, 'reps'));
      if (
        isWhole &&
        !says(piece, 'reps') &&
        (isWork(piece) || timed.length === 1) &&
        valueOf(time) >= 20
      )
        reread(60);
    }
  });
  for (const { parts } of pieces) if (parts) settleUnits(parts, reading);
}
