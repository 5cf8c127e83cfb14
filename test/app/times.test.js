import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createStorage,
  enterBaby,
  enterTimes,
  getCard,
  launchApp,
  pickTime,
  pressButton,
  queryResult,
  selectOption,
} from '../appDriver';

const getTimeField = (name) => screen.getByRole('button', { name });

async function enterTimedBaby(birthTime, sampleTime, value) {
  await enterTimes(birthTime, sampleTime);
  await enterBaby({ age: null, value });
}

test('the age counts the extra hour when the clocks go back', async () => {
  await launchApp();

  await enterTimes('2026-10-31T20:00', '2026-11-01T19:30');

  expect(screen.getByText('24.5 hours')).toBeOnTheScreen();
});

test.each([
  ['Birth time is in the future.', '2027-01-11T08:00', '2027-01-10T08:00'],
  ['Sample time is in the future.', '2027-01-09T08:00', '2027-01-10T10:00'],
])('"%s" blanks the result', async (message, birthTime, sampleTime) => {
  await launchApp();

  await enterTimedBaby(birthTime, sampleTime, '12');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(queryResult()).toBeNull();
});

test('"Now" sets the sample time in one tap', async () => {
  await launchApp();
  await selectOption('Birth & sample times');

  await pressButton('Sample time: now');

  expect(getTimeField('Sample time, Jan 10, 09:41')).toBeOnTheScreen();
});

test('cancelling the picker leaves the field unchanged', async () => {
  await launchApp();
  await selectOption('Birth & sample times');

  if (Platform.OS === 'android') {
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    await pressButton('Birth time, Not set');
    act(() => openDialog.mock.lastCall[0].onValueChange({}, new Date('2027-01-08T09:41')));
    act(() => openDialog.mock.lastCall[0].onDismiss());
    expect(openDialog.mock.calls.map(([{ mode }]) => mode)).toEqual(['date', 'time']);
    openDialog.mockRestore();
  } else {
    await pressButton('Birth time, Not set');
    await pressButton('Cancel');
  }

  expect(getTimeField('Birth time, Not set')).toBeOnTheScreen();
});

test('the phototherapy start is a time in times mode', async () => {
  await launchApp();
  await enterTimedBaby('2027-01-07T08:00', '2027-01-10T06:00', '14');
  await selectOption('On now');

  await pickTime('Start', '2027-01-09T08:00');

  expect(getCard()).toHaveTextContent(/Phototherapy may stop.*since 48 h/);
});

test.each([
  [true, 'Today 12:30 to tomorrow 08:30'],
  [false, 'Today 12:30 PM to tomorrow 8:30 AM'],
])('with clock24 %s, a recheck shows as "%s"', async (clock24, expectedWindow) => {
  await launchApp({ storage: createStorage({ settings: { clock24 } }) });

  await enterTimedBaby('2027-01-08T08:30', '2027-01-10T08:30', '14.6');

  expect(screen.getByText(expectedWindow)).toBeOnTheScreen();
});

test('a recheck window counts elapsed hours across a clock change', async () => {
  jest.setSystemTime(new Date('2026-10-31T23:30'));
  await launchApp();

  await enterTimedBaby('2026-10-29T23:00', '2026-10-31T23:00', '14.6');

  expect(screen.getByText('Tomorrow 02:00 to tomorrow 22:00')).toBeOnTheScreen();
});

test.each([
  ['5', /Visit within 3 days of discharge/],
  ['17', /within 12 hours of starting/],
])(
  'at %s mg/dL, an interval not counted from the sample has no clock time',
  async (value, title) => {
    await launchApp();

    await enterTimedBaby('2027-01-08T08:30', '2027-01-10T08:30', value);

    expect(screen.getByTestId('follow-up')).toHaveTextContent(title);
    expect(screen.getByTestId('follow-up')).not.toHaveTextContent(/\d\d:\d\d/);
  },
);
