import { getDistanceFromLevel } from '../engine';
import { formatLevel, formatLevelNumber, formatNumber, UNIT_LABELS } from '../utils/formatValues';

const THRESHOLD_KINDS = [
  { kind: 'phototherapy', name: 'Phototherapy', resultKey: 'photoThresholdMgdl' },
  { kind: 'escalation', name: 'Escalation', resultKey: 'escalationThresholdMgdl' },
  { kind: 'exchange', name: 'Exchange', resultKey: 'exchangeThresholdMgdl' },
];

/** Lists the edition's thresholds, mildest first, as displayed in `unit`. */
export function listThresholds(thresholds, unit) {
  return THRESHOLD_KINDS.filter(({ resultKey }) => thresholds[resultKey] !== null).map(
    ({ kind, name, resultKey }) => ({
      kind,
      name,
      levelMgdl: thresholds[resultKey],
      valueText: formatLevelNumber(thresholds[resultKey], unit),
      unitLabel: UNIT_LABELS[unit],
    }),
  );
}

export function describeStopLevel({ input, thresholds }) {
  if (thresholds === null || thresholds.stopThresholdMgdl === null) return null;
  const level = formatLevel(thresholds.stopThresholdMgdl, input.unit);
  return `Stop level: ${level}, for a start at ${input.phototherapyStartAgeHours} h`;
}

/** For example "1.4 below". */
export function describeDistance(measurement, levelMgdl) {
  const distance = getDistanceFromLevel(measurement, levelMgdl);
  if (distance === 0) return 'at threshold';
  return `${formatNumber(Math.abs(distance), measurement.unit)} ${distance < 0 ? 'below' : 'above'}`;
}

/** Compares the value with the threshold that decided the result: "12.1 is 1.3 below 13.4 mg/dL". */
export function describeDecidingDistance(input, result) {
  const thresholds = listThresholds(result, input.unit);
  const { levelMgdl, valueText, unitLabel } =
    thresholds.find(({ kind }) => kind === result.recommendation) ?? thresholds[0];
  const distanceText = describeDistance(input, levelMgdl);
  return `${formatNumber(input.bilirubinValue, input.unit)} is ${distanceText} ${valueText} ${unitLabel}`;
}
