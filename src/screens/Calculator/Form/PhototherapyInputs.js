import { CardSection } from '../../../components/Card';
import { FieldError } from '../../../components/Form/FieldError';
import { SegmentedControl } from '../../../components/Form/SegmentedControl';
import { TextColumn, WrappingRow } from '../../../components/Row';
import { Text } from '../../../components/theme';
import { useCalculation, useCalculatorActions, useInput } from '../../../stores/StoresContext';
import { useFormFocus } from '../formFocus';
import { HoursField } from './HoursField';
import { TimeField } from './TimeField';

const STATUS_OPTIONS = [
  { value: 'none', label: 'Never' },
  { value: 'active', label: 'On now' },
  { value: 'stopped', label: 'Stopped' },
];

function StartInput() {
  const { updateInputs, typeInput } = useCalculatorActions();
  const { fieldProps } = useFormFocus();
  const isHoursMode = useInput('ageMode') === 'hours';
  const startText = useInput('phototherapyStartText');
  const startAt = useInput('phototherapyStartAt');
  const error = useCalculation(({ errors }) => errors.phototherapyStart);
  return (
    <>
      <WrappingRow>
        <TextColumn>
          <Text variant="label">{isHoursMode ? 'Age when it started' : 'When it started'}</Text>
          <Text variant="secondary">For the trend and stop level</Text>
        </TextColumn>
        {isHoursMode ? (
          <HoursField
            {...fieldProps.phototherapyStart}
            label="Age in hours when phototherapy started"
            value={startText}
            hasError={Boolean(error)}
            onChangeText={(text) => typeInput('phototherapyStartText', text)}
          />
        ) : (
          <TimeField
            label="Start"
            value={startAt}
            hasError={Boolean(error)}
            onChange={(phototherapyStartAt) => updateInputs({ phototherapyStartAt })}
          />
        )}
      </WrappingRow>
      <FieldError error={error} />
    </>
  );
}

export function PhototherapyInputs() {
  const { setPhototherapyStatus } = useCalculatorActions();
  const { closeKeypad } = useFormFocus();
  const status = useInput('phototherapyStatus');

  function changeStatus(selectedStatus) {
    closeKeypad();
    setPhototherapyStatus(selectedStatus);
  }

  return (
    <CardSection paddingVertical="s" gap="s">
      <WrappingRow columnGap="xxl" rowGap="xs">
        <Text variant="button">Phototherapy</Text>
        <SegmentedControl
          label="Phototherapy"
          size="phototherapy"
          options={STATUS_OPTIONS}
          value={status}
          onChange={changeStatus}
        />
      </WrappingRow>
      {status === 'active' && <StartInput />}
    </CardSection>
  );
}
