import { areRiskZonesApplicable, readPercentiles } from '../engine';
import { editions, notices } from '../guideline';
import { formatGestWeeks, formatLevel, formatLevelNumber } from '../utils/formatValues';
import { joinParts } from '../utils/text';
import { describeMeasurement } from './describeInputs';
import { describeDistance, describeStopLevel, listThresholds } from './describeThresholds';

export function describeChartTitle({ input, thresholds }) {
  const riskText = `${input.neuroRisk ? 'with a' : 'no'} neurotoxicity risk factor`;
  return {
    group:
      input.edition === 'previous'
        ? notices.riskGroupNames[thresholds.photoCurve.group]
        : `${formatGestWeeks(input.gestWeeks)} weeks, ${riskText}`,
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
      hasSkinReading && 'Circle: serum. Diamond: skin.',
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
  return `Percentiles: 40th ${p40} · 75th ${p75} · 95th ${p95}`;
}

/** The chart's content in words, for screen readers. */
export function describeChartContent(calculation) {
  const { input, thresholds, advice } = calculation;
  const { unit } = input;
  const { group, edition } = describeChartTitle(calculation);
  const describeThreshold = ({ name, levelMgdl }) => {
    const distance = advice ? `, value ${describeDistance(input, levelMgdl)}` : '';
    return `${name} threshold ${formatLevel(levelMgdl, unit)}${distance}`;
  };
  return [
    `Nomogram of bilirubin by age in hours. ${edition}. ${group}`,
    ...input.earlierMeasurements.map((earlier) => `Earlier: ${describeMeasurement(earlier, unit)}`),
    advice ? describeMeasurement(input, unit) : `At ${input.ageHours} h`,
    ...listThresholds(thresholds, unit).map(describeThreshold),
    describeStopLevel(calculation),
    advice?.riskZone && `Risk zone: ${advice.riskZone.name}`,
  ]
    .filter(Boolean)
    .map((sentence) => (sentence.endsWith('.') ? sentence : `${sentence}.`))
    .join(' ');
}
