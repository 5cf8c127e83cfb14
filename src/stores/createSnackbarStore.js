import { createStore } from 'zustand';

/** Holds the one brief message on screen. `action` is `{ label, onPress }`. */
export function createSnackbarStore() {
  return createStore((set) => ({
    message: null,
    showMessage: (text, action = null) => set({ message: { text, action } }),
    hideMessage: () => set({ message: null }),
  }));
}
