import { getDistanceFromLevel } from '../engine';
import { notices, phrases } from '../guideline';
import {
  formatCount,
  formatLevel,
  formatLevelNumber,
  formatNumber,
  UNIT_LABELS,
} from '../utils/formatValues';
import { fillPhrase, joinParts } from '../utils/text';

const THRESHOLD_KINDS = [
  { kind: 'phototherapy', resultKey: 'photoThresholdMgdl' },
  { kind: 'escalation', resultKey: 'escalationThresholdMgdl' },
  { kind: 'exchange', resultKey: 'exchangeThresholdMgdl' },
];

/** Lists the edition's thresholds, mildest first, as displayed in `unit`. */
export function listThresholds(thresholds, unit) {
  return THRESHOLD_KINDS.filter(({ resultKey }) => thresholds[resultKey] !== null).map(
    ({ kind, resultKey }) => ({
      kind,
      name: phrases.thresholdNames[kind],
      levelMgdl: thresholds[resultKey],
      valueText: formatLevelNumber(thresholds[resultKey], unit),
      unitLabel: UNIT_LABELS[unit],
    }),
  );
}

export function describeThresholdAge(ageHours) {
  return fillPhrase(phrases.thresholdsAtAge, { age: formatCount(ageHours, 'hour') });
}

export function describeStopLevel({ input, thresholds }) {
  if (thresholds === null || thresholds.stopThresholdMgdl === null) return null;
  const sentence = fillPhrase(phrases.stopLevel, {
    level: formatLevel(thresholds.stopThresholdMgdl, input.unit),
    startHours: input.phototherapyStartAgeHours,
  });
  return joinParts(
    [sentence, thresholds.isRisingDuringPhototherapy && notices.stopLevelAfterRise],
    ' ',
  );
}

/** For example "1.4 below". */
export function describeDistance(measurement, levelMgdl) {
  const distance = getDistanceFromLevel(measurement, levelMgdl);
  if (distance === 0) return phrases.distance.equal;
  const amount = formatNumber(Math.abs(distance), measurement.unit);
  return fillPhrase(distance < 0 ? phrases.distance.below : phrases.distance.above, { amount });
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
  return fillPhrase(phrases.distance.fromDecidingLevel, {
    value: formatNumber(input.bilirubinValue, input.unit),
    distance: describeDistance(input, levelMgdl),
    level: formatLevel(levelMgdl, input.unit),
  });
}
