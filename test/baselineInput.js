/** An engine input whose thresholds are 16.0, 22.0 and 24.0 mg/dL. */
export const BASELINE_INPUT = {
  edition: 'current',
  gestWeeks: 38,
  neuroRisk: false,
  ageHours: 48,
  bilirubinValue: 14.6,
  unit: 'mgdl',
  measurementMethod: 'serum',
  phototherapyStatus: 'none',
  phototherapyStartAgeHours: null,
  earlierMeasurements: [],
};

export function createSerumMeasurement(ageHours, bilirubinValue) {
  return { ageHours, bilirubinValue, unit: 'mgdl', measurementMethod: 'serum' };
}
