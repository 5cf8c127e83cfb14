import { createFakeServices, createFakeStorage } from '../../test/fakeServices';
import storedVersion1 from '../../test/fixtures/storedVersion1.json';
import { createSettingsStore } from './createSettingsStore';

const STORED_TEXT = JSON.stringify(storedVersion1.settings);

function createSettings(storedText) {
  const storage = createFakeStorage(storedText === undefined ? {} : { settings: storedText });
  const store = createSettingsStore(createFakeServices({ storage }));
  return { storage, getSettings: () => store.getState().settings, ...store.getState() };
}

test('stored version 1 opens whole', async () => {
  const { synchronize, getSettings } = createSettings(STORED_TEXT);

  await synchronize();

  expect(getSettings()).toEqual(storedVersion1.settings);
});

test('reporting is on by default', async () => {
  const { synchronize, getSettings } = createSettings();

  await synchronize();

  expect(getSettings().analyticsOn).toBe(true);
});

test('a change never overwrites settings that cannot be read', async () => {
  const { storage, updateSettings } = createSettings(STORED_TEXT);
  storage.unreadableKeys.add('settings');

  expect(await updateSettings({ disclaimerAccepted: true })).toBe('failed');
  expect(storage.values.settings).toBe(STORED_TEXT);
});

test('after a failed read, a change is merged into the stored settings', async () => {
  const { storage, synchronize, updateSettings } = createSettings(STORED_TEXT);
  storage.unreadableKeys.add('settings');
  await synchronize();
  storage.unreadableKeys.clear();

  await updateSettings({ clock24: true });

  expect(storage.readJson('settings')).toEqual({ ...storedVersion1.settings, clock24: true });
});

test('corrupt settings never turn reporting back on', async () => {
  const { storage, updateSettings } = createSettings('{"analyticsOn":fal');

  await updateSettings({ disclaimerAccepted: true });

  expect(storage.readJson('settings').analyticsOn).toBe(false);
});

test('one invalid field takes its default, and the others are kept', async () => {
  const { synchronize, getSettings } = createSettings(
    JSON.stringify({ ...storedVersion1.settings, defaultUnit: 'mmol' }),
  );

  await synchronize();

  expect(getSettings()).toEqual({ ...storedVersion1.settings, defaultUnit: 'mgdl' });
});

test('an opt-out whose write failed is written by the next synchronization', async () => {
  const { storage, updateSettings, synchronize } = createSettings();
  storage.unwritableKeys.add('settings');
  await updateSettings({ analyticsOn: false });
  storage.unwritableKeys.clear();

  await synchronize();

  expect(storage.readJson('settings').analyticsOn).toBe(false);
});

test('a failed write keeps the change in memory', async () => {
  const { storage, updateSettings, getSettings } = createSettings(STORED_TEXT);
  storage.unwritableKeys.add('settings');

  expect(await updateSettings({ clock24: true })).toBe('failed');
  expect(getSettings().clock24).toBe(true);
});
