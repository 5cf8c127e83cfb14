import { useNavigation } from '@react-navigation/native';
import { hasPatientInputs } from '../../inputs/calculatorInputs';
import { findRecord } from '../../stores/calculationRecord';
import { useStores } from '../../stores/StoresContext';
import { useWriteFeedback } from '../shared/useWriteFeedback';

export function useRecordActions() {
  const navigation = useNavigation();
  const { calculator, history, snackbar } = useStores();
  const reportWrite = useWriteFeedback();

  function openRecord(record) {
    const { inputs, savedEntry } = calculator.getState();
    const areInputsSaved =
      savedEntry !== null && Boolean(findRecord(history.getState().records, savedEntry.id));
    const undo = calculator.getState().openRecord(record);
    navigation.popTo('Calculator');

    const { showMessage, hideMessage } = snackbar.getState();
    if (areInputsSaved || !hasPatientInputs(inputs)) hideMessage();
    else showMessage('Unsaved inputs were replaced', { label: 'Undo', onPress: undo });
  }

  function deleteRecord(record, index) {
    reportWrite(history.getState().deleteRecord(record), 'Calculation deleted', {
      label: 'Undo',
      onPress: () => reportWrite(history.getState().restoreRecord(record, index)),
    });
  }

  return { openRecord, deleteRecord };
}
