import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand';
import { createEntry } from '../inputs/bilirubinEntry';
import { createInitialInputs, hasPatientInputs } from '../inputs/calculatorInputs';
import { insertMeasurement, recalculateAges } from '../inputs/earlierMeasurements';
import { getRecordTime, restoreInputs } from './calculationRecord';
import { selectCalculation } from './selectCalculation';

export const TYPING_SETTLE_MS = 400;
const BABY_CONFIRMATION_AFTER_MS = 15 * 60_000;

/** Holds the Calculator's inputs. Results are derived from them by selectCalculation. */
export function createCalculatorStore({ getNow, createId }, getDefaults) {
  let settleTimer;

  return createStore((set, get) => {
    const createPatientState = (inputs) => ({
      inputs,
      editedAt: getNow(),
      confirmedAt: getNow(),
      isTyping: false,
      // `{ id, createdAt, reopenedRecord }` while the inputs are those of a History entry.
      savedEntry: null,
    });

    function updateInputs(changes, { isTyping = false } = {}) {
      const inputs = { ...get().inputs, ...changes };
      if (!isEqual(inputs, get().inputs)) set({ ...createPatientState(inputs), isTyping });
    }

    /** Replaces all inputs, and returns a function that undoes the replacement. */
    function replacePatient(inputs, savedEntry = null) {
      const previousState = get();
      set({ ...createPatientState(inputs), savedEntry, needsBabyConfirmation: false });
      return () => set({ ...previousState, isTyping: false });
    }

    return {
      ...createPatientState(createInitialInputs(getDefaults())),
      needsBabyConfirmation: false,

      updateInputs,

      typeInputs(changes) {
        updateInputs(changes, { isTyping: true });
        clearTimeout(settleTimer);
        settleTimer = setTimeout(get().settleTyping, TYPING_SETTLE_MS);
      },

      settleTyping() {
        if (get().isTyping) set({ isTyping: false });
      },

      updateBilirubinEntry(transform) {
        updateInputs({ bilirubin: transform(get().inputs.bilirubin) });
      },

      setBirthAt(birthAt) {
        const earlierMeasurements = recalculateAges(get().inputs.earlierMeasurements, birthAt);
        updateInputs({ birthAt, earlierMeasurements });
      },

      /** A start belongs to one course of phototherapy, so a status change clears it. */
      setPhototherapyStatus(phototherapyStatus) {
        if (phototherapyStatus === get().inputs.phototherapyStatus) return;
        updateInputs({ phototherapyStatus, phototherapyStartText: '', phototherapyStartAt: null });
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

      /**
       * Moves the current value to the earlier ones, and clears the age and the bilirubin.
       * `phototherapyStart` is `atSample` or `later` if treatment has begun since, or else null.
       */
      repeatValue(phototherapyStart) {
        const { inputs, input } = selectCalculation(get());
        const { ageHours, bilirubinValue, unit, measurementMethod } = input;
        const sampleAt = inputs.ageMode === 'times' ? inputs.sampleAt : null;
        const measurement = { ageHours, bilirubinValue, unit, measurementMethod, sampleAt };
        const isStartAtSample = phototherapyStart === 'atSample';
        const phototherapyChanges = phototherapyStart && {
          phototherapyStatus: 'active',
          phototherapyStartText: isStartAtSample ? String(ageHours) : '',
          phototherapyStartAt: isStartAtSample ? sampleAt : null,
        };
        updateInputs({
          ...phototherapyChanges,
          ageText: '',
          sampleAt: null,
          bilirubin: createEntry(unit),
          earlierMeasurements: insertMeasurement(inputs.earlierMeasurements, measurement),
        });
      },

      /** Gives unchanged inputs one identity, so that saving them twice stores one entry. */
      ensureSavedEntry() {
        if (get().savedEntry === null) {
          set({ savedEntry: { id: createId(), createdAt: getNow(), reopenedRecord: null } });
        }
        return get().savedEntry;
      },

      startNewBaby: () => replacePatient(createInitialInputs(getDefaults())),

      openRecord: (record) =>
        replacePatient(restoreInputs(record), {
          id: record.id,
          createdAt: getRecordTime(record),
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
