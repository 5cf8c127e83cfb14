import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { createJsonRepository } from '../services/createJsonRepository';
import { findRecord, getRecordTime } from './calculationRecord';

// Android writes a value over about 2 MB, and then fails every read of it.
export const MAX_HISTORY_BYTES = 1_800_000;

const countBytes = (text) => new TextEncoder().encode(text).length;

function insertNewestFirst(records, record) {
  if (findRecord(records, record.id)) return records;
  const recordTime = getRecordTime(record);
  const index = records.findIndex((other) => (getRecordTime(other) ?? Infinity) <= recordTime);
  return insertAt(records, index === -1 ? records.length : index, record);
}

function insertAt(records, index, record) {
  return [...records.slice(0, index), record, ...records.slice(index)];
}

/**
 * Holds the saved calculations, newest first. `records` may contain invalid stored values, which
 * are kept until the user deletes them. `status` is `loading`, `ready` or `unreadable`.
 *
 * Operations run one at a time. Each change resolves to `stored`, `full` (refused), or `failed`
 * (applied in memory only, and written with the next successful change).
 */
export function createHistoryStore(services) {
  const repository = createJsonRepository(services, 'calculations', Array.isArray);
  const serialize = pLimit(1);

  return createStore((set, get) => {
    async function readAndMerge() {
      if (get().status === 'ready') return;
      try {
        const { value, isCorrupt } = await repository.readValue();
        const hasBackup = (await repository.listBackupKeys()).length > 0;
        set({
          records: [...get().records, ...(value ?? [])],
          status: 'ready',
          isCorrupt,
          hasBackup,
        });
      } catch {
        set({ status: 'unreadable' });
      }
    }

    async function tryWrite(text) {
      try {
        await repository.writeText(text);
        return true;
      } catch {
        return false;
      }
    }

    async function applyChange(transform) {
      await readAndMerge();
      const records = transform(get().records);
      const text = JSON.stringify(records);
      const byteCount = countBytes(text);
      const isOverLimit = byteCount > MAX_HISTORY_BYTES;
      if (isOverLimit && byteCount > countBytes(JSON.stringify(get().records))) return 'full';

      set({ records });
      const isStored = get().status === 'ready' && (await tryWrite(text));
      set({ hasWriteFailed: !isStored });
      return isStored ? 'stored' : 'failed';
    }

    async function removeAll() {
      try {
        await repository.removeWithBackups();
        set({
          records: [],
          status: 'ready',
          isCorrupt: false,
          hasBackup: false,
          hasWriteFailed: false,
        });
        return 'stored';
      } catch {
        return 'failed';
      }
    }

    const queueChange = (transform) => serialize(() => applyChange(transform));

    return {
      records: [],
      status: 'loading',
      isCorrupt: false,
      hasBackup: false,
      hasWriteFailed: false,

      /** Reads History if it is not loaded, and writes any change that failed earlier. */
      synchronize: () =>
        serialize(() =>
          get().hasWriteFailed ? applyChange((records) => records) : readAndMerge(),
        ),

      addRecord: (record) => queueChange((records) => insertNewestFirst(records, record)),

      /** Matches by id when the record has one, since a label change replaces the object. */
      deleteRecord: (record) =>
        queueChange((records) =>
          records.filter((other) => (record?.id ? other?.id !== record.id : other !== record)),
        ),

      restoreRecord: (record, index) => queueChange((records) => insertAt(records, index, record)),

      setLabel: (id, label) =>
        queueChange((records) =>
          records.map((record) => (record?.id === id ? { ...record, label } : record)),
        ),

      deleteAll: () => serialize(removeAll),
    };
  });
}
