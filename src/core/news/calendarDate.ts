import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Each `date` is YYYY-MM-DD. `parseISO` reads it as local midnight, whereas `new Date` would read
// it as UTC midnight, which is the previous day west of Greenwich.

const DAYS_PER_WEEK = 7;

export function formatCalendarDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** Omits the year when it is that of `currentTime`. */
export function formatShortCalendarDate(date: string, currentTime: number): string {
  const isCurrentYear = date.startsWith(format(currentTime, 'yyyy'));
  return isCurrentYear ? format(parseISO(date), 'd MMM') : formatCalendarDate(date);
}

/** Also true for tomorrow, which a time zone behind the server's can already receive. */
export function isWithinLastWeek(date: string, currentTime: number): boolean {
  return differenceInCalendarDays(currentTime, parseISO(date)) < DAYS_PER_WEEK;
}
