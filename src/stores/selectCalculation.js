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

const settledByInputs = new WeakMap();
const withheldByInputs = new WeakMap();

/** Returns the calculation as it will be once typing settles. It is derived once for each edit. */
export function selectSettledCalculation({ inputs, editedAt }) {
  if (!settledByInputs.has(inputs)) settledByInputs.set(inputs, deriveSettled(inputs, editedAt));
  return settledByInputs.get(inputs);
}

/** Returns the calculation to show for a calculator store state. */
export function selectCalculation(state) {
  const settled = selectSettledCalculation(state);
  if (!state.typingField || !isPremature(settled, state.typingField)) return settled;

  const { inputs, input } = settled;
  if (!withheldByInputs.has(inputs)) {
    const thresholds = settled.thresholds ?? (input && assessThresholds(input));
    withheldByInputs.set(inputs, {
      ...settled,
      ...NO_RESULT,
      stage: 'typing',
      errors: {},
      thresholds,
    });
  }
  return withheldByInputs.get(inputs);
}
