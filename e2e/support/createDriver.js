export const NOW = Date.parse('2027-01-10T09:41:00-05:00');

const ACCEPTED_SETTINGS = {
  schemaVersion: 1,
  defaultUnit: 'mgdl',
  defaultEdition: 'current',
  clock24: true,
  analyticsOn: true,
  disclaimerAccepted: true,
};

const TOUCH_REST_MS = 200;

/** Operates the app in a Playwright page as a user would, by touch. */
export function createDriver(page) {
  const getControl = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const getField = (name) => page.getByRole('textbox', { name: new RegExp(`^${name}`) }).last();
  const tapButton = (name) => getControl('button', name).tap();
  const selectOption = (name) => getControl('radio', name).tap();

  async function typeInto(name, text) {
    await getField(name).fill(text);
  }

  /** Stores `storedTexts` by key before the first launch only, so that a reload keeps changes. */
  async function seedStorage({ settings = {}, storedTexts = {} } = {}) {
    const entries = {
      settings: JSON.stringify({ ...ACCEPTED_SETTINGS, ...settings }),
      ...storedTexts,
    };
    await page.addInitScript((initialEntries) => {
      if (localStorage.length > 0) return;
      for (const [key, text] of Object.entries(initialEntries)) localStorage.setItem(key, text);
    }, entries);
  }

  return {
    page,
    getControl,
    getField,
    tapButton,
    selectOption,
    typeInto,
    seedStorage,
    resultCard: page.getByTestId('result-card'),

    async launchApp(options) {
      await page.clock.setSystemTime(NOW);
      await seedStorage(options);
      await page.goto('/');
    },

    /** Selects each of `options` by name, types the numbers that are given, and taps Done. */
    async enterBaby({ weeks = '38', options = [], hasRisk = false, startAge, age = '48', value }) {
      await selectOption(`${weeks} weeks`);
      for (const option of options) await selectOption(option);
      if (hasRisk) await getControl('switch', 'Neurotoxicity risk factor').tap();
      if (startAge) await typeInto('Age in hours when', startAge);
      if (age) await getControl('textbox', 'Age in hours').fill(age);
      await typeInto('Total bilirubin', value);
      await tapButton('Done');
    },

    async enterRepeat(age, value) {
      await getControl('textbox', 'Age in hours').fill(age);
      await typeInto('Total bilirubin', value);
      await tapButton('Done');
    },

    async pickTime(label, localTime) {
      await page.getByRole('button', { name: `${label} time,` }).tap();
      await page.getByLabel('Date and time').fill(localTime);
      await tapButton('Set time');
    },

    /** Moves one real touch point along each `[from, to]` pair, all at the same time. */
    async dragTouches(paths, moveCount = 12) {
      const session = await page.context().newCDPSession(page);
      const dispatchTouches = (type, fraction) =>
        session.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: paths.map(([from, to], id) => ({
            id,
            x: from.x + (to.x - from.x) * fraction,
            y: from.y + (to.y - from.y) * fraction,
          })),
        });
      await dispatchTouches('touchStart', 0);
      for (let moveIndex = 1; moveIndex <= moveCount; moveIndex += 1) {
        await dispatchTouches('touchMove', moveIndex / moveCount);
      }
      // Lifting in motion starts a fling, and Chromium then uses the next tap only to stop it.
      await page.waitForTimeout(TOUCH_REST_MS);
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },

    /** Puts the app in the background, and brings it back `minutes` after NOW. */
    async returnAfterMinutes(minutes) {
      await page.clock.setSystemTime(NOW + minutes * 60_000);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    },
  };
}
