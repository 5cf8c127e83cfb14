import { needsPhototherapy } from '../engine';
import { createEntry } from './bilirubinEntry';
import { insertMeasurement } from './earlierMeasurements';

/** A start belongs to one course of phototherapy, so a status change clears it. */
export function withPhototherapyStatus(inputs, phototherapyStatus) {
  if (phototherapyStatus === inputs.phototherapyStatus) return inputs;
  return { ...inputs, phototherapyStatus, phototherapyStartText: '', phototherapyStartAt: null };
}

/** Returns `start` or `stop` when the result may have changed the treatment, or else null. */
export function getPhototherapyQuestion({ inputs, result }) {
  if (result.followUpId === 'stopPhototherapyOption') return 'stop';
  const mayHaveStarted =
    needsPhototherapy(result.recommendation) && inputs.phototherapyStatus !== 'active';
  return mayHaveStarted ? 'start' : null;
}

function applyPhototherapyAnswer(inputs, answer, { ageHours, sampleAt }) {
  switch (answer) {
    case 'startedAtSample':
      return {
        ...inputs,
        phototherapyStatus: 'active',
        phototherapyStartText: String(ageHours),
        phototherapyStartAt: sampleAt,
      };
    case 'startedLater':
      return withPhototherapyStatus(inputs, 'active');
    case 'stopped':
      return withPhototherapyStatus(inputs, 'stopped');
    default:
      return inputs;
  }
}

/** Returns the inputs for the next value: the current one moves to the earlier values. */
export function createRepeatInputs({ inputs, input, result }, phototherapyAnswer) {
  const { ageHours, bilirubinValue, unit, measurementMethod } = input;
  const sampleAt = inputs.ageMode === 'times' ? inputs.sampleAt : null;
  const measurement = { ageHours, bilirubinValue, unit, measurementMethod, sampleAt };
  return {
    ...applyPhototherapyAnswer(inputs, phototherapyAnswer, measurement),
    ageText: '',
    sampleAt: null,
    bilirubin: createEntry(unit),
    measurementMethod: result.cautionIds.includes('confirmWithSerum') ? 'serum' : measurementMethod,
    earlierMeasurements: insertMeasurement(inputs.earlierMeasurements, measurement),
  };
}
