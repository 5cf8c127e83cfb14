import { convertBilirubin, isPossibleUnitMismatch } from '../engine';
import { limits, notices } from '../guideline';
import { formatNumber, UNIT_LABELS } from '../utils/formatValues';
import { parseDecimal } from '../utils/parseDecimal';

/**
 * An entry keeps the text as typed, with the unit it was typed in, apart from the displayed unit.
 * Unit switches therefore never accumulate rounding error.
 */
export function createEntry(unit, typedText = '') {
  return { unit, typedText, typedUnit: unit, isUnitConfirmed: false };
}

export function confirmEntryUnit(entry) {
  return { ...entry, isUnitConfirmed: true };
}

/** Keeps the typed digits and changes their unit. */
export function reinterpretEntry(entry, unit) {
  return confirmEntryUnit(createEntry(unit, entry.typedText));
}

function parseTypedValue({ typedText, typedUnit }) {
  const parsed = parseDecimal(typedText);
  const { min, max } = limits.bilirubinRanges[typedUnit];
  if (parsed.value === null || (parsed.value >= min && parsed.value <= max)) return parsed;

  const message = `Bilirubin must be ${min}–${max} ${UNIT_LABELS[typedUnit]}.`;
  if (parsed.value < min) return { value: null, error: { message, isPartial: true } };
  const canBeUmol = typedUnit === 'mgdl' && parsed.value <= limits.bilirubinRanges.umol.max;
  return { value: null, error: { message, advice: notices.valueOverRangeAdvice, canBeUmol } };
}

/** Changes the displayed unit. An accepted number is converted; a refused one keeps its digits. */
export function switchEntryUnit(entry, unit) {
  const isAccepted = parseTypedValue(entry).value !== null;
  return isAccepted ? { ...entry, unit } : createEntry(unit, entry.typedText);
}

/** Returns the field's `text`, its `value` in the displayed unit or null, and any `error`. */
export function readEntry(entry) {
  const { unit, typedText, typedUnit, isUnitConfirmed } = entry;
  const { value: typedValue, error } = parseTypedValue(entry);
  if (typedValue === null) {
    return { text: typedText, value: null, typedValue, error, isUnitInDoubt: false };
  }
  const value = convertBilirubin(typedValue, typedUnit, unit);
  return {
    text: unit === typedUnit ? typedText : formatNumber(value, unit),
    value,
    typedValue,
    error: null,
    isUnitInDoubt:
      !isUnitConfirmed && isPossibleUnitMismatch({ bilirubinValue: typedValue, unit: typedUnit }),
  };
}
