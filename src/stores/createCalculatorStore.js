import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand';
import { createEntry } from '../inputs/bilirubinEntry';
import { createInitialInputs, hasPatientInputs } from '../inputs/calculatorInputs';
import { insertMeasurement, recalculateAges } from '../inputs/earlierMeasurements';
import { createRepeatInputs, withPhototherapyStatus } from '../inputs/repeatValue';
import { getRecordTime, restoreInputs } from './calculationRecord';
import { selectSettledCalculation } from './selectCalculation';

export const TYPING_SETTLE_MS = 400;
const BABY_CONFIRMATION_AFTER_MS = 15 * 60_000;

/**
 * Holds the Calculator's inputs. Results are derived from them by selectCalculation.
 *
 * - `typingField`: the input that was typed in the last TYPING_SETTLE_MS, or null.
 * - `savedEntry`: `{ id, createdAt }` while the inputs equal those of a History entry.
 * - `reopenedRecord`: the History entry that the inputs came from, even after an edit.
 */
export function createCalculatorStore({ getNow, createId }, getDefaults) {
  let settleTimer;

  return createStore((set, get) => {
    const createEditState = (inputs) => ({
      inputs,
      editedAt: getNow(),
      confirmedAt: getNow(),
      typingField: null,
    });

    const createPatientState = (inputs) => ({
      ...createEditState(inputs),
      savedEntry: null,
      reopenedRecord: null,
      needsBabyConfirmation: false,
    });

    function updateInputs(changes, typingField = null) {
      const inputs = { ...get().inputs, ...changes };
      const savedEntry = isEqual(inputs, get().inputs) ? get().savedEntry : null;
      set({ ...createEditState(inputs), savedEntry, typingField });
    }

    /** Replaces the patient, and returns a function that undoes the replacement. */
    function replacePatient(patientState) {
      const previousState = get();
      set(patientState);
      return () => {
        set({ ...previousState, typingField: null });
        get().requireBabyConfirmationIfIdle();
      };
    }

    return {
      ...createPatientState(createInitialInputs(getDefaults())),

      updateInputs,

      typeInput(name, value) {
        updateInputs({ [name]: value }, name);
        clearTimeout(settleTimer);
        settleTimer = setTimeout(get().settleTyping, TYPING_SETTLE_MS);
      },

      settleTyping() {
        if (get().typingField !== null) set({ typingField: null });
      },

      updateBilirubinEntry(transform) {
        updateInputs({ bilirubin: transform(get().inputs.bilirubin) });
      },

      replaceSkinReading() {
        const { unit } = get().inputs.bilirubin;
        updateInputs({ bilirubin: createEntry(unit), measurementMethod: 'serum' });
      },

      setBirthAt(birthAt) {
        const earlierMeasurements = recalculateAges(get().inputs.earlierMeasurements, birthAt);
        updateInputs({ birthAt, earlierMeasurements });
      },

      setPhototherapyStatus(status) {
        updateInputs(withPhototherapyStatus(get().inputs, status));
      },

      addEarlierMeasurement(measurement) {
        const { earlierMeasurements } = get().inputs;
        updateInputs({ earlierMeasurements: insertMeasurement(earlierMeasurements, measurement) });
      },

      removeEarlierMeasurement(removedIndex) {
        const { earlierMeasurements } = get().inputs;
        updateInputs({
          earlierMeasurements: earlierMeasurements.filter((_, index) => index !== removedIndex),
        });
      },

      repeatValue(phototherapyAnswer) {
        set(
          createPatientState(
            createRepeatInputs(selectSettledCalculation(get()), phototherapyAnswer),
          ),
        );
      },

      /** Gives unchanged inputs one identity, so that saving them twice stores one entry. */
      ensureSavedEntry() {
        if (get().savedEntry === null) {
          set({ savedEntry: { id: createId(), createdAt: getNow() }, reopenedRecord: null });
        }
        return get().savedEntry;
      },

      startNewBaby: () => replacePatient(createPatientState(createInitialInputs(getDefaults()))),

      openRecord: (record) =>
        replacePatient({
          ...createPatientState(restoreInputs(record)),
          savedEntry: { id: record.id, createdAt: getRecordTime(record) },
          reopenedRecord: record,
        }),

      requireBabyConfirmationIfIdle() {
        const { inputs, confirmedAt } = get();
        if (hasPatientInputs(inputs) && getNow() - confirmedAt >= BABY_CONFIRMATION_AFTER_MS) {
          set({ needsBabyConfirmation: true });
        }
      },

      confirmSameBaby: () => set({ needsBabyConfirmation: false, confirmedAt: getNow() }),
    };
  });
}
