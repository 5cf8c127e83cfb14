import { screen } from '@testing-library/react-native';
import { createSampleHistory } from '../../dev/sampleHistory';
import {
  advanceTime,
  createStorage,
  enterBaby,
  getCard,
  launchApp,
  pressButton,
  restartApp,
  returnAfterMinutes,
  selectOption,
} from '../appDriver';
import { createDeferred, createFakeStorage, NOW } from '../fakeServices';

const getOption = (name) => screen.getByRole('radio', { name });

async function changeSettings(...optionNames) {
  await pressButton('Settings');
  for (const name of optionNames) await selectOption(name);
  await pressButton('Back');
}

describe('first launch', () => {
  test('the only control is "I understand"', async () => {
    await launchApp({ storage: createFakeStorage() });

    expect(screen.getAllByRole('button')).toEqual([
      screen.getByRole('button', { name: 'I understand' }),
    ]);
    expect(screen.getByText(/Anonymous usage reporting/)).toBeOnTheScreen();
  });

  test('a later launch goes straight to the Calculator', async () => {
    const services = await launchApp({ storage: createFakeStorage() });
    await pressButton('I understand');

    await restartApp(services);

    expect(getCard()).toBeOnTheScreen();
  });

  test('nothing renders until the settings are read', async () => {
    const read = createDeferred();
    const storage = createStorage({ settings: { defaultUnit: 'umol' } });
    const getItem = (key) => read.promise.then(() => storage.getItem(key));
    await launchApp({ storage: { ...storage, getItem } });
    expect(screen.toJSON()).toBeNull();

    read.resolve();
    await advanceTime();

    expect(getOption('μmol/L')).toBeChecked();
  });

  test('no event is queued or sent before the disclaimer is accepted', async () => {
    const { storage, usageDestination } = await launchApp({ storage: createFakeStorage() });

    await returnAfterMinutes(1);

    expect([storage.values, usageDestination.events]).toEqual([{}, []]);
  });

  test('unreadable settings are reported, and no event is sent', async () => {
    const storage = createStorage();
    storage.unreadableKeys.add('settings');
    const { usageDestination } = await launchApp({ storage });
    expect(screen.getByText('Your settings could not be read')).toBeOnTheScreen();

    await pressButton('I understand');
    await enterBaby({ value: '14.6' });
    await returnAfterMinutes(1);

    expect(usageDestination.events).toEqual([]);
  });
});

describe('Settings', () => {
  test('new defaults apply to an empty Calculator', async () => {
    await launchApp();

    await changeSettings('μmol/L', 'Previous');

    expect(getOption('μmol/L')).toBeChecked();
    expect(getOption('Previous · 2004')).toBeChecked();
  });

  test('new defaults leave a calculation in progress unchanged', async () => {
    await launchApp();
    await enterBaby({ value: '14.6' });

    await changeSettings('μmol/L', 'Previous');

    expect(getCard()).toHaveTextContent(/Serum 14.6 mg\/dL.*Escalation/);
  });

  test('12-hour time applies to History', async () => {
    await launchApp({ storage: createStorage({ calculations: createSampleHistory(1, NOW) }) });
    await changeSettings('12-hour');

    await pressButton('History');

    expect(screen.getByTestId('history-entry')).toHaveTextContent(/9:41 AM/);
  });

  test('About gives the version and says that no clinician has checked the data', async () => {
    await launchApp();

    await pressButton('Settings');

    expect(screen.getByText('Bilimark 1.2.3')).toBeOnTheScreen();
    expect(screen.getByText('Tables and rules not yet checked by a clinician')).toBeOnTheScreen();
  });
});

test('a render error shows the fallback, which leads back to an empty Calculator', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const FailingPicker = () => {
    throw new Error('Injected render failure.');
  };
  await launchApp({ DateTimePicker: FailingPicker });
  await enterBaby({ value: '14.6' });
  await selectOption('Birth & sample times');
  await pressButton(/^Birth time/);

  await pressButton('Start again');

  expect(getCard()).toHaveTextContent(/Start with the gestation/);
  consoleError.mockRestore();
});
