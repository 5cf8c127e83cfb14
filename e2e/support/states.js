import { createSampleHistory } from '../../dev/sampleHistory';
import { NOW } from './createDriver';

const PREVIOUS = 'Previous · 2004';
const TIMES = 'Birth & sample times';

const BABIES = {
  'thresholds-only': { value: '' },
  below: { value: '8.2' },
  near: { value: '14.6' },
  phototherapy: { value: '16.8' },
  escalation: { value: '22.4' },
  exchange: { value: '24.5' },
  umol: { options: ['μmol/L'], weeks: '36', age: '62.5', value: '262' },
  'unit-question': { options: ['μmol/L'], value: '18' },
  'skin-confirm': { options: ['Skin'], value: '14' },
  'skin-on-phototherapy': { options: ['Skin', 'On now'], value: '11' },
  'first-day-emergency': { hasRisk: true, age: '0.5', value: '15' },
  'before-12-hours': { age: '6', value: '2.5' },
  'trend-unknown': { options: ['On now'], startAge: '38', value: '19' },
  'may-stop': { options: ['On now'], startAge: '48', age: '70', value: '14' },
  stopped: { options: ['Stopped'], age: '96', value: '12' },
  'previous-zone': { options: [PREVIOUS], weeks: '≥40', value: '11.9' },
  'previous-near-exchange': { options: [PREVIOUS], age: '200', value: '23' },
  'previous-immediate-exchange': { options: [PREVIOUS], value: '28' },
  'error-format': { value: '1.2.5' },
  'error-over-range': { value: '205' },
  'error-age-range': { age: '400', value: '12' },
  'error-start-after-sample': { options: ['On now'], startAge: '60', value: '12' },
};

const CHART_BABIES = {
  current: { value: '14.6' },
  'current-0h-low': { age: '0', value: '0.1' },
  'current-336h-clipped': { options: ['μmol/L'], age: '336', value: '684' },
  previous: BABIES['previous-zone'],
  'previous-higher-umol': {
    options: [PREVIOUS, 'μmol/L'],
    weeks: '36',
    hasRisk: true,
    age: '100',
    value: '235',
  },
  'previous-0h-clipped': { options: [PREVIOUS], age: '0', value: '40' },
  'current-48h-clipped': { value: '40' },
  'previous-48h-low-umol': { options: [PREVIOUS, 'μmol/L'], value: '41' },
  'previous-336h-low': { options: [PREVIOUS], age: '336', value: '0.1' },
};

const withHistory = (records) => ({ storedTexts: { calculations: JSON.stringify(records) } });
const SAMPLE_HISTORY = withHistory(createSampleHistory(6, NOW));

async function tapButtons(app, ...names) {
  for (const name of names) await app.tapButton(name);
}

async function enterTimes(app, birthTime, sampleTime, value) {
  await app.selectOption(TIMES);
  await app.pickTime('Birth', birthTime);
  await app.pickTime('Sample', sampleTime);
  await app.enterBaby({ age: null, value });
}

export async function enterRiseDuringPhototherapy(app) {
  await app.enterBaby({ age: '38', value: '17.5' });
  await tapButtons(app, 'Repeat value', 'Yes, at the time of this sample');
  await app.enterRepeat('48', '19.0');
}

async function enterRiseFromSkinReading(app) {
  await app.enterBaby({ options: ['Skin'], age: '24', value: '8.0' });
  await app.tapButton('Repeat value');
  await app.selectOption('Serum');
  await app.enterRepeat('48', '14.0');
}

function failStorage(app, methodName, failingKey) {
  return app.page.addInitScript(
    ([name, key]) => {
      const original = Storage.prototype[name];
      Storage.prototype[name] = function failForKey(...parameters) {
        if (parameters[0] === key) throw new Error(`${name} failed for key "${key}".`);
        return original.apply(this, parameters);
      };
    },
    [methodName, failingKey],
  );
}

/** A state that enters `baby`, then taps each of `buttonNames`. */
const createBabyState = (baby, ...buttonNames) => ({
  async arrange(app) {
    await app.enterBaby(baby);
    await tapButtons(app, ...buttonNames);
  },
});

const createButtonState = (launchOptions, ...buttonNames) => ({
  launchOptions,
  arrange: (app) => tapButtons(app, ...buttonNames),
});

/** Extends `state` with a further step. */
const extendState = (state, nextStep) => ({
  ...state,
  async arrange(app) {
    await state.arrange(app);
    await nextStep(app);
  },
});

const mapBabies = (prefix, babies, ...buttonNames) =>
  Object.fromEntries(
    Object.entries(babies).map(([name, baby]) => [
      `${prefix}-${name}`,
      createBabyState(baby, ...buttonNames),
    ]),
  );

const openNomogram = (app) => app.tapButton('Open nomogram');
const RISK_BUTTON = 'What counts as a risk factor';

/**
 * Every screen and state, for the screenshots and the accessibility check. `prepare` runs before
 * the launch with `launchOptions`, and `arrange` after it.
 */
export const STATES = {
  disclaimer: createButtonState({ settings: { disclaimerAccepted: false } }),
  'disclaimer-settings-unreadable': {
    ...createButtonState({}),
    prepare: (app) => failStorage(app, 'getItem', 'settings'),
  },
  'calculator-empty': createButtonState({}),
  ...mapBabies('calculator', BABIES),
  'calculator-typing': extendState(createBabyState(BABIES.phototherapy), (app) =>
    app.getField('Total bilirubin').tap(),
  ),
  'calculator-times': {
    arrange: (app) => enterTimes(app, '2027-01-09T02:00', '2027-01-10T08:30', '12.1'),
  },
  'calculator-error-sample-before-birth': {
    arrange: (app) => enterTimes(app, '2027-01-09T08:00', '2027-01-08T14:30', '12.1'),
  },
  'calculator-error-future-times': {
    arrange: (app) => enterTimes(app, '2027-01-11T08:00', '2027-01-12T14:30', '12.1'),
  },
  'calculator-error-earlier-value': extendState(
    createBabyState(BABIES.near, 'Repeat value'),
    (app) => app.enterRepeat('40', '15'),
  ),
  'calculator-checklists': createBabyState(
    BABIES.near,
    'Signs that need exchange at any level',
    'Who can have home phototherapy',
  ),
  'calculator-repeat-question': createBabyState(BABIES.phototherapy, 'Repeat value'),
  'calculator-stop-question': createBabyState(BABIES['may-stop'], 'Repeat value'),
  'calculator-rapid-rise': { arrange: enterRiseFromSkinReading },
  'calculator-rising': { arrange: enterRiseDuringPhototherapy },
  'calculator-earlier-value-sheet': extendState(
    createBabyState(BABIES.near, 'Compare with an earlier value'),
    async (app) => {
      await app.typeInto('Earlier age', '50');
      await app.selectOption('μmol/L');
      await app.typeInto('Earlier bilirubin', '9');
      await app.tapButton('Add value');
    },
  ),
  'calculator-same-baby': extendState(createBabyState(BABIES.near), (app) =>
    app.returnAfterMinutes(20),
  ),
  'calculator-saved-entry': extendState(createButtonState(SAMPLE_HISTORY, 'History'), (app) =>
    app.page.getByTestId('history-entry').first().tap(),
  ),
  'calculator-save-failed': {
    ...createBabyState(BABIES.near, 'Save to History'),
    prepare: (app) => failStorage(app, 'setItem', 'calculations'),
  },
  'calculator-history-full': {
    ...createBabyState(BABIES.near, 'Save to History'),
    launchOptions: withHistory(createSampleHistory(2800, NOW)),
  },

  ...mapBabies('nomogram', CHART_BABIES, 'Open nomogram'),
  'nomogram-rising': extendState({ arrange: enterRiseDuringPhototherapy }, openNomogram),
  'nomogram-skin-and-serum': extendState({ arrange: enterRiseFromSkinReading }, (app) =>
    tapButtons(app, 'Open nomogram', 'Zoom in'),
  ),
  'nomogram-read-out': extendState(createBabyState(BABIES.near, 'Open nomogram'), (app) =>
    app.page.getByTestId('chart-plot').tap({ position: { x: 200, y: 100 } }),
  ),
  'nomogram-previous-14-days': extendState(
    createBabyState(CHART_BABIES.previous, 'Open nomogram'),
    (app) => app.selectOption('All 14 days'),
  ),
  'nomogram-landscape': extendState(createBabyState(BABIES.near, 'Open nomogram'), ({ page }) => {
    const { width, height } = page.viewportSize();
    return page.setViewportSize({ width: height, height: width });
  }),

  'risk-factors': createBabyState(BABIES.near, RISK_BUTTON),
  'risk-factors-switch-on': createBabyState({ ...BABIES.near, hasRisk: true }, RISK_BUTTON),
  'risk-factors-hyperbilirubinemia': extendState(createButtonState({}, RISK_BUTTON), (app) =>
    app.selectOption('Hyperbilirubinemia'),
  ),
  'risk-factors-previous': extendState(
    createButtonState({ settings: { defaultEdition: 'previous' } }, RISK_BUTTON),
    (app) => app.selectOption('Hyperbilirubinemia'),
  ),
  guideline: createButtonState({}, 'Settings', 'Guideline sections'),
  'guideline-previous': createButtonState(
    { settings: { defaultEdition: 'previous' } },
    'Settings',
    'Guideline sections',
  ),
  'guideline-offline': extendState(
    createButtonState({}, 'Settings', 'Guideline sections'),
    async ({ page }) => {
      await page.context().setOffline(true);
      await page.getByRole('link', { name: 'Providing phototherapy' }).tap();
    },
  ),

  'history-empty': createButtonState({}, 'History'),
  history: createButtonState(SAMPLE_HISTORY, 'History'),
  'history-undo': createButtonState(SAMPLE_HISTORY, 'History', 'Delete calculation'),
  'history-label': createButtonState(SAMPLE_HISTORY, 'History', 'Add label'),
  'history-delete-all': createButtonState(SAMPLE_HISTORY, 'History', 'Delete all'),
  'history-invalid-record': createButtonState(
    withHistory([{ gestWeeks: 34 }, ...createSampleHistory(2, NOW)]),
    'History',
  ),
  'history-corrupt': createButtonState({ storedTexts: { calculations: '[{"id":' } }, 'History'),
  'history-unreadable': {
    ...createButtonState({}, 'History'),
    prepare: (app) => failStorage(app, 'getItem', 'calculations'),
  },
  settings: createButtonState({}, 'Settings', 'Sources of the tables'),
  'error-boundary': extendState(createButtonState(SAMPLE_HISTORY), async (app) => {
    await app.page.evaluate(() => {
      const throwError = () => {
        throw new Error('Injected failure of Date.prototype.getFullYear.');
      };
      Object.assign(Date.prototype, { getFullYear: throwError });
    });
    await app.tapButton('History');
  }),
};

export async function showState(app, { prepare, launchOptions, arrange }) {
  await prepare?.(app);
  await app.launchApp(launchOptions);
  await app.page.getByRole('heading').first().waitFor();
  await arrange(app);
}
