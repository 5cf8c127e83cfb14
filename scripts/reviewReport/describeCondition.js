// How each fact and id of the rule tables reads to a clinician.
const FACT_NAMES = {
  edition: 'edition',
  gestWeeks: 'gestation in weeks',
  ageHours: 'age in hours',
  gapMgdl: 'mg/dL below the phototherapy threshold',
  treatmentHours: 'hours on phototherapy',
  measurementMethod: 'method',
  phototherapyStatus: 'phototherapy',
  recommendation: 'recommendation',
  followUpId: 'follow-up',
  riskZone: 'risk zone',
  cautionIds: 'caution',
  hasCaution: 'any caution',
  hasStopLevel: 'stop level known',
  isAtOrUnderStopLevel: 'at or under the stop level',
  isHomePhototherapyPossible: 'home phototherapy not ruled out',
  needsFrequentMonitoring: 'at or above the frequent monitoring level',
};

const VALUE_NAMES = {
  true: 'yes',
  false: 'no',
  null: 'none',
  current: '2022',
  previous: '2004',
  none: 'never',
  active: 'on now',
};
const OPERATOR_NAMES = { under: 'under', atLeast: 'at least', includes: 'is', excludes: 'is not' };

/** Writes camel-case names as words: "serumIn4To8Hours" is "serum in 4 to 8 hours". */
export function splitNames(text) {
  return text.replace(/\b[a-z]+[A-Z0-9]\w*/g, (name) =>
    name.replace(/[A-Z]|\d+/g, ' $&').toLowerCase(),
  );
}

function describeExpected(expected) {
  if (Array.isArray(expected)) return expected.map(describeExpected).join(' or ');
  if (expected === null || typeof expected !== 'object') {
    return VALUE_NAMES[expected] ?? splitNames(String(expected));
  }
  return Object.entries(expected)
    .map(([operator, operand]) => `${OPERATOR_NAMES[operator]} ${describeExpected(operand)}`)
    .join(' and ');
}

/** Writes a `when` condition of the guideline JSON in words. */
export function describeCondition(condition = {}) {
  const parts = Object.entries(condition).map(([factName, expected]) => {
    if (!FACT_NAMES[factName]) throw new Error(`FACT_NAMES has no entry for "${factName}".`);
    return `${FACT_NAMES[factName]}: ${describeExpected(expected)}`;
  });
  return parts.join('; ') || 'any';
}
