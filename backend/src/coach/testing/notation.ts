import { toIntervals } from '@smart-trainer/core/workout/intervals';
import { expandBlock, findBlocks } from '@smart-trainer/core/workout/sets';

const LETTERS = { warmup: 'w', work: '', recovery: 'r', cooldown: 'c' };

const writeStep = ({ kind, durationSec, targetPct, cadenceRpm }) =>
  `${LETTERS[kind]}${durationSec % 60 === 0 ? durationSec / 60 : `${durationSec}s`}@${targetPct}${cadenceRpm ? `/${cadenceRpm}` : ''}`;

/** A workout on one line: `w10@55 3x(8@100 r3@50)- c5@45`. A dash drops the last recovery. */
export const write = (steps) =>
  findBlocks(steps)
    .map(({ steps: round, rounds, skipsLastRecovery }) => {
      const written = round.map(writeStep).join(' ');
      return rounds === 1 ? written : `${rounds}x(${written})${skipsLastRecovery ? '-' : ''}`;
    })
    .join(' ');

const KINDS = { w: 'warmup', '': 'work', r: 'recovery', c: 'cooldown' };

/** The reverse of `write`. */
export const read = (line) =>
  toIntervals(
    [...line.matchAll(/(\d+)x\((.*?)\)(-?)|([wrc]?)(\d+)(s?)@([\d.]+)(?:\/(\d+))?/g)].flatMap(
      ([, rounds, round, dash, letter, time, inSeconds, pct, rpm]) =>
        rounds
          ? expandBlock({ steps: read(round), rounds: Number(rounds), skipsLastRecovery: !!dash })
          : {
              kind: KINDS[letter],
              durationSec: time * (inSeconds ? 1 : 60),
              targetPct: Number(pct),
              cadenceRpm: rpm && Number(rpm),
            },
    ),
  );
