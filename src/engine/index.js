import { getCautionIds } from './cautions';
import { collectFacts } from './facts';
import { getFollowUpIds } from './followUp';
import { getRecommendation } from './recommendation';
import { getRiskZone } from './riskZone';
import { calculateThresholds } from './thresholds';
import { calculateRiseRate } from './trend';
import { convertMeasurement, offsetLevel } from './units';
import { validateAssessmentInput, validateInfant } from './validation';

export { calculateAgeHours, HOURS_PER_DAY, MILLISECONDS_PER_HOUR } from './age';
export { filterMatchingRows, findMatchingRow, matchesCondition } from './conditions';
export { getTabulatedRange, ZONE_CURVES } from './curves';
export { isEmergency, needsPhototherapy } from './recommendation';
export { areRiskZonesApplicable, readPercentiles } from './riskZone';
export { getStopThreshold, readThresholds } from './thresholds';
export {
  convertBilirubin,
  convertMeasurement,
  getDistanceFromLevel,
  isPossibleUnitMismatch,
  roundHalfUp,
  UNIT_DECIMAL_COUNTS,
} from './units';
export { EDITIONS, UNITS } from './validation';

/**
 * Assesses one bilirubin measurement. docs/clinical-rules.md lists the inputs and the result.
 *
 * @throws {RangeError} For an input outside its range; the message names parameter and value.
 */
export function assessBilirubin(uncheckedInput) {
  const input = validateAssessmentInput(uncheckedInput);
  const { earlierMeasurements } = input;
  const latestEarlierMeasurement = earlierMeasurements[earlierMeasurements.length - 1] ?? null;

  const thresholds = calculateThresholds(input, [...earlierMeasurements, input]);
  const bilirubinMgdl = convertMeasurement(input, 'mgdl');
  const photoThresholdDeltaMgdl = offsetLevel(thresholds.photoThresholdMgdl, -bilirubinMgdl);
  const result = {
    ...thresholds,
    bilirubinMgdl,
    photoThresholdDeltaMgdl,
    recommendation: getRecommendation(input, thresholds, photoThresholdDeltaMgdl),
    riskZone: getRiskZone(input),
    latestEarlierMeasurement,
    riseRateMgdlPerHour:
      latestEarlierMeasurement && calculateRiseRate(latestEarlierMeasurement, input),
  };

  const cautionIds = getCautionIds(input, result);
  const facts = collectFacts(input, result, cautionIds);
  const followUpIds = getFollowUpIds(facts);
  return { ...result, cautionIds, ...followUpIds, facts: { ...facts, ...followUpIds } };
}

/** Returns the curves and thresholds for the same input without a current measurement. */
export function assessThresholds(uncheckedInput) {
  const input = validateInfant(uncheckedInput);
  return calculateThresholds(input, input.earlierMeasurements);
}
