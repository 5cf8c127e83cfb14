import { cautions, limits } from '../guideline';
import { getTabulatedRange, selectCurves } from './curves';
import { isEmergency, needsPhototherapy } from './recommendation';
import { readThresholds } from './thresholds';
import { isAtOrAboveLevel, offsetLevel } from './units';

const isSkinReading = (input) => input.measurementMethod === 'transcutaneous';
const isFirstDay = (input) => input.ageHours < limits.firstDayHours;

function getEscalationThresholdIfRising(input) {
  return readThresholds(selectCurves(input, true), input.ageHours).escalationThresholdMgdl;
}

function getRapidRiseRate({ ageHours }) {
  return ageHours <= limits.firstDayHours
    ? limits.rapidRiseFirstDayMgdlPerHour
    : limits.rapidRiseLaterMgdlPerHour;
}

// One predicate for each id in cautions.json, called with the input and the result so far.
const CAUTION_PREDICATES = {
  medicalEmergency: (input, { recommendation }) => isEmergency(recommendation),

  immediateExchange: (input, { exchangeThresholdMgdl }) =>
    input.edition === 'previous' &&
    isAtOrAboveLevel(input, offsetLevel(exchangeThresholdMgdl, limits.immediateExchangeAboveMgdl)),

  nearExchangeThreshold: (input, { exchangeThresholdMgdl, recommendation }) =>
    input.edition === 'previous' &&
    !isEmergency(recommendation) &&
    isAtOrAboveLevel(input, offsetLevel(exchangeThresholdMgdl, -limits.nearExchangeBelowMgdl)),

  possibleUnitMismatch: (input) => input.isUnitInDoubt,

  confirmWithSerum: (input, { photoThresholdMgdl }) =>
    isSkinReading(input) &&
    (isAtOrAboveLevel(input, offsetLevel(photoThresholdMgdl, -limits.confirmSkinBelowPhotoMgdl)) ||
      isAtOrAboveLevel(input, limits.confirmSkinLevelMgdl)),

  transcutaneousUnreliable: (input) => isSkinReading(input) && input.phototherapyStatus !== 'none',

  risingDuringPhototherapy: (input, result) => result.isRisingDuringPhototherapy,

  trendUnknownDuringPhototherapy: (input, { isTreatmentTrendKnown, recommendation }) =>
    input.edition === 'current' &&
    input.phototherapyStatus === 'active' &&
    !isTreatmentTrendKnown &&
    !isEmergency(recommendation) &&
    isAtOrAboveLevel(input, getEscalationThresholdIfRising(input)),

  rapidRise: (input, { riseRateMgdlPerHour }) =>
    riseRateMgdlPerHour !== null && riseRateMgdlPerHour >= getRapidRiseRate(input),

  mixedMethods: (input, { latestEarlierMeasurement }) =>
    latestEarlierMeasurement !== null &&
    latestEarlierMeasurement.measurementMethod !== input.measurementMethod,

  possibleHemolysis: (input, { recommendation }) =>
    isFirstDay(input) && needsPhototherapy(recommendation),

  uncertainExchangeThreshold: (input, { recommendation }) =>
    isFirstDay(input) && isEmergency(recommendation),

  before12Hours: (input, { recommendation }) =>
    input.ageHours < limits.earlySampleHours &&
    input.phototherapyStatus === 'none' &&
    !needsPhototherapy(recommendation),

  beforeFirstHour: (input, { photoCurve }) =>
    input.edition === 'current' && input.ageHours < getTabulatedRange(photoCurve).firstHour,

  beyondPublishedChart: (input, { photoCurve }) =>
    input.edition === 'previous' && input.ageHours > getTabulatedRange(photoCurve).lastHour,
};

/** Returns the ids of the cautions that apply, in the order of cautions.json. */
export function getCautionIds(input, result) {
  return cautions.map(({ id }) => id).filter((id) => CAUTION_PREDICATES[id](input, result));
}
