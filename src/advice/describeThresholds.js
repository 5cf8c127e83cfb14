import { getDistanceFromLevel } from '../engine';
import { notices } from '../guideline';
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
  const exception = thresholds.isRisingDuringPhototherapy ? ` ${notices.stopLevelAfterRise}` : '';
  return `Stop level: ${level} in serum, for a start at ${input.phototherapyStartAgeHours} h.${exception}`;
}

/** For example "1.4 below". */
export function describeDistance(measurement, levelMgdl) {
  const distance = getDistanceFromLevel(measurement, levelMgdl);
  if (distance === 0) return 'at threshold';
  return `${formatNumber(Math.abs(distance), measurement.unit)} ${distance < 0 ? 'below' : 'above'}`;
}

/** Compares the value with the level that decided the result: "12.1 is 1.3 below 13.4 mg/dL". */
export function describeDecidingDistance(input, result) {
  const reachedThreshold = listThresholds(result, input.unit).find(
    ({ kind }) => kind === result.recommendation,
  );
  const isAtStopLevel = result.followUpId === 'stopPhototherapyOption';
  const levelMgdl = isAtStopLevel
    ? result.stopThresholdMgdl
    : (reachedThreshold?.levelMgdl ?? result.photoThresholdMgdl);
  const value = formatNumber(input.bilirubinValue, input.unit);
  return `${value} is ${describeDistance(input, levelMgdl)} ${formatLevel(levelMgdl, input.unit)}`;
}
