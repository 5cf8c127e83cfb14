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
  const { loadSettings, getSettings } = createSettings(STORED_TEXT);

  await loadSettings();

  expect(getSettings()).toEqual(storedVersion1.settings);
});

test('reporting is on by default', async () => {
  const { loadSettings, getSettings } = createSettings();

  await loadSettings();

  expect(getSettings().analyticsOn).toBe(true);
});

test('a change never overwrites settings that cannot be read', async () => {
  const { storage, updateSettings } = createSettings(STORED_TEXT);
  storage.unreadableKeys.add('settings');

  expect(await updateSettings({ disclaimerAccepted: true })).toBe('failed');
  expect(storage.values.settings).toBe(STORED_TEXT);
});

test('after a failed read, a change is merged into the stored settings', async () => {
  const { storage, loadSettings, updateSettings } = createSettings(STORED_TEXT);
  storage.unreadableKeys.add('settings');
  await loadSettings();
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
  const { loadSettings, getSettings } = createSettings(
    JSON.stringify({ ...storedVersion1.settings, defaultUnit: 'mmol' }),
  );

  await loadSettings();

  expect(getSettings()).toEqual({ ...storedVersion1.settings, defaultUnit: 'mgdl' });
});

test('a failed write keeps the change in memory', async () => {
  const { storage, updateSettings, getSettings } = createSettings(STORED_TEXT);
  storage.unwritableKeys.add('settings');

  expect(await updateSettings({ clock24: true })).toBe('failed');
  expect(getSettings().clock24).toBe(true);
});
