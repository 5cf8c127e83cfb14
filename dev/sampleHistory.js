import { MILLISECONDS_PER_HOUR } from '../src/engine';
import { createRecord } from '../src/stores/calculationRecord';
import { calculateSample } from './calculateSample';

const INTERVAL_MS = 5 * MILLISECONDS_PER_HOUR;

const SAMPLES = [
  { gestWeeks: 38, ageText: '48', bilirubinText: '14.6', label: 'Cot 4' },
  { gestWeeks: 37, ageText: '62.5', bilirubinText: '18.2', label: null },
  { gestWeeks: 38, ageText: '26', bilirubinText: '10.9', label: 'Cot 4' },
  { gestWeeks: 40, ageText: '36', bilirubinText: '6.2', label: null, edition: 'previous' },
  {
    gestWeeks: 35,
    ageText: '90',
    bilirubinText: '362',
    label: null,
    unit: 'umol',
    neuroRisk: true,
  },
  {
    gestWeeks: 39,
    ageText: '70',
    bilirubinText: '16.8',
    label: 'Clinic, room 2',
    measurementMethod: 'transcutaneous',
  },
];

/** Returns `count` stored calculations, newest first, for screenshots, benchmarks and tests. */
export function createSampleHistory(count, newestAt) {
  return Array.from({ length: count }, (_, index) => {
    const { label, ...inputs } = SAMPLES[index % SAMPLES.length];
    const createdAt = newestAt - index * INTERVAL_MS;
    const calculation = calculateSample(inputs, createdAt);
    const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    return { ...createRecord(calculation, { id, createdAt }), label };
  });
}
