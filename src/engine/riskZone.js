import { getTabulatedRange, interpolateCurve, ZONE_CURVES } from './curves';
import { isAtOrAboveLevel } from './units';

export function areRiskZonesApplicable({ edition, phototherapyStatus }) {
  return edition === 'previous' && phototherapyStatus === 'none';
}

/** Returns the percentile levels in mg/dL at `ageHours`, or null outside the published tracks. */
export function readPercentiles(ageHours) {
  const { firstHour, lastHour } = getTabulatedRange(ZONE_CURVES.p40);
  if (ageHours < firstHour || ageHours > lastHour) return null;
  return {
    p40: interpolateCurve(ZONE_CURVES.p40, ageHours),
    p75: interpolateCurve(ZONE_CURVES.p75, ageHours),
    p95: interpolateCurve(ZONE_CURVES.p95, ageHours),
  };
}

export function getRiskZone(input) {
  const percentiles = areRiskZonesApplicable(input) ? readPercentiles(input.ageHours) : null;
  if (percentiles === null) return null;
  if (isAtOrAboveLevel(input, percentiles.p95)) return 'high';
  if (isAtOrAboveLevel(input, percentiles.p75)) return 'highIntermediate';
  if (isAtOrAboveLevel(input, percentiles.p40)) return 'lowIntermediate';
  return 'low';
}
