import { builtInCoach } from '../builtInCoach';
import { read } from './notation';

/** The rider of every labelled case: FTP 250, with threshold and 60 min prefilled. */
export const RIDER = { ftpWatts: 250, focus: 'threshold', minutes: 60 } as const;

export const BASES = {
  threshold: 'w10@60 3x(10@98 r5@50)- c10@45',
  vo2max: 'w15@60 5x(3@115 r3@50)- c8@45',
  overUnder: 'w12@60 3x(2@95 1@105) r6@50 3x(2@95 1@105) c9@45',
  thirties: 'w12@60 8x(30s@125 r30s@50)- r5@50 8x(30s@125 r30s@50)- c8@45',
  endurance: 'w10@55 45@68 c5@45',
  mixed: 'w3@50 w4@62 w3@74 2x(12@90 r4@50) 3x(15s@180 r3@50)- 10@65 c5@45',
  // As a rider might build it, with every interval left as work.
  byHand: '10@55 4x(5@104/90 2@50)- 8@50',
};

export const request = (prompt: string, changes = {}) =>
  builtInCoach.generate({ ...RIDER, prompt, ...changes });

export const change = (base: keyof typeof BASES, instruction: string, name = 'Mine') =>
  builtInCoach.edit({ instruction, name, intervals: read(BASES[base]), ftpWatts: RIDER.ftpWatts });
