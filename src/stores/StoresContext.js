import isEqual from 'fast-deep-equal';
import { createContext, useContext } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { useStore } from 'zustand';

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

export function useUnit() {
  return useCalculator((state) => state.inputs.bilirubin.unit);
}

/** The selection is compared by value, so a keystroke renders only the content that changed. */
function useDerivedSelection(getSnapshot, selector) {
  const { subscribe } = useStores().calculator;
  return useSyncExternalStoreWithSelector(subscribe, getSnapshot, null, selector, isEqual);
}

/** Subscribes to part of the calculation that is shown. */
export function useCalculation(selector) {
  return useDerivedSelection(useStores().getCalculation, selector);
}

/** Like useCalculation, but not withheld while typing. It is for parts that show no result. */
export function useSettledCalculation(selector) {
  return useDerivedSelection(useStores().getSettledCalculation, selector);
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
