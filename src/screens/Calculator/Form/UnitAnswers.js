import { Button } from '../../../components/Button';
import { WrappingRow } from '../../../components/Row';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { confirmEntryUnit, reinterpretEntry } from '../../../inputs/bilirubinEntry';
import { formatQuantity } from '../../../utils/formatValues';

/** The two answers to "Was this mg/dL?" about `typedValue`, which was typed in μmol/L. */
export function UnitAnswers({ typedValue, onUpdateEntry }) {
  useAnnouncement('Was this mg/dL?');
  return (
    <WrappingRow>
      <Button
        variant="filled"
        flexGrow={1}
        label={`Yes, ${formatQuantity(typedValue, 'mgdl')}`}
        onPress={() => onUpdateEntry((entry) => reinterpretEntry(entry, 'mgdl'))}
      />
      <Button
        flexGrow={1}
        label={`No, ${formatQuantity(typedValue, 'umol')}`}
        onPress={() => onUpdateEntry(confirmEntryUnit)}
      />
    </WrappingRow>
  );
}
