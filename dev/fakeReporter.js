/** A usage destination that records the Reporter's events in memory, and sends nothing. */
export function createFakeReporter() {
  const events = [];
  return {
    events,
    async sendBatch(batch) {
      events.push(...batch);
    },
  };
}
