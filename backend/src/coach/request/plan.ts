import { isWithin } from '@smart-trainer/core/range';
import { Notes } from '../answer';
import type { Reading } from '../language/reading';
import { middleOf } from '../language/token';
import { sayDuration } from '../messages';
import { ENDURANCE_TOP_PCT, RECOVERY_TOP_PCT } from '../outline/anatomy';
import {
  isSet,
  recovery,
  secondsOf,
  stepsIn,
  type Bookend,
  type Filler,
  type Outline,
  type Part,
} from '../outline/outline';
import type { Style } from '../sessions/mainSets';
import { fillerFor, usualRoomSec } from '../sessions/session';
import { chooseStyle, toSession, type Wishes } from './choose';
import { toBookend } from './ends';
import type { Layout } from './layout';
import { isGentle, isRidden, says, secondsIn, timeOf, type Piece } from './piece';
import { restAfter, toOpenSet, toParts } from './sets';
import { toRest, toStep, type Setting } from './steps';

const BLOCK_GAP_SEC = 300;
const REST_SCALES = [1, 0.75, 0.5];

const isChosen = (piece: Piece) => !isRidden(piece) || !!piece.isOpen;
const endsHard = (parts: Part[]): boolean => {
  const last = parts.at(-1);
  return !!last && (isSet(last) ? endsHard(last.parts) : last.targetPct > ENDURANCE_TOP_PCT);
};
const startsHard = (parts: Part[]) => (stepsIn(parts)[0]?.targetPct ?? 0) > ENDURANCE_TOP_PCT;

/** The main part. What the rider spelled out is laid down first, and the coach's own blocks share what is left. */
export function toMain(blocks: Piece[], wishes: Wishes, setting: Setting, roomSec: number) {
  const styles: Style[] = [];
  let effortSec = 0;
  const given = blocks.map((piece) => {
    if (isChosen(piece)) return [];
    const parts =
      piece.role === 'rest' ? [toRest(piece, effortSec, setting)] : toParts(piece, setting);
    effortSec = secondsOf(parts);
    const isBreak = (part: Part) =>
      !isSet(part) && blocks.length > 1 && !part.endPct && part.targetPct <= RECOVERY_TOP_PCT;
    return parts.map((part): Part => (isBreak(part) ? { ...part, kind: 'recovery' } : part));
  });
  const chosen = blocks.filter(isChosen).length;
  const shareSec =
    (roomSec - secondsOf(given.flat()) - BLOCK_GAP_SEC * (blocks.length - 1)) / chosen;

  const main: Part[] = [];
  blocks.forEach((piece, index) => {
    let parts = given[index] ?? [];
    if (piece.isOpen) parts = toOpenSet(piece, setting, shareSec);
    else if (isChosen(piece)) {
      const style = chooseStyle(piece, wishes, shareSec);
      styles.push(style);
      parts = toSession(style, piece, wishes, shareSec, setting.defaults);
    }
    const before = blocks[index - 1];
    const isNewBlock = [before, piece].some(
      (one) => one && (one.counts.length > 0 || isChosen(one) || one.isLadder),
    );
    if (before && isNewBlock && endsHard(main) && startsHard(parts) && setting.hasRests) {
      const said = setting.defaults.rest;
      const gap =
        said && isRidden(said)
          ? restAfter(main, { ...before, between: undefined }, setting)
          : recovery(BLOCK_GAP_SEC * setting.restScale);
      if (gap) main.push(gap);
    }
    main.push(...parts);
  });
  return { main, styles };
}

function toFiller(
  { steady, blocks }: Layout,
  styles: Style[],
  setting: Setting,
): Filler | undefined {
  const place = blocks.some((piece) => says(piece, 'middle'))
    ? 'around'
    : blocks.some((piece) => says(piece, 'end', 'ordinal'))
      ? 'before'
      : blocks.some((piece) => says(piece, 'start'))
        ? 'after'
        : undefined;
  if (steady) {
    const { targetPct, cadenceRpm } = toStep({ ...steady, time: timeOf(3600) }, setting);
    return {
      targetPct,
      cadenceRpm,
      place:
        place ??
        (says(steady, 'remainder', 'rest') || steady.lead.includes('then') ? 'after' : 'around'),
    };
  }
  const [piece] = blocks;
  const usual = styles.map(fillerFor).find((filler) => filler);
  if (!usual || !piece) return { place };
  const targetPct =
    piece.power && isGentle(piece)
      ? middleOf(piece.power)
      : piece.feel && styles[0] === 'steady'
        ? 60
        : usual.targetPct;
  return { targetPct, cadenceRpm: piece.cadence && Math.round(middleOf(piece.cadence)) };
}

function rideSeconds(ride: Piece, prefilledSec: number) {
  const [min = 0, max = min] = ride.time?.values ?? [];
  return isWithin(prefilledSec, { min, max }) ? prefilledSec : Math.round(secondsIn(ride));
}

const givenSec = (bookend: Bookend) =>
  Array.isArray(bookend) ? secondsOf(bookend) : bookend.durationSec;

/** Decides the outline of a request that has been laid out. */
export function plan(layout: Layout, wishes: Wishes, prefilledSec: number, { notes }: Reading) {
  const { ride, blocks, ends, defaults } = layout;
  const { focus, unwanted, bounds } = wishes;
  const setting: Setting = {
    focus,
    defaults,
    hasRests: !unwanted.has('rests'),
    restScale: 1,
    notes,
  };
  const [warmup = {}, cooldown = {}] = (['warmup', 'cooldown'] as const).map((end): Bookend =>
    unwanted.has(end) ? [] : toBookend(end, ends, setting),
  );
  const seconds = ride ? rideSeconds(ride, prefilledSec) : layout.usualSec(prefilledSec);
  const roomSec = usualRoomSec(seconds, { warmup: givenSec(warmup), cooldown: givenSec(cooldown) });

  // The coach's own rests give way before the ride runs over.
  const slackSec = (seconds - roomSec) / 3;
  const fits = (restScale: number) =>
    secondsOf(
      toMain(blocks, wishes, { ...setting, restScale, notes: new Notes() }, roomSec).main,
    ) <=
    roomSec + slackSec;
  const restScale = REST_SCALES.find(fits) ?? (ride ? 0.5 : 1);
  const { main, styles } = toMain(blocks, wishes, { ...setting, restScale }, roomSec);

  const hasBothEnds = givenSec(warmup) !== undefined && givenSec(cooldown) !== undefined;
  const isWritten =
    !ride &&
    !layout.steady &&
    !blocks.some(isChosen) &&
    blocks.length > 0 &&
    (hasBothEnds || layout.isSequence);
  const asWritten = (bookend: Bookend, end: 'warmup' | 'cooldown') =>
    isWritten && !ends.some((piece) => piece.role === end) ? [] : bookend;
  const outline: Outline = {
    warmup: asWritten(warmup, 'warmup'),
    main,
    cooldown: asWritten(cooldown, 'cooldown'),
    length: isWritten ? undefined : { seconds, isFirm: !!ride },
    filler: toFiller(layout, styles, setting),
    bounds,
  };
  const isPadded =
    !isWritten &&
    !ride &&
    !outline.filler?.targetPct &&
    !blocks.some(isChosen) &&
    secondsOf(main) + 360 <= roomSec;
  if (isPadded) notes.add('note.padded', { time: sayDuration(seconds) });
  return { outline, style: blocks.length === 1 ? styles[0] : undefined };
}
