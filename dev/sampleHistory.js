import { createEntry } from '../src/inputs/bilirubinEntry';
import { createInitialInputs } from '../src/inputs/calculatorInputs';
import { createRecord } from '../src/stores/calculationRecord';
import { selectCalculation } from '../src/stores/selectCalculation';

const INTERVAL_MS = 5 * 3_600_000;

const SAMPLES = [
  { gestWeeks: 38, ageText: '48', value: '14.6', label: 'Cot 4' },
  { gestWeeks: 37, ageText: '62.5', value: '18.2', label: null },
  { gestWeeks: 38, ageText: '26', value: '10.9', label: 'Cot 4' },
  { gestWeeks: 40, ageText: '36', value: '6.2', label: null, edition: 'previous' },
  { gestWeeks: 35, ageText: '90', value: '362', label: null, unit: 'umol', neuroRisk: true },
  {
    gestWeeks: 39,
    ageText: '70',
    value: '16.8',
    label: 'Clinic, room 2',
    measurementMethod: 'transcutaneous',
  },
];

/** Returns `count` stored calculations, newest first, for screenshots, benchmarks and tests. */
export function createSampleHistory(count, newestAt) {
  return Array.from({ length: count }, (_, index) => {
    const { value, unit = 'mgdl', label, ...fields } = SAMPLES[index % SAMPLES.length];
    const createdAt = newestAt - index * INTERVAL_MS;
    const inputs = {
      ...createInitialInputs({ defaultEdition: 'current', defaultUnit: unit }),
      ...fields,
      bilirubin: createEntry(unit, value),
    };
    const calculation = selectCalculation({ inputs, editedAt: createdAt });
    const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    return { ...createRecord(calculation, { id, createdAt }), label };
  });
}
