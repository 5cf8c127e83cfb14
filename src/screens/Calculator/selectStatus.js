import { describeThresholdAge } from '../../advice/describeThresholds';

const FIELD_NAMES = {
  birthAt: 'the birth time',
  age: 'the age',
  phototherapyStart: 'the phototherapy start',
  earlierMeasurements: 'the earlier values',
  bilirubin: 'the bilirubin',
};

function describeMissingInput({ gestWeeks, ageMode }, ageHours) {
  if (gestWeeks === null) {
    return ageHours === null
      ? { title: 'Start with the gestation', detail: 'Then enter the age and the bilirubin.' }
      : { title: 'Choose the gestation', detail: 'The thresholds depend on it.' };
  }
  const title = ageMode === 'hours' ? 'Enter the age' : 'Enter the birth and sample times';
  return { title, detail: 'The thresholds appear once the age is known.' };
}

/** Selects the headline for any stage: the recommendation, or the reason that there is none. */
export function selectStatus({ stage, inputs, ageHours, errors, advice, unitQuestion }) {
  switch (stage) {
    case 'result':
      return advice.headline;
    case 'unitQuestion':
      return { ...unitQuestion.headline, detail: 'Answer to see the result.' };
    case 'typing':
      return { tone: 'neutral', title: 'Checking…', detail: 'Finish typing for the result.' };
    case 'thresholds':
      return {
        tone: 'neutral',
        title: describeThresholdAge(ageHours),
        detail: 'Enter the bilirubin for a result.',
      };
    case 'invalid':
      return {
        tone: 'error',
        title: `Check ${FIELD_NAMES[Object.keys(errors)[0]]}`,
        detail: 'There is no result until it is corrected.',
      };
    default:
      return { tone: 'neutral', ...describeMissingInput(inputs, ageHours) };
  }
}
