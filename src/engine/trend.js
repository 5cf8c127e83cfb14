import { limits } from '../guideline';
import { convertMeasurement, convertToTenths, roundHalfUp } from './units';

/** Returns the change in mg/dL per hour between two measurements, rounded to 0.01. */
export function calculateRiseRate(earlier, later) {
  const changeTenths =
    convertToTenths(convertMeasurement(later, 'mgdl')) -
    convertToTenths(convertMeasurement(earlier, 'mgdl'));
  const intervalTenths = convertToTenths(later.ageHours) - convertToTenths(earlier.ageHours);
  return roundHalfUp(changeTenths / intervalTenths, 2);
}

/**
 * Examines the treatment values: the serum measurements from shortly before `startAgeHours` on.
 * `measurements` is in age order. The latest is compared with the lowest earlier one, so a
 * plateau after a rise still counts as rising.
 */
export function getTreatmentTrend(measurements, startAgeHours) {
  if (startAgeHours === null) {
    return { isTreatmentTrendKnown: false, isRisingDuringPhototherapy: false };
  }
  const firstCountedTenths = convertToTenths(startAgeHours - limits.treatmentValueLookbackHours);
  const treatmentValues = measurements
    .filter(({ measurementMethod }) => measurementMethod === 'serum')
    .filter(({ ageHours }) => convertToTenths(ageHours) >= firstCountedTenths)
    .map((measurement) => convertMeasurement(measurement, 'mgdl'));
  const latestValue = treatmentValues[treatmentValues.length - 1];
  return {
    isTreatmentTrendKnown: treatmentValues.length >= 2,
    isRisingDuringPhototherapy: treatmentValues.some((value) => value < latestValue),
  };
}
