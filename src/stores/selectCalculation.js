import { buildAdvice } from '../advice/buildAdvice';
import { assessBilirubin, assessThresholds } from '../engine';
import { validateInputs } from '../inputs/validateInputs';

const NO_RESULT = { thresholds: null, result: null, advice: null };

/**
 * Derives a calculation from the inputs. Its `stage` is one of:
 * - `incomplete`: gestation or age is missing.
 * - `invalid`: `errors` is not empty.
 * - `thresholds`: only the bilirubin is missing.
 * - `unitQuestion`: the unit is in doubt, so `advice` is withheld.
 * - `result`: `result` and `advice` are set.
 * - `typing`: the stage above would be premature (see isPremature).
 */
function deriveSettled(inputs, now) {
  const { ageHours, errors, input } = validateInputs(inputs, now);
  const base = { inputs, ageHours, errors, input, ...NO_RESULT };
  if (Object.keys(errors).length > 0) return { ...base, stage: 'invalid' };
  if (input === null) return { ...base, stage: 'incomplete' };
  if (input.bilirubinValue === null) {
    return { ...base, stage: 'thresholds', thresholds: assessThresholds(input) };
  }

  const result = assessBilirubin(input);
  const advice = buildAdvice(input, result);
  if (result.cautionIds.includes('possibleUnitMismatch')) {
    const unitQuestion = {
      headline: advice.headline,
      detail: advice.cautions.find(({ id }) => id === 'possibleUnitMismatch').detail,
    };
    return { ...base, stage: 'unitQuestion', thresholds: result, unitQuestion };
  }
  return { ...base, stage: 'result', thresholds: result, result, advice };
}

/**
 * True for what a half-typed number can wrongly produce. A partial bilirubin is too low, so only
 * reassurance waits. A partial age is too young and looks like an emergency, so every result waits.
 */
function isPremature({ stage, errors, result }, typingField) {
  if (stage === 'invalid') return Object.values(errors).every(({ isPartial }) => isPartial);
  if (stage !== 'result') return stage === 'unitQuestion';
  return (
    typingField !== 'bilirubin' ||
    result.recommendation === 'below' ||
    result.followUpId === 'stopPhototherapyOption'
  );
}

function withholdResult(settled) {
  const thresholds = settled.thresholds ?? (settled.input && assessThresholds(settled.input));
  return { ...settled, ...NO_RESULT, stage: 'typing', errors: {}, thresholds };
}

const calculationsByInputs = new WeakMap();

/** Returns the calculation for a calculator store state. It is derived once for each edit. */
export function selectCalculation({ inputs, editedAt, typingField }) {
  if (!calculationsByInputs.has(inputs)) {
    const settled = deriveSettled(inputs, editedAt);
    calculationsByInputs.set(inputs, { settled, withheld: withholdResult(settled) });
  }
  const { settled, withheld } = calculationsByInputs.get(inputs);
  return typingField && isPremature(settled, typingField) ? withheld : settled;
}
