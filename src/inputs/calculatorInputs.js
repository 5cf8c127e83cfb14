import isEqual from 'fast-deep-equal';
import { createEntry } from './bilirubinEntry';

/** The Calculator's inputs as typed. Times are epoch milliseconds. */
export function createInitialInputs({ defaultEdition, defaultUnit }) {
  return {
    edition: defaultEdition,
    gestWeeks: null,
    ageMode: 'hours',
    ageText: '',
    birthAt: null,
    sampleAt: null,
    bilirubin: createEntry(defaultUnit),
    measurementMethod: 'serum',
    neuroRisk: false,
    phototherapyStatus: 'none',
    phototherapyStartText: '',
    phototherapyStartAt: null,
    earlierMeasurements: [],
  };
}

/** True once anything about an infant is entered. Edition, unit and age mode do not count. */
export function hasPatientInputs(inputs) {
  const initialInputs = createInitialInputs({
    defaultEdition: inputs.edition,
    defaultUnit: inputs.bilirubin.unit,
  });
  return !isEqual(inputs, { ...initialInputs, ageMode: inputs.ageMode });
}
