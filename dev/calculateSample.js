import { createEntry } from '../src/inputs/bilirubinEntry';
import { createInitialInputs } from '../src/inputs/calculatorInputs';
import { selectSettledCalculation } from '../src/stores/selectCalculation';

/** Returns the calculation for a blank Calculator with the given inputs entered at `editedAt`. */
export function calculateSample({ unit = 'mgdl', bilirubinText, ...enteredInputs }, editedAt) {
  const inputs = {
    ...createInitialInputs({ defaultEdition: 'current', defaultUnit: unit }),
    ...enteredInputs,
    bilirubin: createEntry(unit, bilirubinText),
  };
  return selectSettledCalculation({ inputs, editedAt });
}
