import { FieldError } from '../../../components/Form/FieldError';
import { FieldLabel } from '../../../components/Form/FieldLabel';
import { SegmentedControl } from '../../../components/Form/SegmentedControl';
import { WrappingRow } from '../../../components/Row';
import { Box, Text } from '../../../components/theme';
import { useCalculation, useCalculatorActions, useInput } from '../../../stores/StoresContext';
import { formatAgeInDays, formatCount } from '../../../utils/formatValues';
import { useFormFocus } from '../formFocus';
import { HoursField } from './HoursField';
import { TimeField } from './TimeField';

const AGE_MODE_OPTIONS = [
  { value: 'hours', label: 'Hours' },
  { value: 'times', label: 'Birth & sample times', shortLabel: 'Times' },
];

function AgeLabel() {
  const ageHours = useCalculation((calculation) => calculation.ageHours);
  const echo = ageHours !== null && (
    <>
      <Text variant="label">{formatCount(ageHours, 'hour')}</Text> · {formatAgeInDays(ageHours)}
    </>
  );
  return <FieldLabel label="Age at sample" hint={echo} />;
}

function AgeHoursField({ hasError }) {
  const { typeInput } = useCalculatorActions();
  return (
    <HoursField
      {...useFormFocus().fieldProps.age}
      label="Age in hours"
      value={useInput('ageText')}
      hasError={hasError}
      onChangeText={(ageText) => typeInput('ageText', ageText)}
    />
  );
}

function TimeFields({ hasBirthError, hasSampleError }) {
  const { updateInputs, setBirthAt } = useCalculatorActions();
  return (
    <WrappingRow gap="s" marginTop="xxs">
      <TimeField
        label="Birth"
        value={useInput('birthAt')}
        hasError={hasBirthError}
        onChange={setBirthAt}
      />
      <TimeField
        hasNowButton
        label="Sample"
        value={useInput('sampleAt')}
        hasError={hasSampleError}
        onChange={(sampleAt) => updateInputs({ sampleAt })}
      />
    </WrappingRow>
  );
}

export function AgeInputs() {
  const { updateInputs } = useCalculatorActions();
  const { closeKeypad } = useFormFocus();
  const ageMode = useInput('ageMode');
  const birthError = useCalculation(({ errors }) => errors.birthAt);
  const ageError = useCalculation(({ errors }) => errors.age);

  function changeAgeMode(selectedMode) {
    closeKeypad();
    updateInputs({ ageMode: selectedMode });
  }

  return (
    <Box gap="xs">
      <AgeLabel />
      <WrappingRow gap="xs">
        {ageMode === 'hours' && <AgeHoursField hasError={Boolean(ageError)} />}
        <SegmentedControl
          label="How to enter the age"
          size="ageMode"
          options={AGE_MODE_OPTIONS}
          value={ageMode}
          onChange={changeAgeMode}
        />
      </WrappingRow>
      {ageMode === 'times' && (
        <TimeFields hasBirthError={Boolean(birthError)} hasSampleError={Boolean(ageError)} />
      )}
      <FieldError error={birthError} />
      <FieldError error={ageError} />
    </Box>
  );
}
