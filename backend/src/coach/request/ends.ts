import { middleOf } from '../language/token';
import { ENDURANCE_TOP_PCT } from '../outline/anatomy';
import type { End } from '../outline/bookends';
import { mapSteps, type Bookend } from '../outline/outline';
import {
  hasIntensity,
  isEnd,
  isGentle,
  isHard,
  isRidden,
  isWork,
  says,
  secondsIn,
  statedPct,
  type Piece,
} from './piece';
import { toParts } from './sets';
import type { Setting } from './steps';

const WISHED_SEC = { warmup: { short: 300, long: 1200 }, cooldown: { short: 180, long: 900 } };
const LONGEST_UNNAMED_SEC = 20 * 60;

const isLone = (piece?: Piece): piece is Piece => !!piece?.time && !piece.parts && !piece.surge;

/** An easy first or last step is the warm-up or cool-down, though the rider did not call it that. */
export function nameEnds(pieces: Piece[]) {
  const ridden = pieces.filter((piece) => isRidden(piece) && !says(piece, 'between', 'rests'));
  const isTaken = (end: End) => pieces.some((piece) => piece.role === end);
  const hasHarder = (piece: Piece) =>
    ridden.some(
      (other) =>
        other !== piece &&
        isWork(other) &&
        (statedPct(other) ?? Infinity) >
          (piece.power ? Math.min(...piece.power.values) : (statedPct(piece) ?? 0)),
    );
  const name = (end: End, piece: Piece | undefined, topPct: number) => {
    if (
      !isLone(piece) ||
      isEnd(piece) ||
      isTaken(end) ||
      !hasHarder(piece) ||
      secondsIn(piece) > LONGEST_UNNAMED_SEC
    )
      return;
    const outer =
      (end === 'warmup' ? piece.power?.values[0] : piece.power?.values.at(-1)) ?? statedPct(piece);
    const isRamp = (piece.power?.values.length ?? 0) > 1 && (outer ?? 0) <= 60;
    const isEasy = hasIntensity(piece)
      ? (statedPct(piece) ?? 0) <= topPct
      : piece.role === 'rest' || says(piece, 'spin', 'ramp');
    if (isRamp || isEasy) piece.role = end;
  };
  name('warmup', ridden[0], ENDURANCE_TOP_PCT);
  const last = ridden.at(-1);
  if (last?.role !== 'rest' || (isTaken('warmup') && secondsIn(last) >= 300))
    name('cooldown', last, 60);
}

/** What the rider said of one end, which may be all of it, its length, or nothing. */
export function toBookend(end: End, pieces: Piece[], setting: Setting): Bookend {
  const said = pieces.filter((piece) => piece.role === end);
  const ridden = said.filter(isRidden);
  const [first] = ridden.length > 0 ? ridden : said;
  if (!first) return {};
  const isExact = (piece: Piece) => !!(piece.parts ?? piece.power ?? piece.level) || isHard(piece);
  if (ridden.length > 1 || (isRidden(first) && isExact(first))) {
    const parts = ridden.flatMap((piece) => toParts(easyUnlessSaid(piece), setting));
    return mapSteps(parts, (step) => ({ ...step, kind: end }));
  }
  const wish = (['short', 'long'] as const).find((size) => says(first, size));
  return {
    durationSec: first.time ? Math.round(secondsIn(first)) : wish && WISHED_SEC[end][wish],
    targetPct: first.power
      ? middleOf(first.power)
      : isGentle(first) && !says(first, 'ramp')
        ? statedPct(first)
        : undefined,
    cadenceRpm: first.cadence && Math.round(middleOf(first.cadence)),
  };
}

const easyUnlessSaid = (piece: Piece): Piece => ({
  ...piece,
  feel: piece.feel ?? (piece.cadence ? undefined : { tag: 'easy', values: [], from: 0, to: 0 }),
  parts: piece.parts?.map(easyUnlessSaid),
});
