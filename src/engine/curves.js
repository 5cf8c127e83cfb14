import { curves, limits } from '../guideline';
import { convertToTenths, roundHalfUp } from './units';

function findCurve(edition, kind, group) {
  return curves.find(
    (curve) => curve.edition === edition && curve.kind === kind && curve.group === group,
  );
}

export const ZONE_CURVES = {
  p40: findCurve('previous', 'zoneP40', 'all'),
  p75: findCurve('previous', 'zoneP75', 'all'),
  p95: findCurve('previous', 'zoneP95', 'all'),
};

function getPreviousGroup(gestWeeks, neuroRisk) {
  if (gestWeeks >= limits.termWeeks) return neuroRisk ? 'medium' : 'lower';
  return neuroRisk ? 'higher' : 'medium';
}

function getCurrentGroup(kind, gestWeeks, hasRisk) {
  const hasCurveForEveryWeek = kind === 'photo' && !hasRisk;
  const tableWeeks = hasCurveForEveryWeek ? gestWeeks : Math.min(gestWeeks, limits.termWeeks);
  return `${tableWeeks}w-${hasRisk ? 'withRisk' : 'noRisk'}`;
}

/** Returns the phototherapy and exchange ThresholdCurve for an infant. */
export function selectCurves({ edition, gestWeeks, neuroRisk }, isRisingDuringPhototherapy) {
  const selectCurve = (kind, hasRisk) => {
    const group =
      edition === 'current'
        ? getCurrentGroup(kind, gestWeeks, hasRisk)
        : getPreviousGroup(gestWeeks, hasRisk);
    return findCurve(edition, kind, group);
  };
  const usesLowerExchangeCurve = edition === 'current' && isRisingDuringPhototherapy;
  return {
    photoCurve: selectCurve('photo', neuroRisk),
    exchangeCurve: selectCurve('exchange', neuroRisk || usesLowerExchangeCurve),
  };
}

export function getTabulatedRange({ points }) {
  return { firstHour: points[0].hour, lastHour: points[points.length - 1].hour };
}

/** Binary search for the first point at or after `ageTenths`. Returns `points.length` if none. */
function findNextPointIndex(points, ageTenths) {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (points[middle].hour * 10 < ageTenths) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the curve's mg/dL at `ageHours`, rounded to 0.1. Beyond an end, holds the end value. */
export function interpolateCurve({ points }, ageHours) {
  const ageTenths = convertToTenths(ageHours);
  const nextIndex = findNextPointIndex(points, ageTenths);
  if (nextIndex === 0) return points[0].mgdl;
  if (nextIndex === points.length) return points[points.length - 1].mgdl;

  const before = points[nextIndex - 1];
  const after = points[nextIndex];
  const fraction = (ageTenths - before.hour * 10) / ((after.hour - before.hour) * 10);
  const beforeTenths = convertToTenths(before.mgdl);
  return roundHalfUp(beforeTenths + (convertToTenths(after.mgdl) - beforeTenths) * fraction) / 10;
}
