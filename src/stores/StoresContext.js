import isEqual from 'fast-deep-equal';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { selectCalculation } from './selectCalculation';

export const StoresContext = createContext(null);

export function useStores() {
  return useContext(StoresContext);
}

export function useCalculator(selector) {
  return useStore(useStores().calculator, selector);
}

/** Returns the calculator store's actions, which never change, without subscribing to it. */
export function useCalculatorActions() {
  return useStores().calculator.getInitialState();
}

export function useInput(name) {
  return useCalculator((state) => state.inputs[name]);
}

/**
 * Subscribes to part of the derived calculation. The selection is compared by value, so a
 * keystroke renders only the components whose content changed.
 */
export function useCalculation(selector) {
  const { calculator } = useStores();
  return useStoreWithEqualityFn(calculator, (state) => selector(selectCalculation(state)), isEqual);
}

export function useHistory(selector) {
  return useStore(useStores().history, selector);
}

export function useSettings(selector) {
  return useStore(useStores().settings, selector);
}

export function useSetting(name) {
  return useSettings((state) => state.settings[name]);
}

export function useSnackbar(selector) {
  return useStore(useStores().snackbar, selector);
}

export function useShowMessage() {
  return useSnackbar((state) => state.showMessage);
}
