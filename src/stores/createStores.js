import { createEntry } from '../inputs/bilirubinEntry';
import { hasPatientInputs } from '../inputs/calculatorInputs';
import { createReporter } from '../services/createReporter';
import { createCalculatorStore } from './createCalculatorStore';
import { createHistoryStore } from './createHistoryStore';
import { createSettingsStore } from './createSettingsStore';
import { createSnackbarStore } from './createSnackbarStore';
import { selectCalculation, selectSettledCalculation } from './selectCalculation';

/** Applies a changed default to the Calculator, unless a calculation is in progress. */
function applyDefaultsOnChange(settingsStore, calculatorStore) {
  settingsStore.subscribe(({ settings }, { settings: previousSettings }) => {
    const { inputs, updateInputs } = calculatorStore.getState();
    if (hasPatientInputs(inputs)) return;
    if (settings.defaultEdition !== previousSettings.defaultEdition) {
      updateInputs({ edition: settings.defaultEdition });
    }
    if (settings.defaultUnit !== previousSettings.defaultUnit) {
      updateInputs({ bilirubin: createEntry(settings.defaultUnit) });
    }
  });
}

function isReportingAllowed({ status, settings }) {
  return status === 'ready' && settings.disclaimerAccepted && settings.analyticsOn;
}

/** Tracks one event each time settled inputs first give a result, and none for a keystroke. */
function trackShownCalculations(calculatorStore, trackEvent) {
  let hadResult = false;
  calculatorStore.subscribe((state) => {
    if (state.typingField) return;
    const hasResult = selectCalculation(state).stage === 'result';
    if (hasResult && !hadResult) trackEvent('calculationShown');
    hadResult = hasResult;
  });
}

/** Creates and connects the stores of one running app. */
export function createStores(services) {
  const settings = createSettingsStore(services);
  const history = createHistoryStore(services);
  const calculator = createCalculatorStore(services, () => settings.getState().settings);
  const reporter = createReporter(services);

  function trackEvent(eventName) {
    const { edition, bilirubin } = calculator.getState().inputs;
    reporter.track(eventName, { edition, unit: bilirubin.unit });
  }

  applyDefaultsOnChange(settings, calculator);
  settings.subscribe((state) => reporter.setEnabled(isReportingAllowed(state)));
  trackShownCalculations(calculator, trackEvent);

  return {
    settings,
    history,
    calculator,
    snackbar: createSnackbarStore(),
    trackEvent,
    getCalculation: () => selectCalculation(calculator.getState()),
    getSettledCalculation: () => selectSettledCalculation(calculator.getState()),

    async handleLaunch() {
      await settings.getState().synchronize();
      trackEvent('appOpened');
      reporter.flush();
    },

    handleForeground() {
      calculator.getState().requireBabyConfirmationIfIdle();
      settings.getState().synchronize();
      history.getState().synchronize();
      reporter.flush();
    },
  };
}
