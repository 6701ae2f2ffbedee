/** Both ends are included. */
export interface Range {
  readonly min: number;
  readonly max: number;
}

export const clamp = (value: number, { min, max }: Range) => Math.min(max, Math.max(min, value));

export const isWithin = (value: number, { min, max }: Range) => value >= min && value <= max;
