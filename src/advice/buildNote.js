import { isEmergency } from '../engine';
import { editions, notices, phrases } from '../guideline';
import { formatRecordDateTime } from '../utils/formatTimes';
import { formatAgeInDays, formatGestWeeks, formatLevel } from '../utils/formatValues';
import { convertToAscii, fillPhrase, joinParts } from '../utils/text';
import { describeClockWindow } from './describeFollowUps';
import { describeMeasurement, describePhototherapy, describeValue } from './describeInputs';
import { describeDistance, describeStopLevel, listThresholds } from './describeThresholds';

const { note } = phrases;

function listInputLines(inputs, input, formatTimestamp) {
  const { ageHours, gestWeeks, neuroRisk, unit } = input;
  const earlierTexts = input.earlierMeasurements.map((earlier) =>
    describeMeasurement(earlier, unit),
  );
  return [
    fillPhrase(neuroRisk ? note.withRisk : note.withoutRisk, { weeks: formatGestWeeks(gestWeeks) }),
    inputs.ageMode === 'times' &&
      fillPhrase(note.times, {
        birthTime: formatTimestamp(inputs.birthAt),
        sampleTime: formatTimestamp(inputs.sampleAt),
      }),
    fillPhrase(note.age, {
      ageHours,
      ageInDays: formatAgeInDays(ageHours),
      phototherapy: describePhototherapy(input) ?? note.noPhototherapy,
    }),
    fillPhrase(note.value, { value: describeValue(input, unit) }),
    earlierTexts.length > 0 && fillPhrase(note.earlier, { measurements: earlierTexts.join('; ') }),
  ];
}

function listThresholdLines(input, result) {
  return [
    ...listThresholds(result, input.unit).map(({ name, levelMgdl }) =>
      fillPhrase(note.threshold, {
        name,
        level: formatLevel(levelMgdl, input.unit),
        distance: describeDistance(input, levelMgdl),
      }),
    ),
    describeStopLevel({ input, thresholds: result }),
  ];
}

function formatFollowUpLine(followUp, inputs, formatTimestamp) {
  const { qualifier, title, detail, listItems, window } = followUp;
  const clockWindow = describeClockWindow(window, inputs, formatTimestamp);
  const label = joinParts([note.followUp, qualifier.toLowerCase()], ' ');
  const heading = joinParts([title, clockWindow && `(${clockWindow})`], ' ');
  return joinParts([`${label}: ${heading}.`, detail, ...listItems], ' ');
}

/** Returns the plain-ASCII note for the medical record. */
export function buildNote({ inputs, input, result, advice }, clock24) {
  const formatTimestamp = (timestamp) => formatRecordDateTime(timestamp, clock24);
  const { trend, riskZone } = advice;
  const lines = [
    fillPhrase(note.title, { edition: editions[input.edition].title }),
    ...listInputLines(inputs, input, formatTimestamp),
    trend && fillPhrase(note.trend, trend),
    ...listThresholdLines(input, result),
    riskZone && fillPhrase(note.riskZone, riskZone),
    fillPhrase(note.recommendation, advice.headline),
    ...advice.followUps.map((followUp) => formatFollowUpLine(followUp, inputs, formatTimestamp)),
    advice.followUpFootnote,
    ...advice.cautions.map((caution) => fillPhrase(note.caution, caution)),
    isEmergency(result.recommendation) && joinParts([note.emergencySteps, ...advice.steps], ' '),
    notices.decisionSupport,
  ];
  return convertToAscii(joinParts(lines, '\n'));
}
