import { editions, limits } from '../guideline';
import { isPossibleUnitMismatch, roundHalfUp } from './units';

export const EDITIONS = Object.keys(editions);
export const UNITS = Object.keys(limits.bilirubinRanges);
const MEASUREMENT_METHODS = ['serum', 'transcutaneous'];
const PHOTOTHERAPY_STATUSES = ['none', 'active', 'stopped'];

function throwRangeError(name, value, expectation) {
  const valueText = typeof value === 'string' ? `"${value}"` : String(value);
  throw new RangeError(`${name} must be ${expectation}; received ${valueText}.`);
}

function requireOneOf(name, value, acceptedValues) {
  if (!acceptedValues.includes(value)) {
    throwRangeError(name, value, `one of ${acceptedValues.join(', ')}`);
  }
  return value;
}

function requireNumber(name, value, { min, max }) {
  if (!Number.isFinite(value) || value < min || value > max) {
    throwRangeError(name, value, `a number from ${min} to ${max}`);
  }
  return value;
}

function requireAge(name, value, maxHours = limits.maxAgeHours) {
  return roundHalfUp(requireNumber(name, value, { min: 0, max: maxHours }), 1);
}

function validateMeasurement(measurement, namePrefix = '') {
  const { ageHours, bilirubinValue, unit, measurementMethod = 'serum' } = measurement ?? {};
  requireOneOf(`${namePrefix}unit`, unit, UNITS);
  requireOneOf(`${namePrefix}measurementMethod`, measurementMethod, MEASUREMENT_METHODS);
  requireNumber(`${namePrefix}bilirubinValue`, bilirubinValue, limits.bilirubinRanges[unit]);
  return {
    ageHours: requireAge(`${namePrefix}ageHours`, ageHours),
    bilirubinValue,
    unit,
    measurementMethod,
  };
}

function validateEarlierMeasurements(measurements, currentAgeHours) {
  const maxCount = limits.maxEarlierMeasurementCount;
  if (!Array.isArray(measurements))
    throwRangeError('earlierMeasurements', measurements, 'an array');
  requireNumber('earlierMeasurements.length', measurements.length, { min: 0, max: maxCount });

  const seenAges = new Set();
  const validMeasurements = measurements.map((measurement, index) => {
    const namePrefix = `earlierMeasurements[${index}].`;
    const validMeasurement = validateMeasurement(measurement, namePrefix);
    const { ageHours } = validMeasurement;
    if (ageHours >= currentAgeHours || seenAges.has(ageHours)) {
      throwRangeError(`${namePrefix}ageHours`, ageHours, `unique and under ${currentAgeHours}`);
    }
    seenAges.add(ageHours);
    return validMeasurement;
  });
  return validMeasurements.sort((first, second) => first.ageHours - second.ageHours);
}

/** Validates every input but the current measurement, and applies the defaults. */
export function validateInfant({
  edition,
  gestWeeks,
  neuroRisk,
  ageHours,
  phototherapyStatus = 'none',
  phototherapyStartAgeHours = null,
  earlierMeasurements = [],
}) {
  const validAgeHours = requireAge('ageHours', ageHours);
  const hasStartAge = phototherapyStatus === 'active' && phototherapyStartAgeHours !== null;
  return {
    edition: requireOneOf('edition', edition, EDITIONS),
    gestWeeks: requireOneOf('gestWeeks', gestWeeks, limits.gestWeeks),
    neuroRisk: requireOneOf('neuroRisk', neuroRisk, [true, false]),
    ageHours: validAgeHours,
    phototherapyStatus: requireOneOf(
      'phototherapyStatus',
      phototherapyStatus,
      PHOTOTHERAPY_STATUSES,
    ),
    phototherapyStartAgeHours: hasStartAge
      ? requireAge('phototherapyStartAgeHours', phototherapyStartAgeHours, ageHours)
      : null,
    earlierMeasurements: validateEarlierMeasurements(earlierMeasurements, validAgeHours),
  };
}

export function validateAssessmentInput(input) {
  const measurement = validateMeasurement(input);
  const { isUnitInDoubt = isPossibleUnitMismatch(measurement) } = input;
  return {
    ...validateInfant(input),
    ...measurement,
    isUnitInDoubt: requireOneOf('isUnitInDoubt', isUnitInDoubt, [true, false]),
  };
}
