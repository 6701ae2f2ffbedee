// What riders type into a field, read as a number. Case, spacing and a decimal comma change nothing.
import { isWithin, type Range } from './range';

export type Fault = 'unreadable' | 'outOfRange';

/** What a field's text means. */
export type Reading = { value: number | null; fault?: undefined } | { fault: Fault };

export const UNREADABLE: Reading = { fault: 'unreadable' };

export const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
export const HOURS = '(?:h|hrs?|hours?)';
export const MINUTES = "(?:m|mins?|minutes?|['’′])";

export const whole = (pattern: string) => new RegExp(`^${pattern}$`);

export const tidy = (text: string) =>
  text.toLowerCase().replace(/,/g, '.').replace(/\s+/g, ' ').trim();

export const limited = (value: number, range: Range): Reading =>
  isWithin(value, range) ? { value } : { fault: 'outOfRange' };

/** `form` captures the number in its first group. */
export function readNumber(form: RegExp, text: string, range: Range): Reading {
  const digits = form.exec(tidy(text))?.[1];
  return digits === undefined ? UNREADABLE : limited(Number(digits), range);
}
