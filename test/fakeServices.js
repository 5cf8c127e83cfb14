import { createHash } from 'node:crypto';
import { createFakeReporter } from '../dev/fakeReporter';

export const NOW = Date.parse('2027-01-10T09:41:00-05:00');

/**
 * An in-memory AsyncStorage. `values` is its content. A key in `unreadableKeys` or
 * `unwritableKeys` makes that operation reject.
 */
export function createFakeStorage(initialValues = {}) {
  const values = { ...initialValues };
  const unreadableKeys = new Set();
  const unwritableKeys = new Set();

  function requireAccess(failingKeys, key) {
    if (failingKeys.has(key)) throw new Error(`Injected storage failure for key "${key}".`);
  }

  return {
    values,
    unreadableKeys,
    unwritableKeys,
    readJson: (key) => JSON.parse(values[key]),
    getAllKeys: async () => Object.keys(values),
    async getItem(key) {
      requireAccess(unreadableKeys, key);
      return values[key] ?? null;
    },
    async setItem(key, text) {
      requireAccess(unwritableKeys, key);
      values[key] = text;
    },
    async multiRemove(keys) {
      keys.forEach((key) => requireAccess(unwritableKeys, key));
      keys.forEach((key) => delete values[key]);
    },
  };
}

let idCount = 0;

export function createFakeServices(overrides = {}) {
  return {
    appVersion: '1.2.3',
    storage: createFakeStorage(),
    usageDestination: createFakeReporter(),
    isConnected: jest.fn(async () => true),
    openUrl: jest.fn(async () => {}),
    copyText: jest.fn(async () => true),
    createId: () => `id-${(idCount += 1)}`,
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    getNow: () => Date.now(),
    ...overrides,
  };
}

/** Returns a promise with its `resolve` function, for holding an operation open. */
export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
