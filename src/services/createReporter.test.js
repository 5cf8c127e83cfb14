import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createDeferred, createFakeServices } from '../../test/fakeServices';
import { createHttpDestination } from './createHttpDestination';
import { createReporter } from './createReporter';

// The presets resolve axios to its XMLHttpRequest build, and Jest has no XMLHttpRequest.
jest.mock('axios', () => jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'));

const PROPS = { edition: 'current', unit: 'mgdl' };
const TEST_TIMEOUT_MS = 500;

const acceptRequest = (response) => response.end();

let server;
let receivedBatches;
let handleRequest;

beforeEach(async () => {
  receivedBatches = [];
  handleRequest = acceptRequest;
  server = createServer(async (request, response) => {
    receivedBatches.push((await json(request)).events);
    handleRequest(response);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function startReporter(overrides, timeoutMs) {
  const usageDestination = createHttpDestination(
    `http://127.0.0.1:${server.address().port}`,
    timeoutMs,
  );
  const services = createFakeServices({ usageDestination, ...overrides });
  const reporter = createReporter(services);
  await reporter.setEnabled(true);
  return { reporter, ...services };
}

function trackEvents(reporter, count, eventName = 'calculationShown') {
  return Promise.all(Array.from({ length: count }, () => reporter.track(eventName, PROPS)));
}

/** Starts a flush, and resolves with a function that lets its first request, and the flush, end. */
async function startHeldFlush(reporter) {
  const heldResponse = createDeferred();
  handleRequest = heldResponse.resolve;
  const flushPromise = reporter.flush();
  const response = await heldResponse.promise;
  handleRequest = acceptRequest;
  return () => {
    response.end();
    return flushPromise;
  };
}

const listBatchSizes = () => receivedBatches.map((batch) => batch.length);
const listEventNames = () => receivedBatches.flat().map(({ name }) => name);

test('an event holds only its name, the app version, the edition and the unit', async () => {
  const { reporter } = await startReporter();

  await reporter.track('calculationSaved', { ...PROPS, label: 'Cot 4', bilirubinValue: 14.6 });
  await reporter.flush();

  expect(receivedBatches).toEqual([[{ name: 'calculationSaved', appVersion: '1.2.3', ...PROPS }]]);
});

test.each([
  ['exchangeRecommended', PROPS],
  ['appOpened', { ...PROPS, unit: '14.6 mg/dL' }],
])('%s with %j is outside the allowlist and is dropped', async (eventName, props) => {
  const { reporter, storage } = await startReporter();

  await reporter.track(eventName, props);

  expect(storage.values).toEqual({});
});

test('events go in batches of 20', async () => {
  const { reporter, storage } = await startReporter();
  await trackEvents(reporter, 45);

  await reporter.flush();

  expect(listBatchSizes()).toEqual([20, 20, 5]);
  expect(storage.readJson('usageQueue')).toEqual([]);
});

test('the queue keeps the newest 200 events', async () => {
  const { reporter } = await startReporter();
  await trackEvents(reporter, 5, 'appOpened');
  await trackEvents(reporter, 200);

  await reporter.flush();

  expect(listEventNames()).toEqual(Array(200).fill('calculationShown'));
});

test('offline, events wait in storage for the next launch', async () => {
  const { reporter, storage } = await startReporter({ isConnected: async () => false });
  await trackEvents(reporter, 3);
  await reporter.flush();
  expect(receivedBatches).toEqual([]);

  await (await startReporter({ storage })).reporter.flush();

  expect(listBatchSizes()).toEqual([3]);
});

test.each([
  ['refuses', (response) => response.writeHead(503).end()],
  ['hangs', () => {}],
  ['drops the connection', (response) => response.destroy()],
])(
  'when the endpoint %s, the flush resolves and the queue is kept',
  async (behavior, failRequest) => {
    const { reporter, storage } = await startReporter({}, TEST_TIMEOUT_MS);
    await trackEvents(reporter, 25);
    handleRequest = failRequest;

    await reporter.flush();

    expect(storage.readJson('usageQueue')).toHaveLength(25);
  },
);

test('overlapping flushes neither lose nor repeat events', async () => {
  const { reporter } = await startReporter();
  await trackEvents(reporter, 1, 'appOpened');
  const finishFlush = await startHeldFlush(reporter);

  await trackEvents(reporter, 1, 'noteCopied');
  await Promise.all([reporter.flush(), finishFlush()]);

  expect(listEventNames()).toEqual(['appOpened', 'noteCopied']);
});

test('reaching the cap during a request loses no newer event', async () => {
  const { reporter } = await startReporter();
  await trackEvents(reporter, 20, 'appOpened');
  const finishFlush = await startHeldFlush(reporter);

  await trackEvents(reporter, 200);
  await finishFlush();

  expect(listEventNames()).toHaveLength(220);
});

test('switching off clears the queue, and later events are ignored', async () => {
  const { reporter, storage } = await startReporter();
  await trackEvents(reporter, 3);

  await reporter.setEnabled(false);
  await trackEvents(reporter, 1);

  expect(storage.values).toEqual({});
});

test('switching off during a flush sends no further batch and restores no queue', async () => {
  const { reporter, storage } = await startReporter();
  await trackEvents(reporter, 45);
  const finishFlush = await startHeldFlush(reporter);

  await reporter.setEnabled(false);
  await finishFlush();

  expect(listBatchSizes()).toEqual([20]);
  expect(storage.values).toEqual({});
});

test('with no endpoint, nothing is queued', async () => {
  const { reporter, storage } = await startReporter({ usageDestination: null });

  await trackEvents(reporter, 1);

  expect(storage.values).toEqual({});
});

test('a storage failure does not reach the caller', async () => {
  const { reporter, storage } = await startReporter();
  storage.unwritableKeys.add('usageQueue');

  await expect(reporter.track('appOpened', PROPS)).resolves.toBeUndefined();
});
