import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { EDITIONS, UNITS } from '../engine';
import { createJsonRepository } from '../services/createJsonRepository';

const DEFAULT_SETTINGS = {
  schemaVersion: 1,
  defaultUnit: 'mgdl',
  defaultEdition: 'current',
  clock24: true,
  analyticsOn: true,
  disclaimerAccepted: false,
};

const ACCEPTED_VALUES = {
  defaultUnit: UNITS,
  defaultEdition: EDITIONS,
  clock24: [true, false],
  analyticsOn: [true, false],
  disclaimerAccepted: [true, false],
};

// A damaged record may have held an opt-out, so reporting stays off until the user turns it on.
const DAMAGED_FIELD_SETTINGS = { ...DEFAULT_SETTINGS, analyticsOn: false };

const isPlainObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function resolveStoredSettings({ value, isCorrupt }) {
  if (value === null) return isCorrupt ? DAMAGED_FIELD_SETTINGS : DEFAULT_SETTINGS;
  const settings = { ...DEFAULT_SETTINGS, ...value };
  for (const [name, acceptedValues] of Object.entries(ACCEPTED_VALUES)) {
    if (!acceptedValues.includes(value[name])) settings[name] = DAMAGED_FIELD_SETTINGS[name];
  }
  return settings;
}

/** Holds the settings. `status` is `loading`, `ready` or `unreadable`. */
export function createSettingsStore(services) {
  const repository = createJsonRepository(services, 'settings', isPlainObject);
  const serialize = pLimit(1);
  // Changes since launch, which take precedence over stored settings that are read late.
  let userChanges = {};
  let hasUnwrittenChanges = false;

  return createStore((set, get) => {
    async function readAndMerge() {
      if (get().status === 'ready') return;
      try {
        const stored = await repository.readValue();
        const settings = { ...resolveStoredSettings(stored), ...userChanges };
        set({ settings, status: 'ready', isCorrupt: stored.isCorrupt });
      } catch {
        set({ status: 'unreadable' });
      }
    }

    async function writeSettings() {
      hasUnwrittenChanges = true;
      await readAndMerge();
      if (get().status !== 'ready') return 'failed';
      try {
        await repository.writeText(JSON.stringify(get().settings));
        hasUnwrittenChanges = false;
        return 'stored';
      } catch {
        return 'failed';
      }
    }

    return {
      settings: DEFAULT_SETTINGS,
      status: 'loading',
      isCorrupt: false,

      /** Reads the settings if they are not loaded, and writes any change that failed earlier. */
      synchronize: () => serialize(() => (hasUnwrittenChanges ? writeSettings() : readAndMerge())),

      /** Applies `changes` at once, and resolves to `stored` or `failed`. */
      updateSettings(changes) {
        userChanges = { ...userChanges, ...changes };
        set({ settings: { ...get().settings, ...changes } });
        return serialize(writeSettings);
      },
    };
  });
}
