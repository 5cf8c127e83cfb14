import { limits } from '../guideline';
import { getDistanceFromLevel, isAtOrAboveLevel, offsetLevel } from './units';

export function getRecommendation(input, thresholds, gapMgdl) {
  const { photoThresholdMgdl, escalationThresholdMgdl, exchangeThresholdMgdl } = thresholds;
  if (isAtOrAboveLevel(input, exchangeThresholdMgdl)) return 'exchange';
  if (escalationThresholdMgdl !== null && isAtOrAboveLevel(input, escalationThresholdMgdl)) {
    return 'escalation';
  }
  if (isAtOrAboveLevel(input, photoThresholdMgdl)) return 'phototherapy';
  return gapMgdl <= limits.nearPhotoGapMgdl ? 'nearPhoto' : 'below';
}

export function isEmergency(recommendation) {
  return recommendation === 'escalation' || recommendation === 'exchange';
}

export function needsPhototherapy(recommendation) {
  return recommendation === 'phototherapy' || isEmergency(recommendation);
}

/** False when the inputs alone rule home phototherapy out; the clinician judges the rest. */
export function isHomePhototherapyPossible(input, photoThresholdMgdl) {
  const highestLevelMgdl = offsetLevel(photoThresholdMgdl, limits.homePhototherapyMaxAboveMgdl);
  return (
    input.edition === 'current' &&
    input.gestWeeks >= limits.termWeeks &&
    input.ageHours >= limits.homePhototherapyMinAgeHours &&
    !input.neuroRisk &&
    input.phototherapyStatus === 'none' &&
    getDistanceFromLevel(input, highestLevelMgdl) <= 0
  );
}
