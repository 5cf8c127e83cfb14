import { FieldLabel } from '../../../components/Form/FieldLabel';
import { OptionButtons } from '../../../components/Form/OptionButtons';
import { Box } from '../../../components/theme';
import { limits } from '../../../guideline';
import { useCalculatorActions, useInput } from '../../../stores/StoresContext';
import { formatGestWeeks } from '../../../utils/formatValues';

const OPTIONS = limits.gestWeeks.map((value) => ({
  value,
  label: formatGestWeeks(value),
  spokenLabel: `${formatGestWeeks(value)} weeks`,
}));

export function GestationInput() {
  const { updateInputs } = useCalculatorActions();
  return (
    <Box gap="xs">
      <FieldLabel
        label="Gestation at birth"
        hint={`completed weeks, ${OPTIONS[0].label} or more`}
      />
      <OptionButtons
        label="Gestation at birth"
        options={OPTIONS}
        value={useInput('gestWeeks')}
        onChange={(gestWeeks) => updateInputs({ gestWeeks })}
      />
    </Box>
  );
}
