import { assessThresholds } from '../engine';
import { formatLevel, formatLevelNumber } from '../utils/formatValues';

/** Says what a neurotoxicity risk factor does to this infant's phototherapy threshold. */
export function describeRiskEffect({ edition, gestWeeks, neuroRisk, bilirubin }, ageHours) {
  if (gestWeeks === null || ageHours === null) {
    return 'Enter a gestation and an age to see what that means for this baby.';
  }
  const getThreshold = (hasRisk) =>
    assessThresholds({ edition, gestWeeks, ageHours, neuroRisk: hasRisk }).photoThresholdMgdl;
  const withRisk = formatLevelNumber(getThreshold(true), bilirubin.unit);
  const withoutRisk = formatLevel(getThreshold(false), bilirubin.unit);
  return neuroRisk
    ? `For this baby, phototherapy starts at ${withRisk} instead of ${withoutRisk}.`
    : `For this baby, phototherapy would start at ${withRisk} instead of ${withoutRisk}.`;
}
