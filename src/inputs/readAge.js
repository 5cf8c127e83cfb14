import { calculateAgeHours, roundHalfUp } from '../engine';
import { limits, notices } from '../guideline';
import { parseDecimal } from '../utils/parseDecimal';

const createRefusal = (error) => ({ value: null, error });

export function getBirthTimeError({ ageMode, birthAt }, now) {
  const isFuture = ageMode === 'times' && birthAt !== null && birthAt > now;
  return isFuture ? { message: 'Birth time is in the future.' } : null;
}

function readAgeFromTimes(inputs, { at, timeName }, now) {
  if (at !== null && at > now) return createRefusal({ message: `${timeName} is in the future.` });
  if (at === null || inputs.birthAt === null || getBirthTimeError(inputs, now)) {
    return { value: null, error: null };
  }
  if (at < inputs.birthAt) return createRefusal({ message: `${timeName} is before birth.` });
  return { value: calculateAgeHours(inputs.birthAt, at), error: null };
}

/**
 * Reads the infant's age at an event: from `event.text` in hours mode, or from the timestamp
 * `event.at` in times mode, where `event.timeName` names the field in error messages.
 * Returns `{ value, error }`; both are null while the input is missing.
 */
export function readAge(inputs, event, now) {
  const reading =
    inputs.ageMode === 'hours' ? parseDecimal(event.text) : readAgeFromTimes(inputs, event, now);
  if (reading.value === null) return reading;

  const ageHours = roundHalfUp(reading.value, 1);
  if (ageHours <= limits.maxAgeHours) return { value: ageHours, error: null };
  return createRefusal({ message: notices.ageOutOfRange, advice: event.outOfRangeAdvice });
}
