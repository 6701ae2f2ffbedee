import { drawBookend, type End } from '../../outline/bookends';
import { mapSteps, recovery, secondsOf, type Bookend } from '../../outline/outline';
import {
  implied,
  isGentle,
  isHard,
  isRidden,
  says,
  secondsIn,
  statedPct,
  type Piece,
} from '../piece';
import { toParts } from './sets';
import type { Setting } from './setting';
import { rpmOf } from './steps';

const WISHED_SEC = { warmup: { short: 300, long: 1200 }, cooldown: { short: 180, long: 900 } };

const easyUnlessSaid = (piece: Piece): Piece => ({
  ...piece,
  feel: piece.feel ?? (piece.cadence ? undefined : implied('easy')),
  parts: piece.parts?.map(easyUnlessSaid),
});

/** Builds up, rides the efforts that the warm-up holds, and leaves a little time to recover. */
function withEfforts(warmup: Piece, efforts: Piece, setting: Setting) {
  const parts = toParts(efforts, setting);
  const leftSec = Math.max(0, secondsIn(warmup) - secondsOf(parts));
  const afterSec = leftSec >= 300 ? 120 : 0;
  const build = drawBookend(
    'warmup',
    { durationSec: leftSec - afterSec, targetPct: statedPct(warmup) || undefined },
    100,
  );
  return [...build, ...parts, ...(afterSec ? [recovery(afterSec)] : [])];
}

/** What the rider said of one end, which may be all of it, its length, or nothing. */
export function toBookend(end: End, pieces: Piece[], setting: Setting): Bookend {
  const said = pieces.filter((piece) => piece.role === end);
  const ridden = said.filter(isRidden);
  const first = ridden[0] ?? said[0];
  if (!first) return {};
  const isExact = !!(first.parts ?? first.power ?? first.level ?? first.surge) || isHard(first);
  if (ridden.length > 1 || (isRidden(first) && isExact)) {
    const parts = ridden.flatMap((piece) =>
      piece.surge
        ? withEfforts(piece, piece.surge, setting)
        : toParts(easyUnlessSaid(piece), setting),
    );
    return mapSteps(parts, (step) => ({ ...step, kind: end }));
  }
  const wish = (['short', 'long'] as const).find((size) => says(first, size));
  const isFlat = !!first.power || (isGentle(first) && !says(first, 'ramp'));
  return {
    durationSec: first.time ? Math.round(secondsIn(first)) : wish && WISHED_SEC[end][wish],
    targetPct: isFlat ? statedPct(first) : undefined,
    cadenceRpm: rpmOf(first),
  };
}
