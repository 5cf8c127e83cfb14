import { convertMeasurement } from '../engine';
import { editions } from '../guideline';
import { formatGestWeeks, formatQuantity, METHOD_LABELS } from '../utils/formatValues';
import { joinParts } from '../utils/text';

export function describeGestationAndRisk({ gestWeeks, neuroRisk }) {
  return `${formatGestWeeks(gestWeeks)} wk · ${neuroRisk ? 'with' : 'no'} risk factor`;
}

export function describePhototherapy({ phototherapyStatus, phototherapyStartAgeHours }) {
  if (phototherapyStatus === 'none') return null;
  if (phototherapyStatus === 'stopped') return 'phototherapy stopped';
  return phototherapyStartAgeHours === null
    ? 'on phototherapy'
    : `on phototherapy since ${phototherapyStartAgeHours} h`;
}

/** For example "Serum 14.6 mg/dL". */
export function describeValue(measurement, unit) {
  const quantity = formatQuantity(convertMeasurement(measurement, unit), unit);
  return `${METHOD_LABELS[measurement.measurementMethod]} ${quantity}`;
}

/** For example "Serum 14.6 mg/dL at 48 h". */
export function describeMeasurement(measurement, unit) {
  return `${describeValue(measurement, unit)} at ${measurement.ageHours} h`;
}

/** The recap of an engine input, which may lack its bilirubin value. */
export function describeInput(input) {
  return joinParts(
    [
      input.bilirubinValue !== null && describeValue(input, input.unit),
      `${input.ageHours} h`,
      describeGestationAndRisk(input),
      describePhototherapy(input),
      input.edition === 'previous' && `${editions.previous.year} edition`,
    ],
    ' · ',
  );
}
