import { notices } from '../guideline';
import { readEntry } from './bilirubinEntry';
import { getEarlierMeasurementsError } from './earlierMeasurements';
import { getBirthTimeError, readAge } from './readAge';

function readPhototherapyStart(inputs, sampleAgeHours, now) {
  if (inputs.phototherapyStatus !== 'active') return { value: null, error: null };
  const start = readAge(
    inputs,
    { text: inputs.phototherapyStartText, at: inputs.phototherapyStartAt, timeName: 'Start time' },
    now,
  );
  if (start.value === null || sampleAgeHours === null || start.value <= sampleAgeHours) {
    return start;
  }
  const message = `The start at ${start.value} h is after this sample at ${sampleAgeHours} h.`;
  return { value: null, error: { message, isPartial: true } };
}

/**
 * Parses and validates the Calculator's inputs.
 *
 * `errors` holds an entry for each invalid field. `input` is the engine's input, with a null
 * `bilirubinValue` while that is blank or invalid; it is null until every other field is usable.
 */
export function validateInputs(inputs, now) {
  const age = readAge(
    inputs,
    {
      text: inputs.ageText,
      at: inputs.sampleAt,
      timeName: 'Sample time',
      outOfRangeAdvice: notices.ageOutOfRangeAdvice[inputs.edition],
    },
    now,
  );
  const phototherapyStart = readPhototherapyStart(inputs, age.value, now);
  const bilirubin = readEntry(inputs.bilirubin);

  const infantErrors = {
    birthAt: getBirthTimeError(inputs, now),
    age: age.error,
    phototherapyStart: phototherapyStart.error,
    earlierMeasurements: getEarlierMeasurementsError(inputs.earlierMeasurements, age.value),
  };
  const isInfantValid =
    inputs.gestWeeks !== null && age.value !== null && !Object.values(infantErrors).some(Boolean);
  const errorEntries = Object.entries({ ...infantErrors, bilirubin: bilirubin.error });

  return {
    ageHours: age.value,
    errors: Object.fromEntries(errorEntries.filter(([, error]) => error !== null)),
    input: isInfantValid
      ? {
          edition: inputs.edition,
          gestWeeks: inputs.gestWeeks,
          neuroRisk: inputs.neuroRisk,
          ageHours: age.value,
          bilirubinValue: bilirubin.value,
          unit: inputs.bilirubin.unit,
          isUnitInDoubt: bilirubin.isUnitInDoubt,
          measurementMethod: inputs.measurementMethod,
          phototherapyStatus: inputs.phototherapyStatus,
          phototherapyStartAgeHours: phototherapyStart.value,
          earlierMeasurements: inputs.earlierMeasurements,
        }
      : null,
  };
}
