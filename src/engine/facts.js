import { limits } from '../guideline';
import { isHomePhototherapyPossible } from './recommendation';
import { getDistanceFromLevel, isAtOrAboveLevel, roundHalfUp } from './units';

/** Returns the facts that `when` conditions in the guideline JSON refer to by name. */
export function collectFacts(input, result, cautionIds) {
  const hasStopLevel = result.stopThresholdMgdl !== null;
  return {
    edition: input.edition,
    gestWeeks: input.gestWeeks,
    ageHours: input.ageHours,
    measurementMethod: input.measurementMethod,
    phototherapyStatus: input.phototherapyStatus,
    recommendation: result.recommendation,
    gapMgdl: result.photoThresholdDeltaMgdl,
    riskZone: result.riskZone,
    cautionIds,
    hasCaution: cautionIds.length > 0,
    hasStopLevel,
    treatmentHours:
      input.phototherapyStartAgeHours === null
        ? null
        : roundHalfUp(input.ageHours - input.phototherapyStartAgeHours, 1),
    isAtOrUnderStopLevel:
      hasStopLevel && getDistanceFromLevel(input, result.stopThresholdMgdl) <= 0,
    isHomePhototherapyPossible: isHomePhototherapyPossible(input, result.photoThresholdMgdl),
    needsFrequentMonitoring: isAtOrAboveLevel(input, limits.frequentMonitoringLevelMgdl),
  };
}
