import { assessThresholds } from '../engine';
import { phrases } from '../guideline';
import { formatLevel, formatLevelNumber } from '../utils/formatValues';
import { fillPhrase } from '../utils/text';

const { effectWhenOn, effectWhenOff, effectUnknown } = phrases.riskSwitch;

/** Says what a neurotoxicity risk factor does to this infant's phototherapy threshold. */
export function describeRiskEffect({ edition, gestWeeks, neuroRisk, bilirubin }, ageHours) {
  if (gestWeeks === null || ageHours === null) return effectUnknown;
  const getThreshold = (hasRisk) =>
    assessThresholds({ edition, gestWeeks, ageHours, neuroRisk: hasRisk }).photoThresholdMgdl;
  return fillPhrase(neuroRisk ? effectWhenOn : effectWhenOff, {
    withRisk: formatLevelNumber(getThreshold(true), bilirubin.unit),
    withoutRisk: formatLevel(getThreshold(false), bilirubin.unit),
  });
}
