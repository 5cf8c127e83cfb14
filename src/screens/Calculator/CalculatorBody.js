import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/Form/SegmentedControl';
import { WrappingRow } from '../../components/Row';
import { Column, useScrollPadding } from '../../components/Screen';
import { Box, sizes } from '../../components/theme';
import {
  useCalculator,
  useCalculatorActions,
  useInput,
  useStores,
} from '../../stores/StoresContext';
import { EDITION_OPTIONS } from '../shared/options';
import { InputCard } from './Form/InputCard';
import { createFormFocus, FormFocusContext, useFormFocus } from './formFocus';
import { KeypadBar } from './KeypadBar';
import { ResultCard } from './Result/ResultCard';
import { SavedEntryBanner } from './SavedEntryBanner';
import { useResultAnnouncement } from './useResultAnnouncement';
import { useStartNewBaby } from './useStartNewBaby';

const EditionRow = memo(function EditionRow() {
  const { updateInputs } = useCalculatorActions();
  const { closeKeypad } = useFormFocus();
  const startNewBaby = useStartNewBaby();

  function handleNewBabyPress() {
    closeKeypad();
    startNewBaby();
  }

  return (
    <WrappingRow>
      <SegmentedControl
        label="Guideline edition"
        size="edition"
        options={EDITION_OPTIONS}
        value={useInput('edition')}
        flexGrow={8}
        onChange={(edition) => updateInputs({ edition })}
      />
      <Button
        icon="refresh"
        label="New baby"
        paddingHorizontal="m"
        flexGrow={1}
        onPress={handleNewBabyPress}
      />
    </WrappingRow>
  );
});

export function CalculatorBody() {
  const stores = useStores();
  const isMotionReduced = useReducedMotion();
  const [focusedField, setFocusedField] = useState(null);
  const [formFocus] = useState(() =>
    createFormFocus(stores, { onFocusChange: setFocusedField, isMotionReduced }),
  );
  const reopenedRecord = useCalculator((state) => state.reopenedRecord);
  useResultAnnouncement();

  useFocusEffect(useCallback(() => formFocus.closeKeypad, [formFocus]));

  useEffect(() => {
    if (reopenedRecord !== null) formFocus.scrollToTop();
  }, [reopenedRecord, formFocus]);

  return (
    <FormFocusContext value={formFocus}>
      <KeyboardAwareScrollView
        // Leaves room for the keypad bar and for an error message under the focused field.
        bottomOffset={sizes.keypadBar + sizes.touchTarget}
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ ios: 'interactive' })}
        contentContainerStyle={useScrollPadding()}
        {...formFocus.scrollViewProps}
      >
        <Column>
          <Box gap="m" onLayout={formFocus.onFormLayout}>
            <SavedEntryBanner />
            <EditionRow />
            <InputCard />
          </Box>
          <ResultCard />
          {focusedField && <Box height={sizes.keypadBar} />}
        </Column>
      </KeyboardAwareScrollView>
      {focusedField && <KeypadBar focusedField={focusedField} />}
    </FormFocusContext>
  );
}
