import pLimit from 'p-limit';
import { EDITIONS, UNITS } from '../engine';
import { createJsonRepository } from './createJsonRepository';

const QUEUE_KEY = 'usageQueue';
const MAX_QUEUE_LENGTH = 200;
const MAX_BATCH_SIZE = 20;

// No name may reveal a result.
const EVENT_NAMES = [
  'appOpened',
  'calculationShown',
  'calculationSaved',
  'valueRepeated',
  'noteCopied',
  'screenOpened.Nomogram',
  'screenOpened.RiskFactors',
  'screenOpened.GuidelineSections',
  'screenOpened.History',
];

function isAllowedEvent(event) {
  return (
    EVENT_NAMES.includes(event?.name) &&
    EDITIONS.includes(event.edition) &&
    UNITS.includes(event.unit)
  );
}

function pickAllowedFields({ name, appVersion, edition, unit }) {
  return { name, appVersion, edition, unit };
}

// Reporting never shows an error. After a failure the queue is intact for the next attempt.
const ignoreFailure = () => {};

/**
 * Creates the usage Reporter, which starts disabled. With a null `usageDestination` it can never
 * be enabled, so nothing is queued. No returned promise rejects.
 */
export function createReporter(services) {
  const { usageDestination, isConnected, appVersion } = services;
  const repository = createJsonRepository(services, QUEUE_KEY, Array.isArray);
  const serializeQueueAccess = pLimit(1);
  const serializeFlush = pLimit(1);
  let isEnabled = false;
  let queue = null;

  async function loadQueue() {
    if (queue !== null) return;
    const { value } = await repository.readValue();
    queue = (value ?? []).filter(isAllowedEvent).map(pickAllowedFields);
  }

  function updateQueue(transform) {
    return serializeQueueAccess(async () => {
      if (!isEnabled) return;
      await loadQueue();
      queue = transform(queue);
      await repository.writeText(JSON.stringify(queue));
    });
  }

  async function readNextBatch() {
    await loadQueue();
    return queue.slice(0, MAX_BATCH_SIZE);
  }

  async function sendQueuedEvents() {
    while (isEnabled && (await isConnected())) {
      const batch = await serializeQueueAccess(readNextBatch);
      if (!isEnabled || batch.length === 0) return;
      await usageDestination.sendBatch(batch);
      // Removal is by identity, because the cap may have dropped events during the request.
      await updateQueue((events) => events.filter((event) => !batch.includes(event)));
    }
  }

  async function clearQueue() {
    queue = [];
    await repository.removeWithBackups();
  }

  return {
    async setEnabled(shouldEnable) {
      isEnabled = shouldEnable && usageDestination !== null;
      if (!isEnabled) await serializeQueueAccess(clearQueue).catch(ignoreFailure);
    },

    async track(eventName, props) {
      const event = pickAllowedFields({ ...props, name: eventName, appVersion });
      if (!isEnabled || !isAllowedEvent(event)) return;
      await updateQueue((events) => [...events, event].slice(-MAX_QUEUE_LENGTH)).catch(
        ignoreFailure,
      );
    },

    flush() {
      return serializeFlush(sendQueuedEvents).catch(ignoreFailure);
    },
  };
}
