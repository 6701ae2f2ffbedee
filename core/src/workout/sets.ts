import { isSameStep, type Step } from './intervals';

/** A lone interval (one step, one round) or a repeat set. */
export interface Block {
  /** Where the block begins in the flat list. */
  start: number;
  /** One round. */
  steps: Step[];
  rounds: number;
  /** The round ends in a recovery that the last round leaves out: "5 min between". */
  skipsLastRecovery: boolean;
}

export const blockLength = ({ steps, rounds, skipsLastRecovery }: Omit<Block, 'start'>) =>
  steps.length * rounds - Number(skipsLastRecovery);

export function expandBlock(block: Omit<Block, 'start'>): Step[] {
  const steps: Step[] = [];
  for (let round = 0; round < block.rounds; round++) steps.push(...block.steps);
  return steps.slice(0, blockLength(block));
}

/** A set's heading costs less than a row, so that "2 x 20" is a set and not three rows. */
const HEADING_COST = 0.5;

/** Reads a flat list as the fewest rows of lone intervals and repeat sets. Sets do not nest. */
export function findBlocks(steps: readonly Step[]): Block[] {
  const shapes = steps.map((step) => steps.findIndex((other) => isSameStep(step, other)));
  // Filled from the end: the cheapest reading of the list from each position on.
  const best: { cost: number; period: number; length: number }[] = [];
  const costFrom = (position: number) => best[position]?.cost ?? 0;
  // For each period, how many steps in a row from `start` come again one period later.
  const repeats: number[] = [];

  for (let start = steps.length - 1; start >= 0; start--) {
    let choice = { cost: 1 + costFrom(start + 1), period: 1, length: 1 };
    for (let period = 1; start + period < steps.length; period++) {
      const repeated = shapes[start] === shapes[start + period] ? (repeats[period] ?? 0) + 1 : 0;
      repeats[period] = repeated;
      const maySkipRecovery = period > 1 && steps[start + period - 1]?.kind === 'recovery';
      const consider = (length: number) => {
        const cost = period + HEADING_COST + costFrom(start + length);
        const fits = length <= period + repeated;
        if (fits && cost <= choice.cost) choice = { cost, period, length };
      };
      for (let whole = 2 * period; whole <= period + repeated + 1; whole += period) {
        if (maySkipRecovery) consider(whole - 1);
        consider(whole);
      }
    }
    best[start] = choice;
  }

  const blocks: Block[] = [];
  for (let start = 0, choice = best[0]; choice; start += choice.length, choice = best[start]) {
    blocks.push({
      start,
      steps: steps.slice(start, start + choice.period),
      rounds: Math.ceil(choice.length / choice.period),
      skipsLastRecovery: choice.length % choice.period !== 0,
    });
  }
  return blocks;
}
