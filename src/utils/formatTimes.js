import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

const RELATIVE_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

export function formatTime(timestamp, clock24) {
  return format(timestamp, clock24 ? 'HH:mm' : 'h:mm a');
}

/** For example "Jan 9, 14:30". */
export function formatDateTime(timestamp, clock24) {
  return `${format(timestamp, 'MMM d')}, ${formatTime(timestamp, clock24)}`;
}

/** For example "2027-01-09 14:30", for text that is read long after it was written. */
export function formatRecordDateTime(timestamp, clock24) {
  return `${format(timestamp, 'yyyy-MM-dd')} ${formatTime(timestamp, clock24)}`;
}

/** For example "today", "Jan 9", or "Jan 9, 2026" outside the year of `now`. */
export function formatRelativeDay(timestamp, now) {
  const isSameYear = new Date(timestamp).getFullYear() === new Date(now).getFullYear();
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(timestamp, now)] ??
    format(timestamp, isSameYear ? 'MMM d' : 'MMM d, yyyy')
  );
}

/** For example "tomorrow 14:30". */
export function formatRelativeDateTime(timestamp, now, clock24) {
  return `${formatRelativeDay(timestamp, now)} ${formatTime(timestamp, clock24)}`;
}
