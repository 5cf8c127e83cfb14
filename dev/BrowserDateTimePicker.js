import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { Button } from '../src/components/Button';
import { Sheet } from '../src/components/Sheet';
import { sizes, useTheme } from '../src/components/theme';

/** Stands in for NativeDateTimePicker, which renders nothing in a browser. */
export function BrowserDateTimePicker({ title, initialAt, onConfirm, onCancel }) {
  const { colors, borderRadii, spacing, textVariants, isDark } = useTheme();
  const [text, setText] = useState(lightFormat(initialAt, "yyyy-MM-dd'T'HH:mm"));
  const style = {
    height: sizes.largeButton,
    marginBottom: spacing.m,
    padding: `0 ${spacing.l}px`,
    border: `${sizes.border}px solid ${colors.outlineStrong}`,
    borderRadius: borderRadii.control,
    background: colors.surface,
    color: colors.onSurface,
    colorScheme: isDark ? 'dark' : 'light',
    font: `${textVariants.heading.fontSize}px ${textVariants.row.fontFamily}`,
  };
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        style={style}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <Button
        isLarge
        variant="filled"
        label="Set time"
        disabled={text === ''}
        onPress={() => onConfirm(new Date(text).getTime())}
      />
      <Button isLarge label="Cancel" onPress={onCancel} />
    </Sheet>
  );
}
