import { hasPatientInputs } from '../../inputs/calculatorInputs';
import { useShowMessage, useStores } from '../../stores/StoresContext';

/** Returns a function that clears the inputs, with an offer to undo when any were entered. */
export function useStartNewBaby() {
  const { calculator } = useStores();
  const showMessage = useShowMessage();
  return () => {
    const { inputs, startNewBaby } = calculator.getState();
    const undo = startNewBaby();
    if (hasPatientInputs(inputs))
      showMessage('Cleared for a new baby', { label: 'Undo', onPress: undo });
  };
}
