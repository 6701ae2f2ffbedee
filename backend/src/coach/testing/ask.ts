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
  pyramid: 'w10@55 1@115 r1@50 2@112 r2@50 3@110 r3@50 2@112 r2@50 1@115 c10@45',
  ramp: 'w10@50 4@70 4@80 4@90 4@100 4@110 c10@45',
  nested:
    'w15@60 4x(40s@120 r20s@50)- r4@50 4x(40s@120 r20s@50)- r4@50 4x(40s@120 r20s@50)- c10@45',
  bare: '2x(20@90 r5@55)-',
  steadyByHand: '8@50 60@70 6@50',
  mixedByHand: '5@50 5@65 15@85 5@55 3x(2@118 2@55) 10@50',
  sprints: 'w10@55 4x(8@68 20s@170) 8@68 c5@45',
  ladder: 'w12@55 8@95 r3@50 6@100 r3@50 4@108 r3@50 2@120 c8@45',
  padded: 'w4@50 w4@62 w4@74 4x(4@112 r4@50)- 14@65 c6@45',
  // As a rider might build it, with every interval left as work.
  byHand: '10@55 4x(5@104/90 2@50)- 8@50',
};

export const request = (prompt: string, changes = {}) =>
  builtInCoach.generate({ ...RIDER, prompt, ...changes });

export const change = (base: keyof typeof BASES, instruction: string, name = 'Mine') =>
  builtInCoach.edit({ instruction, name, intervals: read(BASES[base]), ftpWatts: RIDER.ftpWatts });
