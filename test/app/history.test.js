import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleHistory } from '../../dev/sampleHistory';
import {
  advanceTime,
  createStorage,
  enterBaby,
  enterTimes,
  getCard,
  getField,
  getHeadline,
  launchApp,
  openHistoryEntry,
  pressButton,
  restartApp,
  typeInto,
} from '../appDriver';
import { NOW } from '../fakeServices';
import storedVersion1 from '../fixtures/storedVersion1.json';

const getEntries = () => screen.queryAllByTestId('history-entry');

async function openHistory(calculations = createSampleHistory(2, NOW)) {
  const services = await launchApp({ storage: createStorage({ calculations }) });
  await pressButton('History');
  return services;
}

describe('Save', () => {
  test('two quick taps store one entry', async () => {
    const { storage } = await launchApp();
    await enterBaby({ value: '14.6' });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(storage.readJson('calculations')).toHaveLength(1);
  });

  test('stores the specified Calculation with both versions', async () => {
    const { storage } = await launchApp();
    await enterTimes('2027-01-08T08:00', '2027-01-10T08:00');
    await enterBaby({ age: null, options: ['μmol/L'], value: '250' });

    await pressButton('Save');

    expect(storage.readJson('calculations')).toEqual([
      {
        schemaVersion: 1,
        tableVersion: expect.any(String),
        id: expect.any(String),
        createdAt: '2027-01-10T14:41:00.400Z',
        edition: 'current',
        ageMode: 'times',
        ageHours: 48,
        birthAt: '2027-01-08T13:00:00.000Z',
        sampleAt: '2027-01-10T13:00:00.000Z',
        gestWeeks: 38,
        neuroRisk: false,
        bilirubinValue: 250,
        unit: 'umol',
        bilirubinMgdl: 14.6,
        measurementMethod: 'serum',
        phototherapyStatus: 'none',
        phototherapyStartAgeHours: null,
        phototherapyStartAt: null,
        earlierMeasurements: [],
        photoThresholdMgdl: 16,
        escalationThresholdMgdl: 22,
        exchangeThresholdMgdl: 24,
        riskZone: null,
        recommendation: 'nearPhoto',
        followUpText: 'Serum bilirubin in 4–24 hours',
        label: null,
      },
    ]);
  });

  test('the confirmation leads to History', async () => {
    await launchApp();
    await enterBaby({ value: '14.6' });
    await pressButton('Save');

    await pressButton('View');

    expect(getEntries()[0]).toHaveTextContent(
      '14.6 mg/dL at 48 hClose to phototherapy09:41 · 38 wk · no risk factor · 2022',
    );
  });

  test('the confirmation does not follow to another screen', async () => {
    await launchApp();
    await enterBaby({ value: '14.6' });
    await pressButton('Save');

    await pressButton('Open nomogram');

    expect(screen.queryByText('Saved to History')).toBeNull();
  });

  test('a failed write shows a message and keeps the entry in memory', async () => {
    const { storage } = await launchApp();
    storage.unwritableKeys.add('calculations');
    await enterBaby({ value: '14.6' });

    await pressButton('Save');
    expect(screen.getByText(/Could not save to this phone/)).toBeOnTheScreen();
    await pressButton('History');

    expect(getEntries()).toHaveLength(1);
  });

  test('a full History refuses with a message', async () => {
    await launchApp({ storage: createStorage({ calculations: ['x'.repeat(1_799_900)] }) });
    await enterBaby({ value: '14.6' });

    await pressButton('Save');

    expect(screen.getByText(/History is full, so this was not saved/)).toBeOnTheScreen();
  });
});

describe('reopening', () => {
  test('the Calculator says that it shows a saved entry, also after an edit', async () => {
    await launchApp({ storage: createStorage({ calculations: createSampleHistory(2, NOW) }) });
    await openHistoryEntry(1);
    expect(screen.getByText('Saved entry from today 04:41')).toBeOnTheScreen();

    await typeInto('bilirubin', '12');

    expect(screen.getByText('Edited copy of the entry from today 04:41')).toBeOnTheScreen();
  });

  test('an entry from other tables says that it was recalculated', async () => {
    const calculations = [{ ...createSampleHistory(1, NOW)[0], tableVersion: 'earlier' }];
    await launchApp({ storage: createStorage({ calculations }) });

    await openHistoryEntry();

    expect(screen.getByText(/recalculated with this version’s tables/)).toBeOnTheScreen();
  });

  test('replacing unsaved inputs can be undone', async () => {
    await launchApp({ storage: createStorage({ calculations: createSampleHistory(1, NOW) }) });
    await enterBaby({ age: '30', value: '9.9' });
    await openHistoryEntry();

    await pressButton('Undo');

    expect(getField('bilirubin')).toHaveDisplayValue('9.9');
  });

  test.each([
    [
      0,
      /Escalate care now.*Serum 19.0 mg\/dL · 48 h · 38 wk · no risk factor · on phototherapy since 38 h.*Rising 0.15/,
    ],
    [
      1,
      /Skin 205 μmol\/L · 30.5 h · 36 wk · with risk factor · phototherapy stopped · 2004 edition/,
    ],
    [2, /No phototherapy now.*Serum 18 μmol\/L · 48 h · ≥40 wk/],
  ])('entry %i of stored version 1 opens whole', async (index, expectedCard) => {
    await launchApp({ storage: createStorage(storedVersion1) });

    await openHistoryEntry(index);

    expect(getCard()).toHaveTextContent(expectedCard);
  });

  test('a record with gestWeeks 34 is not calculated, and the others still open', async () => {
    const [first, second] = createSampleHistory(2, NOW);
    await openHistory([{ ...first, gestWeeks: 34 }, null, second]);
    expect(screen.getAllByText('This entry cannot be opened')).toHaveLength(2);

    fireEvent.press(getEntries()[0]);
    await advanceTime();

    expect(getHeadline()).toHaveTextContent('Start phototherapy');
  });
});

describe('labels', () => {
  test('a label is kept across a restart', async () => {
    const services = await openHistory();
    await pressButton('Add label');
    await typeInto('label', '  Bay <2>  ');
    await pressButton('Save label');

    await restartApp(services);
    await pressButton('History');

    expect(screen.getByText('Bay <2>')).toBeOnTheScreen();
  });

  test('41 characters are refused, and stay in the field', async () => {
    await openHistory();
    await pressButton('Add label');

    await typeInto('label', 'x'.repeat(41));

    expect(screen.getByText('A label can have up to 40 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save label' })).toBeDisabled();
    expect(getField('label')).toHaveDisplayValue('x'.repeat(41));
  });
});

describe('deleting', () => {
  test('a swipe deletes, and Undo restores the entry in position', async () => {
    const calculations = createSampleHistory(3, NOW);
    const { storage } = await openHistory(calculations);
    fireEvent(getEntries()[1], 'swipeableOpen');
    await advanceTime();
    expect(storage.readJson('calculations')).toEqual([calculations[0], calculations[2]]);

    await pressButton('Undo');

    expect(storage.readJson('calculations')).toEqual(calculations);
  });

  test('a screen reader has a delete action', async () => {
    await openHistory();

    fireEvent(getEntries()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await advanceTime();

    expect(getEntries()).toHaveLength(1);
  });

  test('cancelling "Delete all" keeps the entries', async () => {
    await openHistory();
    await pressButton('Delete all');

    await pressButton('Cancel');

    expect(getEntries()).toHaveLength(2);
  });
});

test('unreadable History does not claim to be empty', async () => {
  const storage = createStorage({ calculations: createSampleHistory(2, NOW) });
  storage.unreadableKeys.add('calculations');
  await launchApp({ storage });

  await pressButton('History');

  expect(screen.queryByText('No saved calculations yet.')).not.toBeOnTheScreen();
});

test('a failed read is reported, and "Try again" recovers', async () => {
  const storage = createStorage({ calculations: createSampleHistory(2, NOW) });
  storage.unreadableKeys.add('calculations');
  await launchApp({ storage });
  await pressButton('History');
  expect(screen.getByText('History could not be read')).toBeOnTheScreen();
  storage.unreadableKeys.clear();

  await pressButton('Try again');

  expect(getEntries()).toHaveLength(2);
});
