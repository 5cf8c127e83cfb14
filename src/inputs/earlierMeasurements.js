import { calculateAgeHours } from '../engine';
import { limits } from '../guideline';
import { readEntry } from './bilirubinEntry';
import { readAge } from './readAge';

export const EARLIER_LIMIT_MESSAGE = `Up to ${limits.maxEarlierMeasurementCount} earlier values are kept. Remove one first.`;

export function isEarlierListFull({ earlierMeasurements }) {
  return earlierMeasurements.length >= limits.maxEarlierMeasurementCount;
}

export function insertMeasurement(measurements, measurement) {
  return [...measurements, measurement].sort((first, second) => first.ageHours - second.ageHours);
}

/** Recalculates the age of each timed measurement, after the birth time is corrected. */
export function recalculateAges(measurements, birthAt) {
  return measurements.map((measurement) =>
    measurement.sampleAt === null
      ? measurement
      : { ...measurement, ageHours: calculateAgeHours(birthAt, measurement.sampleAt) },
  );
}

/** Returns the first error in the list, or null. `currentAgeHours` is null while unknown. */
export function getEarlierMeasurementsError(measurements, currentAgeHours) {
  const ages = measurements.map(({ ageHours }) => ageHours);
  if (ages.some((ageHours) => ageHours < 0)) {
    return { message: 'An earlier value was sampled before birth. Check the birth time.' };
  }
  const repeatedAge = ages.find((ageHours, index) => ages.indexOf(ageHours) !== index);
  if (repeatedAge !== undefined) {
    return { message: `Only one earlier value can be at ${repeatedAge} h.` };
  }
  const latestAge = Math.max(...ages);
  if (currentAgeHours !== null && latestAge >= currentAgeHours) {
    return {
      message: `The earlier value at ${latestAge} h is not before this sample at ${currentAgeHours} h.`,
      isPartial: true,
    };
  }
  return null;
}

function describeMissingAge({ ageMode, birthAt }) {
  if (ageMode === 'hours') return 'Enter the age at that sample.';
  return birthAt === null ? 'Set the birth time first.' : 'Choose the time of that sample.';
}

/** Validates a typed earlier value. `measurement` is null while there is an error or a doubt. */
export function validateEarlierDraft(draft, inputs, currentAgeHours, now) {
  const age = readAge(
    inputs,
    { text: draft.ageText, at: draft.sampleAt, timeName: 'Sample time' },
    now,
  );
  const bilirubin = readEntry(draft.bilirubin);
  const measurement = {
    ageHours: age.value,
    bilirubinValue: bilirubin.value,
    unit: draft.bilirubin.unit,
    measurementMethod: draft.measurementMethod,
    sampleAt: draft.sampleAt,
  };

  const ageError =
    age.value === null
      ? (age.error ?? { message: describeMissingAge(inputs) })
      : getEarlierMeasurementsError([...inputs.earlierMeasurements, measurement], currentAgeHours);
  const bilirubinError =
    bilirubin.value === null ? (bilirubin.error ?? { message: 'Enter the bilirubin.' }) : null;
  const { isUnitInDoubt } = bilirubin;
  const isValid = !ageError && !bilirubinError && !isUnitInDoubt;
  return { measurement: isValid ? measurement : null, ageError, bilirubinError, isUnitInDoubt };
}
