import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A plan item's date: the day on the rider's own calendar. */
export const dayKeyOf = (date: Date) => lightFormat(date, 'yyyy-MM-dd');

/** Training weeks run from Monday. */
export const weekStartOf = (date: Date) => startOfISOWeek(date);

export const weekOf = (date: Date) =>
  Array.from({ length: 7 }, (_, day) => addDays(weekStartOf(date), day));
