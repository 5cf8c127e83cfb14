import { Button } from '../../../components/Button';
import { WrappingRow } from '../../../components/Row';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { phrases } from '../../../guideline';
import { confirmEntryUnit, reinterpretEntry } from '../../../inputs/bilirubinEntry';
import { formatQuantity } from '../../../utils/formatValues';
import { fillPhrase } from '../../../utils/text';

/** The two answers to "Was this mg/dL?" about `typedValue`, which was typed in μmol/L. */
export function UnitAnswers({ typedValue, onUpdateEntry }) {
  const { title, yes, no } = phrases.unitQuestion;
  useAnnouncement(title);
  return (
    <WrappingRow>
      <Button
        variant="filled"
        flexGrow={1}
        label={fillPhrase(yes, { sameNumberInMgdl: formatQuantity(typedValue, 'mgdl') })}
        onPress={() => onUpdateEntry((entry) => reinterpretEntry(entry, 'mgdl'))}
      />
      <Button
        flexGrow={1}
        label={fillPhrase(no, { sameNumberInUmol: formatQuantity(typedValue, 'umol') })}
        onPress={() => onUpdateEntry(confirmEntryUnit)}
      />
    </WrappingRow>
  );
}
