import { areRiskZonesApplicable, readPercentiles } from '../engine';
import { editions, notices, phrases } from '../guideline';
import { formatGestWeeks, formatLevel, formatLevelNumber } from '../utils/formatValues';
import { fillPhrase, joinParts } from '../utils/text';
import { describeMeasurement } from './describeInputs';
import { describeDistance, describeStopLevel, listThresholds } from './describeThresholds';

const { chart, spokenChart } = phrases;

export function describeChartTitle({ input, thresholds }) {
  const groupPhrase = input.neuroRisk ? chart.groupWithRisk : chart.groupWithoutRisk;
  return {
    group:
      input.edition === 'previous'
        ? notices.riskGroupNames[thresholds.photoCurve.group]
        : fillPhrase(groupPhrase, { weeks: formatGestWeeks(input.gestWeeks) }),
    edition: editions[input.edition].title,
    loweredCurvesNote:
      input.edition === 'current' && thresholds.isRisingDuringPhototherapy
        ? notices.chartLoweredCurves
        : null,
  };
}

/** Explains the line styles and marker shapes that the chart uses. */
export function describeChartStyles({ input }) {
  const hasSkinReading = [...input.earlierMeasurements, input].some(
    ({ measurementMethod }) => measurementMethod === 'transcutaneous',
  );
  return joinParts(
    [
      notices.chartFirstDay,
      input.edition === 'previous' && notices.chartHeld,
      hasSkinReading && chart.markerShapes,
    ],
    '\n',
  );
}

/** Reads out the stop level or the percentile tracks at `hour`, or null if neither applies. */
export function describeOtherCurves({ input, thresholds }, hour) {
  if (input.edition === 'current') return describeStopLevel({ input, thresholds });
  if (!areRiskZonesApplicable(input)) return notices.noRiskZoneByPhototherapy;
  const percentiles = readPercentiles(hour);
  if (percentiles === null) return notices.noRiskZoneByAge;
  const [p40, p75, p95] = Object.values(percentiles).map((mgdl) =>
    formatLevelNumber(mgdl, input.unit),
  );
  return fillPhrase(chart.percentiles, { p40, p75, p95 });
}

/** The chart's content in words, for screen readers. */
export function describeChartContent(calculation) {
  const { input, thresholds, advice } = calculation;
  const { unit } = input;

  const describeThreshold = ({ name, levelMgdl }) => {
    const level = formatLevel(levelMgdl, unit);
    if (!advice) return fillPhrase(spokenChart.threshold, { name, level });
    const distance = describeDistance(input, levelMgdl);
    return fillPhrase(spokenChart.thresholdWithValue, { name, level, distance });
  };
  return [
    fillPhrase(spokenChart.title, describeChartTitle(calculation)),
    ...input.earlierMeasurements.map((earlier) =>
      fillPhrase(spokenChart.earlier, { measurement: describeMeasurement(earlier, unit) }),
    ),
    advice ? describeMeasurement(input, unit) : fillPhrase(spokenChart.age, input),
    ...listThresholds(thresholds, unit).map(describeThreshold),
    describeStopLevel(calculation),
    advice?.riskZone && fillPhrase(spokenChart.riskZone, advice.riskZone),
  ]
    .filter(Boolean)
    .map((sentence) => (sentence.endsWith('.') ? sentence : `${sentence}.`))
    .join(' ');
}
