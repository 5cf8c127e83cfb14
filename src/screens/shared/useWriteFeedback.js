import { useShowMessage } from '../../stores/StoresContext';

const FAILURE_MESSAGES = {
  failed: 'Could not save to this phone. The change may be lost when the app closes.',
  full: 'History is full, so this was not saved. Delete older entries and try again.',
};

/**
 * Returns a function that awaits a store's write and shows its failure, or else the optional
 * `successText`. The optional `action` is offered whenever the change was applied.
 */
export function useWriteFeedback() {
  const showMessage = useShowMessage();
  return async (writePromise, successText, action) => {
    const outcome = await writePromise;
    const text = FAILURE_MESSAGES[outcome] ?? successText;
    if (text) showMessage(text, outcome === 'full' ? null : action);
    return outcome;
  };
}
