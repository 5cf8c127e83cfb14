import { limits } from '../guideline';
import { interpolateCurve, selectCurves } from './curves';
import { getTreatmentTrend } from './trend';
import { offsetLevel } from './units';

/** Returns the three treatment thresholds on the given curves at `ageHours`. */
export function readThresholds({ photoCurve, exchangeCurve }, ageHours) {
  const exchangeThresholdMgdl = interpolateCurve(exchangeCurve, ageHours);
  return {
    photoThresholdMgdl: interpolateCurve(photoCurve, ageHours),
    escalationThresholdMgdl:
      exchangeCurve.edition === 'current'
        ? offsetLevel(exchangeThresholdMgdl, -limits.escalationBelowExchangeMgdl)
        : null,
    exchangeThresholdMgdl,
  };
}

/** Returns the level at which phototherapy begun at `startAgeHours` may stop, or null. */
export function getStopThreshold(photoCurve, startAgeHours) {
  if (photoCurve.edition !== 'current' || startAgeHours === null) return null;
  return offsetLevel(interpolateCurve(photoCurve, startAgeHours), -limits.stopBelowPhotoMgdl);
}

/** Returns the curves and thresholds for an infant, given its measurements in age order. */
export function calculateThresholds(input, measurements) {
  const treatmentTrend = getTreatmentTrend(measurements, input.phototherapyStartAgeHours);
  const selectedCurves = selectCurves(input, treatmentTrend.isRisingDuringPhototherapy);
  return {
    ...treatmentTrend,
    ...selectedCurves,
    ...readThresholds(selectedCurves, input.ageHours),
    stopThresholdMgdl: getStopThreshold(selectedCurves.photoCurve, input.phototherapyStartAgeHours),
  };
}
