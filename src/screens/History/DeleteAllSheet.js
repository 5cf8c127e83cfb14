import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useHistory, useShowMessage } from '../../stores/StoresContext';
import { formatCount } from '../../utils/formatValues';
import { joinParts } from '../../utils/text';

export function DeleteAllSheet({ recordCount, hasHiddenData, onClose }) {
  const deleteAll = useHistory((state) => state.deleteAll);
  const showMessage = useShowMessage();
  const deletedData = [
    recordCount > 0 && formatCount(recordCount, 'saved calculation'),
    hasHiddenData && 'the History that could not be read',
  ];

  async function handleDelete() {
    onClose();
    const outcome = await deleteAll();
    showMessage(outcome === 'stored' ? 'History deleted' : 'Could not delete History. Try again.');
  }

  return (
    <Sheet
      icon="delete-outline"
      title="Delete all of History?"
      detail={`This removes ${joinParts(deletedData, ' and ')} from this phone. It cannot be undone.`}
      onClose={onClose}
    >
      <Button isLarge variant="danger" label="Delete everything" onPress={handleDelete} />
      <Button isLarge label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
