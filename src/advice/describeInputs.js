import { convertMeasurement } from '../engine';
import { editions, phrases } from '../guideline';
import { formatGestWeeks, formatQuantity, METHOD_LABELS } from '../utils/formatValues';
import { fillPhrase, joinParts } from '../utils/text';

const { recap } = phrases;

export function describeGestationAndRisk({ gestWeeks, neuroRisk }) {
  return fillPhrase(neuroRisk ? recap.withRisk : recap.withoutRisk, {
    weeks: formatGestWeeks(gestWeeks),
  });
}

export function describePhototherapy({ phototherapyStatus, phototherapyStartAgeHours }) {
  if (phototherapyStatus === 'none') return null;
  if (phototherapyStatus === 'stopped') return recap.phototherapyStopped;
  return phototherapyStartAgeHours === null
    ? recap.onPhototherapy
    : fillPhrase(recap.onPhototherapySince, { startHours: phototherapyStartAgeHours });
}

/** For example "Serum 14.6 mg/dL". */
export function describeValue(measurement, unit) {
  const quantity = formatQuantity(convertMeasurement(measurement, unit), unit);
  return `${METHOD_LABELS[measurement.measurementMethod]} ${quantity}`;
}

/** For example "Serum 14.6 mg/dL at 48 h". */
export function describeMeasurement(measurement, unit) {
  return fillPhrase(recap.measurement, {
    value: describeValue(measurement, unit),
    ageHours: measurement.ageHours,
  });
}

/** The recap of an engine input, which may lack its bilirubin value. */
export function describeInput(input) {
  return joinParts(
    [
      input.bilirubinValue !== null && describeValue(input, input.unit),
      fillPhrase(recap.age, input),
      describeGestationAndRisk(input),
      describePhototherapy(input),
      input.edition === 'previous' && fillPhrase(recap.edition, editions.previous),
    ],
    ' · ',
  );
}
