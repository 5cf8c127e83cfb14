import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeDecidingDistance } from '../../advice/describeThresholds';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Screen';
import { Box, sizes, Text, tones } from '../../components/theme';
import { useCalculation, useCalculator } from '../../stores/StoresContext';
import { CalculationText } from './CalculationText';
import { getNextField, useFormFocus } from './formFocus';
import { selectStatus } from './selectStatus';

// Larger text would make the bar cover the field being typed in.
const MAX_FONT_SCALE = 1.4;

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});

const selectTitle = (calculation) => selectStatus(calculation).title;

function selectDetail(calculation) {
  const { stage, input, result, errors } = calculation;
  if (stage === 'result') return describeDecidingDistance(input, result);
  return stage === 'invalid' ? Object.values(errors)[0].message : selectStatus(calculation).detail;
}

/** Keeps the recommendation visible above the keypad, with Next or Done. */
export function KeypadBar({ focusedField }) {
  const { submitField, cancelBlur, scheduleBlur } = useFormFocus();
  const insets = useSafeAreaInsets();
  const tone = tones[useCalculation((calculation) => selectStatus(calculation).tone)];
  const hasNextField = useCalculator(({ inputs }) => getNextField(focusedField, inputs) !== null);
  return (
    <KeyboardStickyView style={styles.container} offset={{ opened: insets.bottom }}>
      <Box
        testID="keypad-bar"
        backgroundColor={tone.background}
        borderTopWidth={sizes.border}
        borderColor="outline"
        style={{ paddingBottom: insets.bottom }}
      >
        <Column
          flexDirection="row"
          alignItems="center"
          gap="l"
          minHeight={sizes.keypadBar}
          paddingVertical="s"
        >
          <Icon name={tone.icon} color={tone.text} />
          <Box flex={1}>
            <Text variant="bodyStrong" color={tone.text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              <CalculationText select={selectTitle} />
            </Text>
            <Text variant="secondary" color={tone.text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              <CalculationText select={selectDetail} />
            </Text>
          </Box>
          <Button
            variant={tone.text === 'onAccent' ? 'surface' : 'filled'}
            label={hasNextField ? 'Next' : 'Done'}
            paddingHorizontal="xxl"
            // A hardware keyboard can move focus to this button, which must then stay.
            onFocus={cancelBlur}
            onBlur={scheduleBlur}
            onPress={() => submitField(focusedField)}
          />
        </Column>
      </Box>
    </KeyboardStickyView>
  );
}
