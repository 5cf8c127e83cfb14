import { followUpRules } from '../guideline';
import { findMatchingRow, matchesCondition } from './conditions';

const { treatmentRules, untreatedRules, soonerRecheck } = followUpRules;

/** Lower is sooner. Every id outside `soonestFirst` shares the last rank. */
function getUrgencyRank(followUpId) {
  const index = soonerRecheck.soonestFirst.indexOf(followUpId);
  return index === -1 ? soonerRecheck.soonestFirst.length : index;
}

function applySoonerRecheck(followUpId, facts) {
  if (!matchesCondition(soonerRecheck.when, facts)) return followUpId;
  const rule = findMatchingRow(soonerRecheck.rules, facts);
  const isSooner = rule && getUrgencyRank(rule.followUpId) < getUrgencyRank(followUpId);
  return isSooner ? rule.followUpId : followUpId;
}

export function getFollowUpIds(facts) {
  const { followUpId, followUpWithRiskFactorsId } =
    findMatchingRow(treatmentRules, facts) ?? findMatchingRow(untreatedRules[facts.edition], facts);
  return {
    followUpId: applySoonerRecheck(followUpId, facts),
    followUpWithRiskFactorsId: followUpWithRiskFactorsId
      ? applySoonerRecheck(followUpWithRiskFactorsId, facts)
      : null,
  };
}
