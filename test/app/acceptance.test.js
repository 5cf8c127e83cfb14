import { screen } from '@testing-library/react-native';
import { createSampleHistory } from '../../dev/sampleHistory';
import {
  createStorage,
  enterBaby,
  enterTimes,
  getCard,
  getField,
  getHeadline,
  getThreshold,
  launchApp,
  openHistoryEntry,
  openNomogram,
  pressButton,
  pressLink,
  queryResult,
  returnAfterMinutes,
  selectOption,
  toggleSwitch,
  typeInto,
} from '../appDriver';
import { getLineVertices, getMarkerCenter, matchPosition } from '../chartGeometry';
import { createFakeStorage, NOW } from '../fakeServices';

test('acceptance check 1: 12.0 mg/dL shows as 205 after switching to μmol/L', async () => {
  await launchApp({ storage: createFakeStorage() });
  await pressButton('I understand');
  await typeInto('bilirubin', '12.0');

  await selectOption('μmol/L');

  expect(getField('bilirubin')).toHaveDisplayValue('205');
});

test('acceptance check 2: birth at 08:00 and a sample at 14:30 next day give 30.5 hours', async () => {
  await launchApp();

  await enterTimes('2027-01-08T08:00', '2027-01-09T14:30');

  expect(screen.getByText('30.5 hours · 1 d 6.5 h')).toBeOnTheScreen();
});

test('acceptance check 3: a sample before birth shows an error and no result', async () => {
  await launchApp();
  await enterBaby({ value: '14.6' });

  await enterTimes('2027-01-09T08:00', '2027-01-08T14:30');

  expect(screen.getByText('Sample time is before birth.')).toBeOnTheScreen();
  expect(queryResult()).toBeNull();
});

test('acceptance check 4: 0.5 above the exchange threshold gives exchange and the banner', async () => {
  await launchApp();

  await enterBaby({ value: '24.5' });

  expect(getHeadline()).toHaveTextContent('Urgent exchange transfusion');
  expect(screen.getByTestId('caution-banner')).toHaveTextContent(/Medical emergency/);
});

test('acceptance check 5: the risk switch lowers the thresholds and updates the result', async () => {
  await launchApp();
  await enterBaby({ value: '24.5' });

  await toggleSwitch('Neurotoxicity risk factor');

  expect(getThreshold('phototherapy')).toHaveTextContent(/14.0 mg\/dL10.5 above/);
  expect(getThreshold('exchange')).toHaveTextContent(/20.1 mg\/dL4.4 above/);
});

test('acceptance check 6: the previous edition gives a zone and no escalation line', async () => {
  await launchApp();

  await enterBaby({ weeks: '≥40', options: ['Previous · 2004'], value: '11.9' });

  expect(screen.getByTestId('risk-zone')).toHaveTextContent(/superseded.*High-intermediate/);
  expect(getCard()).not.toHaveTextContent(/Escalation/);
});

test('acceptance check 7: the nomogram plots the point on the curves for the group', async () => {
  await launchApp();
  await enterBaby({ value: '14.6' });

  await openNomogram();

  expect(screen.getByText('38 weeks, no neurotoxicity risk factor')).toBeOnTheScreen();
  expect(getMarkerCenter('current')).toEqual(matchPosition(48, 14.6));
  expect(getLineVertices('phototherapy')).toContainEqual(matchPosition(48, 16));
  expect(getLineVertices('escalation')).toContainEqual(matchPosition(48, 22));
  expect(getLineVertices('exchange')).toContainEqual(matchPosition(48, 24));
});

test('acceptance check 8: offline, calculations work and links ask for a connection', async () => {
  const { openUrl } = await launchApp({ isConnected: async () => false });
  await enterBaby({ value: '14.6' });
  expect(getHeadline()).toHaveTextContent('Close to phototherapy');

  await pressLink('Guideline: providing phototherapy');

  expect(screen.getByText('Links need a connection')).toBeOnTheScreen();
  expect(openUrl).not.toHaveBeenCalled();
});

test('acceptance check 9: a saved calculation appears once and restores every input', async () => {
  await launchApp();
  const options = ['Previous · 2004', 'μmol/L', 'Skin', 'On now'];
  await enterBaby({ weeks: '36', options, start: '40', age: '62.5', value: '250' });
  await toggleSwitch('Neurotoxicity risk factor');
  await pressButton('Save');
  await pressButton('New baby');
  await pressButton('History');
  expect(screen.getAllByTestId('history-entry')).toHaveLength(1);
  await pressButton('Back');

  await openHistoryEntry();

  for (const name of ['36 weeks', 'Hours', ...options]) {
    expect(screen.getByRole('radio', { name })).toBeChecked();
  }
  expect(screen.getByRole('switch')).toBeChecked();
  expect(getField('start')).toHaveDisplayValue('40');
  expect(getField('age')).toHaveDisplayValue('62.5');
  expect(getField('bilirubin')).toHaveDisplayValue('250');
});

test('acceptance check 10: confirming "Delete all" shows the empty state', async () => {
  const storage = createStorage({ calculations: createSampleHistory(2, NOW) });
  await launchApp({ storage });
  await pressButton('History');
  await pressButton('Delete all');
  expect(storage.readJson('calculations')).toHaveLength(2);

  await pressButton('Delete everything');

  expect(screen.getByText('No saved calculations yet.')).toBeOnTheScreen();
  expect(storage.values.calculations).toBeUndefined();
});

test('acceptance check 11: an age of 400 hours is out of range, with no recommendation', async () => {
  await launchApp();

  await enterBaby({ age: '400', value: '14.6' });

  expect(screen.getByText('Outside nomogram range (0–14 days)')).toBeOnTheScreen();
  expect(queryResult()).toBeNull();
});

test('acceptance check 12: events arrive while reporting is on, and none once it is off', async () => {
  const { usageDestination } = await launchApp();
  await enterBaby({ value: '14.6' });
  await returnAfterMinutes(1);
  const sentEvents = [...usageDestination.events];
  expect(sentEvents.map(({ name }) => name)).toEqual(['appOpened', 'calculationShown']);
  await pressButton('Save');

  await pressButton('Settings');
  await toggleSwitch('Anonymous usage reporting');
  await pressButton('Back');
  await pressButton('New baby');
  await enterBaby({ value: '18' });
  await pressButton('Save');
  await returnAfterMinutes(1);

  expect(usageDestination.events).toEqual(sentEvents);
});
