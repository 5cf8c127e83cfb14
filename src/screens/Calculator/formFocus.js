import { createContext, useContext } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { sizes } from '../../components/theme';

// Blur precedes the next field's focus, so the keypad bar waits this long before it hides.
const BLUR_DELAY_MS = 200;

export const FormFocusContext = createContext(null);

export function useFormFocus() {
  return useContext(FormFocusContext);
}

/** Returns the number field that "Next" leads to from `fieldName`, or null for "Done". */
export function getNextField(fieldName, { ageText, bilirubin }) {
  if (fieldName === 'age') return 'bilirubin';
  if (fieldName === 'bilirubin') return null;
  if (ageText === '') return 'age';
  return bilirubin.typedText === '' ? 'bilirubin' : null;
}

/** Moves focus among the Calculator's number fields, and scrolls the screen to match. */
export function createFormFocus(
  { calculator, getCalculation, snackbar },
  { onFocusChange, isMotionReduced },
) {
  const fields = {};
  let scrollView = null;
  let viewportHeight = 0;
  let formHeight = 0;
  let finishedInputs = null;
  let blurTimer;

  const focusField = (fieldName) => fields[fieldName]?.focus();
  const cancelBlur = () => clearTimeout(blurTimer);

  function scheduleBlur() {
    cancelBlur();
    blurTimer = setTimeout(() => onFocusChange(null), BLUR_DELAY_MS);
  }

  /** Scrolls only when a tall form has pushed the result, or an error at its end, off the screen. */
  function revealResult() {
    const { thresholds, errors } = getCalculation();
    const hasErrorAtEnd = Boolean(errors.phototherapyStart ?? errors.earlierMeasurements);
    if (thresholds === null && !hasErrorAtEnd) return;
    const extraHeight = hasErrorAtEnd ? sizes.touchTarget : sizes.resultSummary;
    const y = Math.min(formHeight + extraHeight - viewportHeight, formHeight);
    if (y > 0) scrollView?.scrollTo({ y, animated: !isMotionReduced });
  }

  /** Call this before a field may unmount, because an unmounted field sends no blur event. */
  function closeKeypad() {
    onFocusChange(null);
    Keyboard.dismiss();
  }

  async function finishEntry() {
    calculator.getState().settleTyping();
    const keypadClosed = KeyboardController.dismiss();
    closeKeypad();
    await keypadClosed;
    finishedInputs = calculator.getState().inputs;
    revealResult();
  }

  function submitField(fieldName) {
    const nextField = getNextField(fieldName, calculator.getState().inputs);
    if (nextField === null) finishEntry();
    else focusField(nextField);
  }

  const createFieldProps = (fieldName) => ({
    ref(field) {
      fields[fieldName] = field;
    },
    hasNextField: fieldName !== 'bilirubin',
    onFocus() {
      cancelBlur();
      onFocusChange(fieldName);
      snackbar.getState().hideMessage();
    },
    onBlur: scheduleBlur,
    onSubmitEditing: () => submitField(fieldName),
  });

  return {
    focusField,
    submitField,
    closeKeypad,
    cancelBlur,
    scheduleBlur,
    scrollToTop: () => scrollView?.scrollTo({ y: 0, animated: false }),
    fieldProps: {
      phototherapyStart: createFieldProps('phototherapyStart'),
      age: createFieldProps('age'),
      bilirubin: createFieldProps('bilirubin'),
    },
    scrollViewProps: {
      ref(instance) {
        scrollView = instance;
      },
      onLayout({ nativeEvent }) {
        viewportHeight = nativeEvent.layout.height;
      },
    },
    onFormLayout({ nativeEvent }) {
      formHeight = nativeEvent.layout.height;
      // An error that waited for typing to settle makes the form taller only after Done.
      if (calculator.getState().inputs === finishedInputs) revealResult();
    },
  };
}
