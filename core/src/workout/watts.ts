/**
 * `intensityPct` is the rider's adjustment during a ride. Dividing last keeps an exact half, such
 * as 250 W at 57 %, from rounding down.
 */
export const targetWatts = (ftpWatts: number, targetPct: number, intensityPct = 100) =>
  Math.round((ftpWatts * targetPct * intensityPct) / 10_000);

/** Two decimals are enough for `targetWatts` to give these watts back at any allowed FTP. */
export const percentOfFtp = (ftpWatts: number, watts: number) =>
  Math.round((watts * 10_000) / ftpWatts) / 100;
