import { createSampleHistory } from '../../dev/sampleHistory';
import { createFakeServices, createFakeStorage, NOW } from '../../test/fakeServices';
import { assessRecord } from './calculationRecord';
import { createHistoryStore, MAX_HISTORY_BYTES } from './createHistoryStore';

const [newest, middle, oldest] = createSampleHistory(3, NOW);

function createHistory(storedText) {
  const storage = createFakeStorage(storedText === undefined ? {} : { calculations: storedText });
  const store = createHistoryStore(createFakeServices({ storage }));
  return { storage, store, ...store.getState() };
}

const listBackupTexts = ({ values }) =>
  Object.keys(values)
    .filter((key) => key.startsWith('calculations.backup.'))
    .map((key) => values[key]);

test('a save never overwrites data that cannot be read', async () => {
  const { storage, addRecord } = createHistory(JSON.stringify([oldest]));
  storage.unreadableKeys.add('calculations');

  expect(await addRecord(newest)).toBe('failed');
  expect(storage.readJson('calculations')).toEqual([oldest]);
});

test('once the read succeeds, saves made meanwhile are merged with the stored data', async () => {
  const { storage, addRecord } = createHistory(JSON.stringify([oldest]));
  storage.unreadableKeys.add('calculations');
  await addRecord(middle);
  storage.unreadableKeys.clear();

  await addRecord(newest);

  expect(storage.readJson('calculations')).toEqual([newest, middle, oldest]);
});

test('a save made before loading ends is kept', async () => {
  const { storage, addRecord, synchronize } = createHistory(JSON.stringify([oldest]));

  await Promise.all([synchronize(), addRecord(newest)]);

  expect(storage.readJson('calculations')).toEqual([newest, oldest]);
});

test.each(['[{"id":', '{"id":1}', 'null', ''])(
  'corrupt text %j is backed up once before it is replaced',
  async (text) => {
    const { storage, addRecord } = createHistory(text);

    await addRecord(middle);
    await addRecord(newest);

    expect(listBackupTexts(storage)).toEqual([text]);
    expect(storage.readJson('calculations')).toEqual([newest, middle]);
  },
);

test('corrupt text is not replaced when its backup fails', async () => {
  const { storage, addRecord } = createHistory('[{"id":');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Injected backup failure.'));

  expect(await addRecord(newest)).toBe('failed');
  expect(storage.values).toEqual({ calculations: '[{"id":' });
});

test('deleting all removes the backup too', async () => {
  const { storage, addRecord, deleteAll } = createHistory('[{"id":');
  await addRecord(newest);

  await deleteAll();

  expect(storage.values).toEqual({});
});

test('a failed "delete all" keeps the entries listed', async () => {
  const { storage, store, addRecord, deleteAll } = createHistory();
  await addRecord(newest);
  storage.unwritableKeys.add('calculations');

  expect(await deleteAll()).toBe('failed');
  expect(store.getState().records).toEqual([newest]);
});

test('invalid records survive a write', async () => {
  const storedRecords = [{ ...middle, gestWeeks: 34 }, null, 7, { ...oldest, schemaVersion: 2 }];
  const { storage, addRecord } = createHistory(JSON.stringify(storedRecords));

  await addRecord(newest);

  expect(storage.readJson('calculations')).toEqual([newest, ...storedRecords]);
});

test('a change whose write failed is written by the next synchronization', async () => {
  const { storage, addRecord, synchronize } = createHistory();
  storage.unwritableKeys.add('calculations');
  await addRecord(newest);
  storage.unwritableKeys.clear();

  await synchronize();

  expect(storage.readJson('calculations')).toEqual([newest]);
});

test('overlapping saves, edits and deletes all take effect, even when the first write is slow', async () => {
  const { storage, addRecord, setLabel, deleteRecord } = createHistory(JSON.stringify([oldest]));
  const { setItem } = storage;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
    await new Promise((resolve) => setTimeout(resolve, 20));
    await setItem(key, text);
  });

  await Promise.all([
    addRecord(middle),
    addRecord(newest),
    setLabel(middle.id, 'Bay 2'),
    deleteRecord(oldest),
  ]);

  expect(storage.readJson('calculations')).toEqual([newest, { ...middle, label: 'Bay 2' }]);
});

test('2,000 entries with 40-character labels fit', async () => {
  const [record, ...storedRecords] = createSampleHistory(2000, NOW).map((sample) => ({
    ...sample,
    label: 'x'.repeat(40),
  }));
  const { addRecord } = createHistory(JSON.stringify(storedRecords));

  expect(await addRecord(record)).toBe('stored');
});

test('a save over the byte limit is refused, and evicts nothing', async () => {
  const storedText = JSON.stringify(['é'.repeat(MAX_HISTORY_BYTES / 2 - 100)]);
  const { storage, store, addRecord } = createHistory(storedText);

  expect(await addRecord(newest)).toBe('full');
  expect(store.getState().records).toHaveLength(1);
  expect(storage.values.calculations).toBe(storedText);
});

test.each([
  { bilirubinValue: '14.6' },
  { createdAt: 'yesterday' },
  { schemaVersion: 2 },
  { label: {} },
  { ageMode: 'times' },
  { phototherapyStatus: undefined },
  { earlierMeasurements: 'none' },
])('a record with %j is not assessed', (damage) => {
  expect(assessRecord({ ...newest, ...damage })).toBeNull();
});
