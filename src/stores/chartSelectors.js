import { areRiskZonesApplicable } from '../engine';

/** Selects what the chart's curves depend on, which excludes the bilirubin value. */
export function selectChartCurves({ input, thresholds }) {
  if (thresholds === null) return null;
  return {
    photoCurve: thresholds.photoCurve,
    exchangeCurve: thresholds.exchangeCurve,
    stopThresholdMgdl: thresholds.stopThresholdMgdl,
    phototherapyStartAgeHours: input.phototherapyStartAgeHours,
    showsRiskZones: areRiskZonesApplicable(input),
    unit: input.unit,
  };
}

/** Selects the measurements to plot, in age order. There are none until a result is shown. */
export function selectChartMeasurements({ input, result }) {
  return result === null ? [] : [...input.earlierMeasurements, input];
}

export function selectChartAges({ ageHours, inputs }) {
  return { ageHours, earliestHours: inputs.earlierMeasurements[0]?.ageHours ?? ageHours };
}
