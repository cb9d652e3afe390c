import { subDays } from 'date-fns/subDays';

export function getTimestampDaysAgo(dayCount: number): string {
  return subDays(new Date(), dayCount).toISOString();
}

/** Returns a UTC date, because the server hides what is dated after the current UTC day. */
export function getDateDaysAgo(dayCount: number): string {
  return getTimestampDaysAgo(dayCount).slice(0, 'YYYY-MM-DD'.length);
}
