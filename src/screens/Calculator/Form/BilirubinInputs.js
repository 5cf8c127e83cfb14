import { NumberField } from '../../../components/Form/TextField';
import { createEntry, readEntry } from '../../../inputs/bilirubinEntry';
import {
  useCalculation,
  useCalculatorActions,
  useInput,
  useUnit,
} from '../../../stores/StoresContext';
import { UNIT_LABELS } from '../../../utils/formatValues';
import { useFormFocus } from '../formFocus';
import { BilirubinGroup } from './BilirubinGroup';

function BilirubinField({ unit, hasError }) {
  const { typeInput } = useCalculatorActions();
  return (
    <NumberField
      {...useFormFocus().fieldProps.bilirubin}
      label={`Total bilirubin in ${UNIT_LABELS[unit]}`}
      value={readEntry(useInput('bilirubin')).text}
      hasError={hasError}
      onChangeText={(text) => typeInput('bilirubin', createEntry(unit, text))}
    />
  );
}

export function BilirubinInputs() {
  const { updateInputs, updateBilirubinEntry } = useCalculatorActions();
  const unit = useUnit();
  const error = useCalculation(({ errors }) => errors.bilirubin);
  return (
    <BilirubinGroup
      field={<BilirubinField unit={unit} hasError={Boolean(error)} />}
      unit={unit}
      method={useInput('measurementMethod')}
      error={error}
      onUpdateEntry={updateBilirubinEntry}
      onChangeMethod={(measurementMethod) => updateInputs({ measurementMethod })}
    />
  );
}
