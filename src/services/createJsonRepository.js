function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Stores one JSON value under `key`. Stored text that is not JSON, or that fails `hasValidShape`,
 * is copied to a backup key before the first write replaces it.
 *
 * Every method rejects when storage fails. The caller runs one operation at a time, and writes
 * only after a successful read.
 */
export function createJsonRepository({ storage, createId }, key, hasValidShape) {
  const backupKeyPrefix = `${key}.backup.`;
  let corruptText = null;

  async function listBackupKeys() {
    return (await storage.getAllKeys()).filter((name) => name.startsWith(backupKeyPrefix));
  }

  return {
    listBackupKeys,

    /** Resolves to `{ value, isCorrupt }`. `value` is null when absent or corrupt. */
    async readValue() {
      const text = await storage.getItem(key);
      const value = text === null ? null : parseJson(text);
      const isCorrupt = text !== null && !hasValidShape(value);
      corruptText = isCorrupt ? text : null;
      return { value: isCorrupt ? null : value, isCorrupt };
    },

    async writeText(text) {
      if (corruptText !== null) {
        await storage.setItem(backupKeyPrefix + createId(), corruptText);
        corruptText = null;
      }
      await storage.setItem(key, text);
    },

    async removeWithBackups() {
      await storage.multiRemove([key, ...(await listBackupKeys())]);
      corruptText = null;
    },
  };
}
