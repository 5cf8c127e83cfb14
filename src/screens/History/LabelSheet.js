import { useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Form/FieldError';
import { FieldLabel } from '../../components/Form/FieldLabel';
import { TextField } from '../../components/Form/TextField';
import { Sheet } from '../../components/Sheet';
import { MAX_LABEL_LENGTH } from '../../stores/calculationRecord';
import { useHistory } from '../../stores/StoresContext';
import { useWriteFeedback } from '../shared/useWriteFeedback';

const TOO_LONG_ERROR = { message: `A label can have up to ${MAX_LABEL_LENGTH} characters.` };
const HISTORY_FULL_ERROR = { message: 'History is full. Delete older entries to add a label.' };

export function LabelSheet({ record, onClose }) {
  const setLabel = useHistory((state) => state.setLabel);
  const reportWrite = useWriteFeedback();
  const fieldRef = useRef(null);
  const [text, setText] = useState(record.label ?? '');
  const [isHistoryFull, setIsHistoryFull] = useState(false);
  const label = text.trim().replace(/\s+/g, ' ');
  const characterCount = [...label].length;
  const isTooLong = characterCount > MAX_LABEL_LENGTH;

  async function saveLabel() {
    if (isTooLong) return;
    const outcome = await reportWrite(setLabel(record.id, label === '' ? null : label));
    if (outcome === 'full') setIsHistoryFull(true);
    else onClose();
  }

  return (
    <Sheet
      hasForm
      title="Label this calculation"
      detail="Do not enter names or other identifiers."
      // autoFocus would run before the sheet's window can take the keyboard on Android.
      onShow={() => fieldRef.current.focus()}
      onClose={onClose}
    >
      <FieldLabel label="Label" hint={`${characterCount} of ${MAX_LABEL_LENGTH}`} />
      <TextField
        ref={fieldRef}
        label="Label"
        placeholder="For example, Cot 4"
        enterKeyHint="done"
        value={text}
        hasError={isTooLong}
        onChangeText={setText}
        onSubmitEditing={saveLabel}
      />
      <FieldError error={isTooLong ? TOO_LONG_ERROR : isHistoryFull && HISTORY_FULL_ERROR} />
      <Button
        isLarge
        variant="filled"
        label="Save label"
        marginTop="m"
        disabled={isTooLong}
        onPress={saveLabel}
      />
      <Button isLarge label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
