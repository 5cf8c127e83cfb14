import { screen } from '@testing-library/react-native';
import { createSampleHistory } from '../../dev/sampleHistory';
import { createSerumMeasurement } from '../baselineInput';
import {
  createStorage,
  enterBaby,
  enterTimes,
  getCard,
  getField,
  getHeadline,
  getTextContent,
  getThreshold,
  launchApp,
  openHistoryEntry,
  openNomogram,
  pickTime,
  pressButton,
  queryResult,
  restartApp,
  returnAfterMinutes,
  selectOption,
  typeInto,
} from '../appDriver';
import { getLineVertices, matchPosition, queryInChart } from '../chartGeometry';
import { NOW } from '../fakeServices';

async function enterRepeat(age, value) {
  await typeInto('age', age);
  await typeInto('bilirubin', value);
}

async function enterRapidRise() {
  await enterBaby({ age: '24', value: '8.0' });
  await pressButton('Repeat value');
  await enterRepeat('48', '14.0');
}

async function enterRiseDuringPhototherapy() {
  await enterBaby({ age: '38', value: '17.5' });
  await pressButton('Repeat value');
  await pressButton('Yes, at the time of this sample');
  await enterRepeat('48', '19.0');
}

function enterStopLevel() {
  return enterBaby({ options: ['On now'], start: '48', age: '70', value: '14.0' });
}

async function addEarlierValue(age, value, options = []) {
  await pressButton('Compare with an earlier value');
  for (const option of options) await selectOption(option);
  await typeInto('earlierAge', age);
  await typeInto('earlierBilirubin', value);
  await pressButton('Add value');
}

describe('Repeat value', () => {
  beforeEach(() => launchApp());

  test('8.0 at 24 h, then 14.0 at 48 h, is a rapid rise of 0.25 per hour', async () => {
    await enterRapidRise();

    expect(getCard()).toHaveTextContent(
      /Rapid rise.*Rising 0.25 mg\/dL per hourUp 6.0 mg\/dL over 24 hours/,
    );
  });

  test('the chart joins the two points', async () => {
    await enterRapidRise();

    await openNomogram();

    expect(queryInChart().getAllByTestId('chart-circle')).toHaveLength(2);
    expect(getLineVertices('trend')).toEqual([matchPosition(24, 8), matchPosition(48, 14)]);
  });

  test('a rise during phototherapy escalates at a threshold of 18.1', async () => {
    await enterRiseDuringPhototherapy();

    expect(getHeadline()).toHaveTextContent('Escalate care now');
    expect(getThreshold('escalation')).toHaveTextContent(/18.1/);
    expect(getCard()).toHaveTextContent(/Rising despite phototherapy.*Stop level: 12.5 mg\/dL/);
  });

  test('after such a rise, the chart draws the lower curves and the stop level', async () => {
    await enterRiseDuringPhototherapy();

    await openNomogram();

    expect(getLineVertices('escalation')).toContainEqual(matchPosition(48, 18.1));
    expect(getLineVertices('stop')).toContainEqual(matchPosition(38, 12.5));
    expect(screen.getByText(/use the lower, with-risk curves/)).toBeOnTheScreen();
  });

  test('at the stop level, phototherapy may stop, with the rebound check', async () => {
    await enterStopLevel();

    expect(getCard()).toHaveTextContent(
      /Phototherapy may stop.*14.0 mg\/dL reached.*Rebound check/,
    );
  });

  test('phototherapy is not assumed to have started', async () => {
    await enterBaby({ age: '38', value: '17.5' });
    await pressButton('Repeat value');

    await pressButton('No, not started');

    expect(screen.getByRole('radio', { name: 'Never' })).toBeChecked();
    expect(screen.getByText('Serum 17.5 mg/dL at 38 h')).toBeOnTheScreen();
  });

  test('after "may stop", phototherapy is not assumed to continue', async () => {
    await enterStopLevel();
    await pressButton('Repeat value');

    await pressButton('Yes, it was stopped');
    await enterRepeat('94', '21.6');

    expect(getHeadline()).toHaveTextContent('Start phototherapy again');
  });

  test('a later start leaves the start age to be entered', async () => {
    await enterBaby({ age: '38', value: '17.5' });
    await pressButton('Repeat value');

    await pressButton('Yes, later');

    expect(getField('start')).toHaveDisplayValue('');
  });

  test('an age that is not after the earlier value is refused', async () => {
    await enterBaby({ value: '12' });
    await pressButton('Repeat value');

    await enterRepeat('48', '13');

    expect(screen.getByText(/earlier value at 48 h is not before this sample/)).toBeOnTheScreen();
    expect(queryResult()).toBeNull();
  });

  test('correcting the birth time moves the earlier value too', async () => {
    await enterTimes('2027-01-08T08:00', '2027-01-09T08:00');
    await enterBaby({ age: null, value: '8' });
    await pressButton('Repeat value');

    await pickTime('Birth', '2027-01-08T06:00');

    expect(screen.getByText('Serum 8.0 mg/dL at 26 h')).toBeOnTheScreen();
  });
});

describe('a typed earlier value', () => {
  beforeEach(async () => {
    await launchApp();
    await enterBaby({ value: '14' });
  });

  test('a skin reading makes the rate approximate, and is a diamond on the chart', async () => {
    await addEarlierValue('24', '8,0', ['Skin']);
    expect(getCard()).toHaveTextContent(/The rate is approximate/);

    await openNomogram();

    expect(queryInChart().getAllByTestId('chart-diamond')).toHaveLength(1);
  });

  test('gets the unit question', async () => {
    await addEarlierValue('24', '8', ['μmol/L']);

    await pressButton('Yes, 8.0 mg/dL');

    expect(screen.getByText('Serum 8.0 mg/dL at 24 h')).toBeOnTheScreen();
  });

  test('is refused at or after the current age, and its text stays', async () => {
    await addEarlierValue('50', '8');

    expect(screen.getByText(/at 50 h is not before this sample at 48 h/)).toBeOnTheScreen();
    expect(getField('earlierBilirubin')).toHaveDisplayValue('8');
  });

  test('can be removed', async () => {
    await addEarlierValue('24', '8');

    await pressButton('Remove Serum 8.0 mg/dL at 24 h');

    expect(getCard()).not.toHaveTextContent(/per hour/);
  });
});

test('a 13th earlier value is refused, and the current value stays', async () => {
  const earlierMeasurements = Array.from({ length: 12 }, (_, index) => ({
    ...createSerumMeasurement(index + 1, 5),
    sampleAt: null,
  }));
  const calculations = [{ ...createSampleHistory(1, NOW)[0], earlierMeasurements }];
  await launchApp({ storage: createStorage({ calculations }) });
  await openHistoryEntry();

  await pressButton('Repeat value');

  expect(screen.getByText(/Up to 12 earlier values are kept/)).toBeOnTheScreen();
  expect(getField('bilirubin')).toHaveDisplayValue('14.6');
});

test.each([
  ['a rapid rise', enterRapidRise],
  ['a rise during phototherapy', enterRiseDuringPhototherapy],
  ['the stop level', enterStopLevel],
])('%s gives the same card and note after a save and a restart', async (name, enterCase) => {
  const services = await launchApp();
  await enterCase();
  await pressButton('Copy');
  await pressButton('Save');
  const savedCardText = getTextContent(getCard());

  await restartApp(services);
  await openHistoryEntry();
  await pressButton('Copy');

  const [[firstNote], [secondNote]] = services.copyText.mock.calls;
  expect(getTextContent(getCard())).toBe(savedCardText);
  expect(secondNote).toBe(firstNote);
});

test('the note of a labeled entry does not hold the label', async () => {
  const { copyText } = await launchApp({
    storage: createStorage({ calculations: createSampleHistory(1, NOW) }),
  });
  await openHistoryEntry();

  await pressButton('Copy');

  expect(copyText).toHaveBeenCalledWith(expect.not.stringContaining('Cot 4'));
});

describe('returning to the app', () => {
  beforeEach(async () => {
    await launchApp();
    await enterBaby({ value: '14.6' });
  });

  test('after 14 minutes the result is still shown', async () => {
    await returnAfterMinutes(14);

    expect(getHeadline()).toHaveTextContent('Close to phototherapy');
  });

  test('after 15 minutes the result is hidden until "Same baby"', async () => {
    await returnAfterMinutes(15);
    expect(screen.getByText('These inputs were entered today 09:41.')).toBeOnTheScreen();
    expect(queryResult()).toBeNull();

    await pressButton('Same baby');

    expect(getHeadline()).toHaveTextContent('Close to phototherapy');
  });

  test('"New baby" clears the inputs', async () => {
    await returnAfterMinutes(15);

    await pressButton('New baby');

    expect(getField('bilirubin')).toHaveDisplayValue('');
  });

  test('an open Nomogram closes for the question', async () => {
    await openNomogram();

    await returnAfterMinutes(15);

    expect(screen.queryByTestId('chart')).toBeNull();
    expect(screen.getByText('Is this the same baby?')).toBeOnTheScreen();
  });

  test('an empty Calculator asks nothing', async () => {
    await pressButton('New baby');

    await returnAfterMinutes(60);

    expect(screen.queryByText('Is this the same baby?')).toBeNull();
  });
});
