import { isEmergency } from '../engine';
import { editions, notices } from '../guideline';
import { formatRecordDateTime } from '../utils/formatTimes';
import { formatAgeInDays, formatGestWeeks } from '../utils/formatValues';
import { convertToAscii, joinParts } from '../utils/text';
import { describeClockWindow } from './describeFollowUps';
import { describeMeasurement, describePhototherapy, describeValue } from './describeInputs';
import { describeDistance, describeStopLevel, listThresholds } from './describeThresholds';

function listInputLines(inputs, input, formatTimestamp) {
  const earlierTexts = input.earlierMeasurements.map((measurement) =>
    describeMeasurement(measurement, input.unit),
  );
  return [
    `Gestation: ${formatGestWeeks(input.gestWeeks)} wk. Neurotoxicity risk factor: ${input.neuroRisk ? 'yes' : 'no'}.`,
    inputs.ageMode === 'times' &&
      `Born ${formatTimestamp(inputs.birthAt)}; sampled ${formatTimestamp(inputs.sampleAt)}.`,
    `Age: ${input.ageHours} h (${formatAgeInDays(input.ageHours)}); ${describePhototherapy(input) ?? 'never had phototherapy'}.`,
    `Total bilirubin: ${describeValue(input, input.unit)}.`,
    earlierTexts.length > 0 && `Earlier: ${earlierTexts.join('; ')}.`,
  ];
}

function listThresholdLines(input, result) {
  return [
    ...listThresholds(result, input.unit).map(
      ({ name, valueText, unitLabel, levelMgdl }) =>
        `${name} threshold: ${valueText} ${unitLabel} (value is ${describeDistance(input, levelMgdl)}).`,
    ),
    describeStopLevel({ input, thresholds: result }),
  ];
}

function formatFollowUpLine(followUp, inputs, formatTimestamp) {
  const { qualifier, title, detail, listItems, window } = followUp;
  const clockWindow = describeClockWindow(window, inputs, formatTimestamp);
  const label = joinParts(['Follow-up', qualifier.toLowerCase()], ' ');
  const heading = joinParts([title, clockWindow && `(${clockWindow})`], ' ');
  return joinParts([`${label}: ${heading}.`, detail, ...listItems], ' ');
}

/** Returns the plain-ASCII note for the medical record. */
export function buildNote({ inputs, input, result, advice }, clock24) {
  const formatTimestamp = (timestamp) => formatRecordDateTime(timestamp, clock24);
  const { trend, riskZone } = advice;
  const lines = [
    `Bilimark: ${editions[input.edition].title}`,
    ...listInputLines(inputs, input, formatTimestamp),
    trend && `Trend: ${trend.title}. ${trend.detail}`,
    ...listThresholdLines(input, result),
    riskZone && `Risk zone: ${riskZone.name}. ${riskZone.detail}`,
    `Recommendation: ${advice.headline.title}.`,
    ...advice.followUps.map((followUp) => formatFollowUpLine(followUp, inputs, formatTimestamp)),
    advice.followUpFootnote,
    ...advice.cautions.map(({ title, detail }) => `Caution: ${title}. ${detail}`),
    isEmergency(result.recommendation) && joinParts(['Emergency steps:', ...advice.steps], ' '),
    notices.decisionSupport,
  ];
  return convertToAscii(joinParts(lines, '\n'));
}
