import { convertBilirubin, HOURS_PER_DAY, roundHalfUp, UNIT_DECIMAL_COUNTS } from '../engine';
import { limits } from '../guideline';

export const UNIT_LABELS = { mgdl: 'mg/dL', umol: 'μmol/L' };
export const METHOD_LABELS = { serum: 'Serum', transcutaneous: 'Skin' };

/** Formats a value that is already in `unit`, at that unit's display precision. */
export function formatNumber(value, unit) {
  const decimalCount = UNIT_DECIMAL_COUNTS[unit];
  return roundHalfUp(value, decimalCount).toFixed(decimalCount);
}

export function formatQuantity(value, unit) {
  return `${formatNumber(value, unit)} ${UNIT_LABELS[unit]}`;
}

export function formatLevelNumber(levelMgdl, unit) {
  return formatNumber(convertBilirubin(levelMgdl, 'mgdl', unit), unit);
}

export function formatLevel(levelMgdl, unit) {
  return `${formatLevelNumber(levelMgdl, unit)} ${UNIT_LABELS[unit]}`;
}

/** Formats an hourly rate that is already in `unit`, with one decimal more than a level. */
export function formatRate(rate, unit) {
  const decimalCount = UNIT_DECIMAL_COUNTS[unit] + 1;
  return `${roundHalfUp(rate, decimalCount).toFixed(decimalCount)} ${UNIT_LABELS[unit]}`;
}

export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatAgeInDays(ageHours) {
  const dayCount = Math.floor(ageHours / HOURS_PER_DAY);
  const remainingHours = roundHalfUp(ageHours % HOURS_PER_DAY, 1);
  if (dayCount === 0) return 'under 1 day';
  return remainingHours === 0 ? formatCount(dayCount, 'day') : `${dayCount} d ${remainingHours} h`;
}

/** The highest selectable week stands for that week or more. */
export function formatGestWeeks(gestWeeks) {
  return gestWeeks === Math.max(...limits.gestWeeks) ? `≥${gestWeeks}` : String(gestWeeks);
}
