import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Box, sizes, Text } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../services/ServicesContext';
import { useSetting, useShowMessage } from '../../../stores/StoresContext';
import { formatDateTime } from '../../../utils/formatTimes';

/**
 * Shows a time, and opens the phone's picker to change it. Times are whole minutes, so that the
 * age equals the difference of the times on screen. `hasNowButton` adds a one-tap "Now".
 */
export function TimeField({ label, value, hasError, hasNowButton = false, onChange }) {
  const { DateTimePicker, getNow } = useServices();
  const clock24 = useSetting('clock24');
  const { fontScale } = useWindowDimensions();
  const showMessage = useShowMessage();
  const [pickerInitialAt, setPickerInitialAt] = useState(null);
  const valueText = value === null ? 'Not set' : formatDateTime(value, clock24);
  const closePicker = () => setPickerInitialAt(null);

  function openPicker() {
    Keyboard.dismiss();
    setPickerInitialAt(value ?? getNow());
  }

  function setTime(timestamp) {
    closePicker();
    onChange(startOfMinute(timestamp).getTime());
  }

  function handlePickerError() {
    closePicker();
    showMessage('Could not open the picker. Try again, or enter the age in hours.');
  }

  return (
    <Box
      flexDirection="row"
      flexGrow={1}
      flexBasis={sizes.control[hasNowButton ? 'timeWithNow' : 'time'] * fontScale}
      maxWidth="100%"
      overflow="hidden"
      borderRadius="control"
      borderWidth={sizes.border}
      borderColor={hasError ? 'exchange' : 'outlineStrong'}
    >
      <Touchable
        aria-label={`${label} time, ${valueText}`}
        flexGrow={1}
        flexShrink={1}

        justifyContent="center"
        paddingLeft="l"
        paddingRight="xs"
        paddingVertical="xs"
        onPress={openPicker}
      >
        <Text variant="caption">{label} time</Text>
        <Text variant="button" color={value === null ? 'primary' : 'onSurface'}>
          {valueText}
        </Text>
      </Touchable>
      {hasNowButton && (
        <Touchable
          aria-label={`${label} time: now`}
          alignItems="center"
          justifyContent="center"
          paddingHorizontal="m"
          backgroundColor="primaryContainer"
          onPress={() => setTime(getNow())}
        >
          <Text variant="label" color="primary">
            Now
          </Text>
        </Touchable>
      )}
      {pickerInitialAt !== null && (
        <DateTimePicker
          title={`${label} time`}
          initialAt={pickerInitialAt}
          clock24={clock24}
          onConfirm={setTime}
          onCancel={closePicker}
          onError={handlePickerError}
        />
      )}
    </Box>
  );
}
