import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
// lightFormat has no locale data, which keeps the bundle smaller than format does.
import { lightFormat } from 'date-fns/lightFormat';

const RELATIVE_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function formatMonthAndDay(timestamp) {
  const date = new Date(timestamp);
  return `${MONTH_NAMES[date.getMonth()]} ${date.getDate()}`;
}

export function formatTime(timestamp, clock24) {
  return lightFormat(timestamp, clock24 ? 'HH:mm' : 'h:mm a');
}

/** For example "Jan 9, 14:30". */
export function formatDateTime(timestamp, clock24) {
  return `${formatMonthAndDay(timestamp)}, ${formatTime(timestamp, clock24)}`;
}

/** For example "2027-01-09 14:30", for text that is read long after it was written. */
export function formatRecordDateTime(timestamp, clock24) {
  return `${lightFormat(timestamp, 'yyyy-MM-dd')} ${formatTime(timestamp, clock24)}`;
}

/** For example "today", "Jan 9", or "Jan 9, 2026" outside the year of `now`. */
export function formatRelativeDay(timestamp, now) {
  const year = new Date(timestamp).getFullYear();
  const yearSuffix = year === new Date(now).getFullYear() ? '' : `, ${year}`;
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(timestamp, now)] ??
    formatMonthAndDay(timestamp) + yearSuffix
  );
}

/** For example "tomorrow 14:30". */
export function formatRelativeDateTime(timestamp, now, clock24) {
  return `${formatRelativeDay(timestamp, now)} ${formatTime(timestamp, clock24)}`;
}
