import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/** Returns the Reporter's destination: one JSON POST of `{ events }` to `url` for each batch. */
export function createHttpDestination(url, timeoutMs = REQUEST_TIMEOUT_MS) {
  return {
    async sendBatch(events) {
      await axios.post(url, { events }, { timeout: timeoutMs, withCredentials: false });
    },
  };
}
