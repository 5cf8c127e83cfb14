import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeDecidingDistance } from '../../advice/describeThresholds';
import { Button } from '../../components/Button';
import { Box, sizes, spacing, tones } from '../../components/theme';
import { useCalculation, useCalculator } from '../../stores/StoresContext';
import { getNextField, useFormFocus } from './formFocus';
import { selectStatus } from './selectStatus';
import { selectTone, StatusBanner } from './StatusBanner';

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});

function selectDetail(calculation) {
  const { stage, input, result, errors } = calculation;
  if (stage === 'result') return describeDecidingDistance(input, result);
  return stage === 'invalid' ? Object.values(errors)[0].message : selectStatus(calculation).detail;
}

const selectIsSolidTone = (calculation) => tones[selectTone(calculation)].text === 'onAccent';

function SubmitButton({ focusedField }) {
  const { submitField, cancelBlur, scheduleBlur } = useFormFocus();
  const hasNextField = useCalculator(({ inputs }) => getNextField(focusedField, inputs) !== null);
  return (
    <Button
      variant={useCalculation(selectIsSolidTone) ? 'surface' : 'filled'}
      label={hasNextField ? 'Next' : 'Done'}
      paddingHorizontal="xxl"
      // A hardware keyboard can move focus to this button, which must then stay.
      onFocus={cancelBlur}
      onBlur={scheduleBlur}
      onPress={() => submitField(focusedField)}
    />
  );
}

/** Keeps the recommendation visible above the keypad, with Next or Done. */
export function KeypadBar({ focusedField }) {
  const { bottom } = useSafeAreaInsets();
  // The padding for the home bar slides under the keypad as it opens.
  const insetStyle = bottom > 0 && {
    minHeight: sizes.keypadBar + bottom,
    paddingBottom: spacing.s + bottom,
  };
  return (
    <KeyboardStickyView style={styles.container} offset={{ opened: bottom }}>
      <Box borderTopWidth={sizes.border} borderColor="outline">
        <StatusBanner isCompact testID="keypad-bar" selectDetail={selectDetail} style={insetStyle}>
          <SubmitButton focusedField={focusedField} />
        </StatusBanner>
      </Box>
    </KeyboardStickyView>
  );
}
