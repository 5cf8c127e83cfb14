import { limits } from '../guideline';

// Absorbs binary representation error, so that a decimal half such as 15.95 rounds up.
const ROUNDING_EPSILON = 1e-9;

export const UNIT_DECIMAL_COUNTS = { mgdl: 1, umol: 0 };

/** Rounds to `decimalCount` decimals, with halves toward positive infinity. */
export function roundHalfUp(value, decimalCount = 0) {
  const scale = 10 ** decimalCount;
  return Math.floor(value * scale + 0.5 + ROUNDING_EPSILON) / scale;
}

/** Converts mg/dL or hours to integer tenths, in which the engine does its arithmetic. */
export function convertToTenths(value) {
  return roundHalfUp(value * 10);
}

/** Returns `mgdl + offsetMgdl` without floating-point error. */
export function offsetLevel(mgdl, offsetMgdl) {
  return (convertToTenths(mgdl) + convertToTenths(offsetMgdl)) / 10;
}

function roundForDisplay(value, unit) {
  return roundHalfUp(value, UNIT_DECIMAL_COUNTS[unit]);
}

/** Returns the number that is displayed in `toUnit` for `value` as displayed in `fromUnit`. */
export function convertBilirubin(value, fromUnit, toUnit) {
  const displayedValue = roundForDisplay(value, fromUnit);
  if (fromUnit === toUnit) return displayedValue;
  const convertedValue =
    toUnit === 'umol' ? displayedValue * limits.umolPerMgdl : displayedValue / limits.umolPerMgdl;
  return roundForDisplay(convertedValue, toUnit);
}

export function convertMeasurement({ bilirubinValue, unit }, toUnit) {
  return convertBilirubin(bilirubinValue, unit, toUnit);
}

/**
 * Returns the measurement minus `levelMgdl`, both as displayed in the measurement's unit.
 * Every comparison with a level uses this, so advice never contradicts the displayed numbers.
 */
export function getDistanceFromLevel(measurement, levelMgdl) {
  const { unit } = measurement;
  const distance =
    convertMeasurement(measurement, unit) - convertBilirubin(levelMgdl, 'mgdl', unit);
  return roundForDisplay(distance, unit);
}

export function isAtOrAboveLevel(measurement, levelMgdl) {
  return getDistanceFromLevel(measurement, levelMgdl) >= 0;
}

/** True for a μmol/L value whose digits are also an accepted mg/dL value. */
export function isPossibleUnitMismatch({ bilirubinValue, unit }) {
  return (
    unit === 'umol' && roundForDisplay(bilirubinValue, unit) <= limits.bilirubinRanges.mgdl.max
  );
}
