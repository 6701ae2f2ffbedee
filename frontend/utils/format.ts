import { format } from 'date-fns/format';
import { t } from 'i18next';
import type { en } from '@/locales/en';

function splitSeconds(totalSec: number) {
  const whole = Math.max(0, Math.round(totalSec));
  return {
    hours: Math.floor(whole / 3600),
    minutes: Math.floor(whole / 60) % 60,
    seconds: whole % 60,
  };
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `4:05`, or `1:04:05` from an hour on. */
export function formatClock(totalSec: number) {
  const { hours, minutes, seconds } = splitSeconds(totalSec);
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}

/** `1 h 5 min`, `45 min` or `1 min 30 s`. */
export function formatDuration(totalSec: number) {
  const parts = splitSeconds(totalSec);
  const words = (['hours', 'minutes', 'seconds'] as const)
    .filter((unit) => parts[unit] > 0)
    .map((unit) => t(`common.duration.${unit}`, { value: parts[unit] }));
  return words.join(' ') || t('common.duration.minutes', { value: 0 });
}

/** A rounded figure, or a dash where there is none. */
export const formatFigure = (value: number | null | undefined, decimals = 0) =>
  value == null ? t('common.missing') : value.toFixed(decimals);

export const formatDate = (date: Date | string, style: keyof typeof en.common.dateFormat) =>
  format(date, t(`common.dateFormat.${style}`));
