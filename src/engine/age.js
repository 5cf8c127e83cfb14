import { roundHalfUp } from './units';

export const HOURS_PER_DAY = 24;
export const MILLISECONDS_PER_HOUR = 3_600_000;

/** Returns the hours between two epoch timestamps, rounded to 0.1. */
export function calculateAgeHours(birthAt, eventAt) {
  return roundHalfUp((eventAt - birthAt) / MILLISECONDS_PER_HOUR, 1);
}
