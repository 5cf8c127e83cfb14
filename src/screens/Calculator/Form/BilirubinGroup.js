import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/Form/FieldError';
import { FieldLabel } from '../../../components/Form/FieldLabel';
import { SegmentedControl } from '../../../components/Form/SegmentedControl';
import { NumberFieldFrame } from '../../../components/Form/TextField';
import { WrappingRow } from '../../../components/Row';
import { Box } from '../../../components/theme';
import { reinterpretEntry, switchEntryUnit } from '../../../inputs/bilirubinEntry';
import { METHOD_OPTIONS, UNIT_OPTIONS } from '../../shared/options';

/**
 * Lays out a bilirubin `field` with its unit, method and error, for the current value and for an
 * earlier one. `onUpdateEntry` receives a function from the bilirubin entry to the changed entry.
 */
export function BilirubinGroup({ field, unit, method, error, onUpdateEntry, onChangeMethod }) {
  return (
    <Box gap="xs">
      <FieldLabel label="Total bilirubin" />
      <WrappingRow gap="xs">
        <NumberFieldFrame>{field}</NumberFieldFrame>
        <SegmentedControl
          label="Unit"
          size="unit"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={(selectedUnit) =>
            onUpdateEntry((entry) => switchEntryUnit(entry, selectedUnit))
          }
        />
        <SegmentedControl
          label="Measured in"
          size="method"
          options={METHOD_OPTIONS}
          value={method}
          onChange={onChangeMethod}
        />
      </WrappingRow>
      <FieldError error={error}>
        {error?.canBeUmol && (
          <Button
            variant="surface"
            label="It was μmol/L"
            onPress={() => onUpdateEntry((entry) => reinterpretEntry(entry, 'umol'))}
          />
        )}
      </FieldError>
    </Box>
  );
}
