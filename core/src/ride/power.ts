/** Unrounded, so that a screen and a file each round once. Null where there is too little power. */
export interface PowerFigures {
  avgPowerW: number | null;
  npW: number | null;
  intensityFactor: number | null;
  tss: number | null;
  kJ: number;
}

const NP_WINDOW_SEC = 30;

/**
 * `watts` holds only the seconds that have power, in order. NP uses full windows only, as Garmin's
 * head units do. Square roots and products give the same digits on every engine; `**` need not.
 */
export function powerFigures(
  watts: ArrayLike<number>,
  durationSec: number,
  ftpWatts: number,
): PowerFigures {
  let joules = 0;
  let windowSum = 0;
  let fourthPowers = 0;
  for (let second = 0; second < watts.length; second++) {
    const power = watts[second] ?? 0;
    joules += power;
    windowSum += second < NP_WINDOW_SEC ? power : power - (watts[second - NP_WINDOW_SEC] ?? 0);
    if (second < NP_WINDOW_SEC - 1) continue;
    const squared = (windowSum * windowSum) / (NP_WINDOW_SEC * NP_WINDOW_SEC);
    fourthPowers += squared * squared;
  }

  const avgPowerW = watts.length > 0 ? joules / watts.length : null;
  const kJ = joules / 1000;
  const windows = watts.length - NP_WINDOW_SEC + 1;
  if (windows < 1) return { avgPowerW, npW: null, intensityFactor: null, tss: null, kJ };

  const npW = Math.sqrt(Math.sqrt(fourthPowers / windows));
  const intensityFactor = npW / ftpWatts;
  const tss = ((durationSec * npW * intensityFactor) / (ftpWatts * 3600)) * 100;
  return { avgPowerW, npW, intensityFactor, tss, kJ };
}
