import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Box, useTheme } from '../theme';

/** Android has no combined picker, so the date dialog leads to the time dialog. */
function AndroidPicker({ initialAt, clock24, onConfirm, onCancel, onError }) {
  const confirmTime = useEffectEvent((event, date) => onConfirm(date.getTime()));
  const openDialogs = useEffectEvent(() => {
    const openDialog = (options) =>
      DateTimePickerAndroid.open({ is24Hour: clock24, onDismiss: onCancel, onError, ...options });
    openDialog({
      mode: 'date',
      value: new Date(initialAt),
      onValueChange: (event, date) =>
        openDialog({ mode: 'time', value: date, onValueChange: confirmTime }),
    });
  });
  useEffect(() => openDialogs(), []);
  return null;
}

function IosPicker({ title, initialAt, clock24, onConfirm, onCancel }) {
  const { isDark } = useTheme();
  const [date, setDate] = useState(() => new Date(initialAt));
  return (
    <Sheet title={title} onClose={onCancel}>
      <Box alignItems="center">
        <DateTimePicker
          testID="ios-date-time-picker"
          mode="datetime"
          display="spinner"
          // iOS ignores is24Hour and takes the hour format from the locale.
          locale={clock24 ? 'en-GB' : 'en-US'}
          themeVariant={isDark ? 'dark' : 'light'}
          value={date}
          onValueChange={(event, pickedDate) => setDate(pickedDate)}
        />
      </Box>
      <Button isLarge variant="filled" label="Set time" onPress={() => onConfirm(date.getTime())} />
      <Button isLarge label="Cancel" onPress={onCancel} />
    </Sheet>
  );
}

/** The phone's own date and time picker, open while mounted. Times are epoch milliseconds. */
export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
