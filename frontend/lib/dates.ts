import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate, Timestamp } from './models';

/** Returns the calendar day of `instant` in the phone's time zone. */
export function toLocalDate(instant: Date | Timestamp): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the phone's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns "4 Mar 2023". */
export function formatShortDate(date: LocalDate): string {
  return format(parseLocalDate(date), 'd MMM yyyy');
}

/** Returns "Sunday, 10 January" in the year of `today`, else "10 January 2025". */
export function formatLongDate(date: LocalDate, today: LocalDate): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseLocalDate(date), isSameYear ? 'EEEE, d MMMM' : 'd MMMM yyyy');
}

/** Returns "Today", "Yesterday" or the long date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addLocalDays(today, -1)) return 'Yesterday';
  return formatLongDate(date, today);
}

/** Returns the time of day in the phone's locale and time zone, such as "8:45 AM". */
export function formatTime(instant: Timestamp): string {
  return new Date(instant).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
