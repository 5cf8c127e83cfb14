import { assessBilirubin, calculateAgeHours } from '../engine';
import { provenance } from '../guideline';
import { confirmEntryUnit, createEntry } from '../inputs/bilirubinEntry';
import { formatNumber } from '../utils/formatValues';

const SCHEMA_VERSION = 1;
export const MAX_LABEL_LENGTH = 40;

const formatIsoTime = (timestamp) =>
  timestamp === null ? null : new Date(timestamp).toISOString();
const parseIsoTime = (text) => (text === null ? null : Date.parse(text));
const isIsoTime = (text) => typeof text === 'string' && !Number.isNaN(Date.parse(text));

/** Returns the stored form of a calculation. docs/privacy-and-data.md describes the format. */
export function createRecord({ inputs, input, result, advice }, { id, createdAt }) {
  const formatEnteredTime = (timestamp) =>
    inputs.ageMode === 'times' ? formatIsoTime(timestamp) : null;
  const { isUnitInDoubt, ...engineInput } = input;
  return {
    schemaVersion: SCHEMA_VERSION,
    tableVersion: provenance.tableVersion,
    id,
    createdAt: formatIsoTime(createdAt),
    ...engineInput,
    ageMode: inputs.ageMode,
    birthAt: formatEnteredTime(inputs.birthAt),
    sampleAt: formatEnteredTime(inputs.sampleAt),
    phototherapyStartAt:
      input.phototherapyStatus === 'active' ? formatEnteredTime(inputs.phototherapyStartAt) : null,
    earlierMeasurements: input.earlierMeasurements.map((measurement) => ({
      ...measurement,
      sampleAt: formatEnteredTime(measurement.sampleAt),
    })),
    bilirubinMgdl: result.bilirubinMgdl,
    photoThresholdMgdl: result.photoThresholdMgdl,
    escalationThresholdMgdl: result.escalationThresholdMgdl,
    exchangeThresholdMgdl: result.exchangeThresholdMgdl,
    riskZone: result.riskZone,
    recommendation: result.recommendation,
    followUpText: advice.followUps
      .map(({ qualifier, title }) => (qualifier ? `${qualifier}: ${title}` : title))
      .join('; '),
    label: null,
  };
}

/** True when every stored time gives the age stored with it, so the row and the card agree. */
function hasConsistentTimes(record) {
  const matchesAge = (time, ageHours) =>
    isIsoTime(time) && calculateAgeHours(Date.parse(record.birthAt), Date.parse(time)) === ageHours;
  const areEarlierTimesConsistent = record.earlierMeasurements.every(
    ({ sampleAt, ageHours }) => sampleAt === null || matchesAge(sampleAt, ageHours),
  );
  if (record.ageMode === 'hours') return areEarlierTimesConsistent;
  return (
    record.ageMode === 'times' &&
    areEarlierTimesConsistent &&
    matchesAge(record.sampleAt, record.ageHours) &&
    (record.phototherapyStartAgeHours === null ||
      matchesAge(record.phototherapyStartAt, record.phototherapyStartAgeHours))
  );
}

// The engine would apply a default for each of these, which a damaged record must not get.
const FIELDS_WITH_DEFAULTS = [
  'measurementMethod',
  'phototherapyStatus',
  'phototherapyStartAgeHours',
  'earlierMeasurements',
];

/** `records` may hold invalid stored values, such as null. */
export function findRecord(records, id) {
  return records.find((record) => record?.id === id);
}

export function getRecordTime(record) {
  return isIsoTime(record?.createdAt) ? Date.parse(record.createdAt) : null;
}

/** Returns the engine's result for any stored value, or null when it is not a valid record. */
export function assessRecord(record) {
  const hasValidMetadata =
    record?.schemaVersion === SCHEMA_VERSION &&
    typeof record.id === 'string' &&
    getRecordTime(record) !== null &&
    (record.label === null || typeof record.label === 'string') &&
    FIELDS_WITH_DEFAULTS.every((name) => record[name] !== undefined);
  if (!hasValidMetadata) return null;
  try {
    // Saving is possible only after the unit question is answered.
    const result = assessBilirubin({ ...record, isUnitInDoubt: false });
    return hasConsistentTimes(record) ? result : null;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** Returns the Calculator inputs for a record that assessRecord accepts. */
export function restoreInputs(record) {
  const isHoursMode = record.ageMode === 'hours';
  const restoreAgeText = (ageHours) => (isHoursMode && ageHours !== null ? String(ageHours) : '');
  const restoreTime = (text) => (isHoursMode ? null : parseIsoTime(text ?? null));
  return {
    edition: record.edition,
    gestWeeks: record.gestWeeks,
    ageMode: record.ageMode,
    ageText: restoreAgeText(record.ageHours),
    birthAt: restoreTime(record.birthAt),
    sampleAt: restoreTime(record.sampleAt),
    bilirubin: confirmEntryUnit(
      createEntry(record.unit, formatNumber(record.bilirubinValue, record.unit)),
    ),
    measurementMethod: record.measurementMethod,
    neuroRisk: record.neuroRisk,
    phototherapyStatus: record.phototherapyStatus,
    phototherapyStartText: restoreAgeText(record.phototherapyStartAgeHours),
    phototherapyStartAt: restoreTime(record.phototherapyStartAt),
    earlierMeasurements: record.earlierMeasurements.map((measurement) => ({
      ...measurement,
      sampleAt: restoreTime(measurement.sampleAt),
    })),
  };
}
