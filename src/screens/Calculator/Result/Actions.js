import { useState } from 'react';
import { buildNote } from '../../../advice/buildNote';
import { Button } from '../../../components/Button';
import { WrappingRow } from '../../../components/Row';
import { Box, Text } from '../../../components/theme';
import { needsPhototherapy } from '../../../engine';
import { EARLIER_LIMIT_MESSAGE, isEarlierListFull } from '../../../inputs/earlierMeasurements';
import { selectCalculation } from '../../../stores/selectCalculation';
import {
  useCalculator,
  useSetting,
  useShowMessage,
  useStores,
} from '../../../stores/StoresContext';
import { useCopyText } from '../../shared/useCopyText';
import { useFormFocus } from '../formFocus';
import { useSave } from '../useSave';

function PhototherapyQuestion({ onAnswer, onCancel }) {
  return (
    <Box gap="m">
      <Text role="alert" variant="bodyStrong">
        Was phototherapy started?
      </Text>
      <Button label="Yes, at the time of this sample" onPress={() => onAnswer('atSample')} />
      <Button label="Yes, later" onPress={() => onAnswer('later')} />
      <Button label="No, not started" onPress={() => onAnswer(null)} />
      <Button variant="surface" label="Cancel" onPress={onCancel} />
    </Box>
  );
}

export function Actions() {
  const { calculator, trackEvent } = useStores();
  const { canSave: hasResult, isSaved, saveCalculation } = useSave();
  const { focusField, scrollToTop } = useFormFocus();
  const clock24 = useSetting('clock24');
  const copyText = useCopyText();
  const showMessage = useShowMessage();
  // The question belongs to the inputs it was asked about, so any edit closes it.
  const [questionInputs, setQuestionInputs] = useState(null);
  const isAsking = useCalculator(({ inputs }) => inputs === questionInputs);

  function repeatValue(phototherapyStart) {
    calculator.getState().repeatValue(phototherapyStart);
    trackEvent('valueRepeated');
    scrollToTop();
    if (phototherapyStart !== 'later') focusField('age');
  }

  function handleRepeatPress() {
    const { inputs, result } = selectCalculation(calculator.getState());
    const mayHaveStarted =
      needsPhototherapy(result.recommendation) && inputs.phototherapyStatus !== 'active';
    if (isEarlierListFull(inputs)) showMessage(EARLIER_LIMIT_MESSAGE);
    else if (mayHaveStarted) setQuestionInputs(inputs);
    else repeatValue(null);
  }

  function copyNote() {
    copyText(buildNote(selectCalculation(calculator.getState()), clock24), 'Note copied');
    trackEvent('noteCopied');
  }

  const buttonProps = { disabled: !hasResult, flexGrow: 1, paddingHorizontal: 'm' };
  return (
    <Box paddingHorizontal="xl" paddingVertical="l">
      {isAsking ? (
        <PhototherapyQuestion onAnswer={repeatValue} onCancel={() => setQuestionInputs(null)} />
      ) : (
        <WrappingRow gap="s">
          <Button
            {...buttonProps}
            variant="filled"
            icon={isSaved ? 'bookmark' : 'bookmark-border'}
            label={isSaved ? 'Saved' : 'Save'}
            onPress={saveCalculation}
          />
          <Button {...buttonProps} icon="add" label="Repeat value" onPress={handleRepeatPress} />
          <Button {...buttonProps} icon="content-copy" label="Copy" onPress={copyNote} />
        </WrappingRow>
      )}
    </Box>
  );
}
