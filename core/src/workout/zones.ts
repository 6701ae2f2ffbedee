/** The top of zones 1 to 6, in percent of FTP. Zone 7 has no top. */
export const ZONE_TOPS_PCT = [55, 75, 90, 105, 120, 150] as const;

export const ZONES = [1, 2, 3, 4, 5, 6, 7] as const;
export type Zone = (typeof ZONES)[number];

export const zoneOf = (pctOfFtp: number): Zone =>
  ZONES[ZONE_TOPS_PCT.findIndex((top) => pctOfFtp <= top)] ?? 7;
