import { useNavigation } from '@react-navigation/native';
import { createRecord, findRecord } from '../../stores/calculationRecord';
import { selectSettledCalculation } from '../../stores/selectCalculation';
import { useCalculator, useHistory, useStores } from '../../stores/StoresContext';
import { useWriteFeedback } from '../shared/useWriteFeedback';

const selectCanSave = (state) =>
  !state.needsBabyConfirmation && selectSettledCalculation(state).stage === 'result';

export function useSave() {
  const { calculator, history, trackEvent } = useStores();
  const navigation = useNavigation();
  const reportWrite = useWriteFeedback();
  const canSave = useCalculator(selectCanSave);
  const savedId = useCalculator((state) => state.savedEntry?.id);
  const isSaved = useHistory(
    ({ records, hasWriteFailed }) =>
      savedId !== undefined && !hasWriteFailed && Boolean(findRecord(records, savedId)),
  );

  function saveCalculation() {
    const state = calculator.getState();
    const record = createRecord(selectSettledCalculation(state), state.ensureSavedEntry());
    if (state.savedEntry === null) trackEvent('calculationSaved');
    reportWrite(history.getState().addRecord(record), 'Saved to History', {
      label: 'View',
      onPress: () => navigation.navigate('History'),
    });
  }

  return { canSave, isSaved, saveCalculation };
}
