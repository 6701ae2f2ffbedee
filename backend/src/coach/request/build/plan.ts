import { Notes } from '../../answer';
import type { Reading } from '../../language/reading';
import { middleOf } from '../../language/token';
import { sayDuration } from '../../messages';
import { ENDURANCE_TOP_PCT, RECOVERY_TOP_PCT, RESTFUL_PCT } from '../../outline/anatomy';
import type { End } from '../../outline/bookends';
import {
  isSet,
  recovery,
  secondsOf,
  stepsIn,
  type Bookend,
  type Filler,
  type Outline,
  type Part,
} from '../../outline/outline';
import { LEVELS } from '../../sessions/levels';
import type { Style } from '../../sessions/mainSets';
import { fillerFor, usualRoomSec } from '../../sessions/session';
import {
  emptyPiece,
  firstLeaf,
  isCounted,
  isGentle,
  isHard,
  isLedBy,
  isOverUnder,
  isRest,
  isRidden,
  roundsOf,
  says,
  saysFirst,
  saysLast,
  timeOf,
  type Piece,
} from '../piece';
import type { Layout } from '../structure/layout';
import { chooseStyle, toSession } from './choose';
import { toBookend } from './ends';
import { SET_REST_SEC, toOpenSet, toParts } from './sets';
import type { Setting, Wishes } from './setting';
import { isRamp, rpmOf, toRest, toStep } from './steps';

const REST_SCALES = [1, 0.75, 0.5];

const isChosen = (piece: Piece) => !isRidden(piece) || !!piece.isOpen;
const isSetLike = (piece: Piece) => isCounted(piece) || isChosen(piece) || !!piece.isLadder;
const startsHard = (parts: Part[]) => (stepsIn(parts)[0]?.targetPct ?? 0) > ENDURANCE_TOP_PCT;

function endsHard(parts: Part[]): boolean {
  const last = parts.at(-1);
  return !!last && (isSet(last) ? endsHard(last.parts) : last.targetPct > ENDURANCE_TOP_PCT);
}

const asBreak = (part: Part): Part =>
  isSet(part) || part.endPct || part.targetPct > RECOVERY_TOP_PCT
    ? part
    : { ...part, kind: 'recovery' };

/** The main part. What the rider spelled out is laid down first, and the coach's own blocks share what is left. */
export function toMain(blocks: Piece[], setting: Setting, roomSec: number) {
  let effortSec = 0;
  const given = blocks.map((piece) => {
    if (isChosen(piece)) return [];
    const parts = isRest(piece) ? [toRest(piece, effortSec, setting)] : toParts(piece, setting);
    effortSec = secondsOf(parts);
    return blocks.length > 1 ? parts.map(asBreak) : parts;
  });
  const spareSec = roomSec - secondsOf(given.flat()) - SET_REST_SEC * (blocks.length - 1);
  const shareSec = spareSec / blocks.filter(isChosen).length;
  const { rest } = setting.defaults;
  const gap = rest?.time ? toRest(rest, 0, setting) : recovery(SET_REST_SEC * setting.restScale);

  const main: Part[] = [];
  const styles: Style[] = [];
  blocks.forEach((piece, index) => {
    const style = isRidden(piece) ? undefined : chooseStyle(piece, setting, shareSec);
    const open = piece.isOpen ? toOpenSet(piece, setting, shareSec) : undefined;
    const parts = style ? toSession(style, piece, setting, shareSec) : (open ?? given[index] ?? []);
    const isNewSet = blocks.slice(Math.max(0, index - 1), index + 1).some(isSetLike);
    const isJoined = isLedBy(piece, 'into') || setting.unwanted.has('rests');
    if (isNewSet && endsHard(main) && startsHard(parts) && !isJoined) {
      main.push(gap);
      if (!rest?.time) setting.notes.add('note.choseGap', { time: sayDuration(gap.durationSec) });
    }
    main.push(...parts);
    if (style) styles.push(style);
  });
  return { main, styles };
}

function placeOf(blocks: Piece[]): Filler['place'] {
  if (blocks.some((piece) => says(piece, 'middle'))) return 'around';
  if (blocks.some(saysLast)) return 'before';
  return blocks.some(saysFirst) ? 'after' : undefined;
}

function toFiller({ steady, blocks, length }: Layout, styles: Style[], setting: Setting): Filler {
  const place = placeOf(blocks);
  if (steady) {
    const { targetPct: statedPct, cadenceRpm } = toStep({ ...steady, time: timeOf(3600) }, setting);
    // Hours of "easy" are low zone 2, where minutes of it are a recovery.
    const isLongAndEasy = !(steady.power ?? steady.level) && (length?.seconds ?? 0) > 3600;
    const targetPct = isLongAndEasy ? Math.max(statedPct, RESTFUL_PCT) : statedPct;
    const isLast = says(steady, 'remainder') || isLedBy(steady, 'then');
    const isFirst = isLedBy(blocks[0], 'then');
    return {
      targetPct,
      cadenceRpm,
      place: place ?? (isLast ? 'after' : isFirst ? 'before' : 'around'),
    };
  }
  const [piece] = blocks;
  const usualPct = styles.map(fillerFor).find(Boolean);
  if (!usualPct || !piece) return { place };
  const feltPct = piece.feel && styles[0] === 'steady' ? RESTFUL_PCT : usualPct;
  return {
    targetPct: piece.power && isGentle(piece) ? middleOf(piece.power) : feltPct,
    cadenceRpm: rpmOf(piece),
  };
}

const givenSec = (bookend: Bookend) =>
  Array.isArray(bookend) ? secondsOf(bookend) : bookend.durationSec;

/** "4x5 from 90 to 105%" could as well step up from one effort to the next. */
function ownUpToRamps(blocks: Piece[], reading: Reading) {
  for (const effort of blocks
    .filter((set) => isCounted(set) && !set.risePct && roundsOf(set) > 1)
    .map(firstLeaf))
    if (effort.power && isRamp(effort) && !isOverUnder(effort))
      reading.notes.add('note.readAsRamp', { words: reading.quote([effort.power]) });
}

/** The coach's own sessions have few efforts shorter than the usual, so a lower limit is their length. */
function withinLongest(piece: Piece, { bounds: { longestEffortSec = Infinity } }: Wishes): Piece {
  const named = piece.level?.level ?? (piece.feel && !piece.power ? 'vo2max' : undefined);
  const level = isRidden(piece) || piece.form ? undefined : named;
  if (!level || !isHard(piece) || longestEffortSec >= LEVELS[level].effortSec.usual / 2)
    return piece;
  return emptyPiece({
    parts: [{ ...piece, time: timeOf(longestEffortSec) }],
    isOpen: true,
    tokens: piece.tokens,
  });
}

/** Decides the outline of a request that has been laid out. */
export function plan(layout: Layout, wishes: Wishes, reading: Reading) {
  const { length, ends, defaults } = layout;
  const blocks = layout.blocks.map((piece) => withinLongest(piece, wishes));
  const { notes } = reading;
  const setting: Setting = { ...wishes, defaults, restScale: 1, notes };
  const bookend = (end: End): Bookend => {
    const isLeftOut =
      wishes.unwanted.has(end) || (!length && !ends.some(({ role }) => role === end));
    return isLeftOut ? [] : toBookend(end, ends, setting);
  };
  const [warmup, cooldown] = [bookend('warmup'), bookend('cooldown')];
  const seconds = length?.seconds ?? Infinity;
  const mainSec = usualRoomSec(seconds, { warmup: givenSec(warmup), cooldown: givenSec(cooldown) });

  // In "endurance with some tempo" the endurance keeps half of the time.
  const sharesRide = !!layout.steady && !says(layout.steady, 'remainder') && blocks.every(isChosen);
  const roomSec = sharesRide ? mainSec / 2 : mainSec;

  // The coach's own rests give way before the ride runs over.
  const mostSec = roomSec + (seconds - roomSec) / 3;
  const unheard = new Notes();
  const fits = (restScale: number) =>
    secondsOf(toMain(blocks, { ...setting, restScale, notes: unheard }, roomSec).main) <= mostSec;
  const restScale = (length && REST_SCALES.find(fits)) ?? (length?.isFirm ? 0.5 : 1);
  const { main, styles } = toMain(blocks, { ...setting, restScale }, roomSec);
  const filler = toFiller(layout, styles, setting);

  ownUpToRamps(blocks, reading);
  const isPadded = length?.isFirm === false && !filler.targetPct && !blocks.some(isChosen);
  if (isPadded && secondsOf(main) + 360 <= roomSec)
    notes.add('note.padded', { time: sayDuration(seconds) });
  const outline: Outline = { warmup, main, cooldown, length, filler, bounds: wishes.bounds };
  return { outline, style: blocks.length === 1 ? styles[0] : undefined };
}
