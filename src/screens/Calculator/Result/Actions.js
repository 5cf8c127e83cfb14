import { useState } from 'react';
import { buildNote } from '../../../advice/buildNote';
import { Button } from '../../../components/Button';
import { WrappingRow } from '../../../components/Row';
import { Box } from '../../../components/theme';
import { EARLIER_LIMIT_MESSAGE, isEarlierListFull } from '../../../inputs/earlierMeasurements';
import { getPhototherapyQuestion } from '../../../inputs/repeatValue';
import {
  useCalculator,
  useSetting,
  useShowMessage,
  useStores,
} from '../../../stores/StoresContext';
import { useCopyText } from '../../shared/useCopyText';
import { useFormFocus } from '../formFocus';
import { useSave } from '../useSave';
import { PhototherapyQuestion } from './PhototherapyQuestion';

export function Actions() {
  const { calculator, getSettledCalculation, trackEvent } = useStores();
  const { canSave: hasResult, isSaved, saveCalculation } = useSave();
  const { focusField, scrollToTop } = useFormFocus();
  const clock24 = useSetting('clock24');
  const copyText = useCopyText();
  const showMessage = useShowMessage();
  // The question belongs to the inputs it was asked about, so any edit closes it.
  const [question, setQuestion] = useState(null);
  const isAsking = useCalculator(({ inputs }) => inputs === question?.inputs);

  function repeatValue(phototherapyAnswer) {
    calculator.getState().repeatValue(phototherapyAnswer);
    trackEvent('valueRepeated');
    scrollToTop();
    // After a later start, the keypad would cover the empty field for the start.
    if (phototherapyAnswer !== 'startedLater') focusField('age');
  }

  function handleRepeatPress() {
    const calculation = getSettledCalculation();
    const questionName = getPhototherapyQuestion(calculation);
    if (isEarlierListFull(calculation.inputs)) showMessage(EARLIER_LIMIT_MESSAGE);
    else if (questionName !== null) setQuestion({ questionName, inputs: calculation.inputs });
    else repeatValue('unchanged');
  }

  function copyNote() {
    copyText(buildNote(getSettledCalculation(), clock24), 'Note copied');
    trackEvent('noteCopied');
  }

  const buttonProps = { disabled: !hasResult, flexGrow: 1, paddingHorizontal: 'm' };
  return (
    <Box paddingHorizontal="xl" paddingVertical="l">
      {isAsking ? (
        <PhototherapyQuestion
          questionName={question.questionName}
          onAnswer={repeatValue}
          onCancel={() => setQuestion(null)}
        />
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
