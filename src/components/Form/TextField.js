import { useMemo, useState } from 'react';
import { Platform, TextInput, useWindowDimensions } from 'react-native';
import { Box, sizes, Text, useTheme } from '../theme';

function getBorderColor(hasError, isFocused) {
  if (hasError) return 'exchange';
  return isFocused ? 'primary' : 'outlineStrong';
}

/** A bordered single-line input. Keyboard suggestions and autofill are off. */
export function TextField({
  label,
  textVariant = 'row',
  hasSuffix = false,
  hasError = false,
  onFocus,
  onBlur,
  ...props
}) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const style = useMemo(() => {
    const { colors, spacing, borderRadii, textVariants } = theme;
    const borderWidth = isFocused || hasError ? sizes.focusBorder : sizes.border;
    return {
      width: '100%',
      minHeight: sizes.touchTarget,
      paddingVertical: 0,
      paddingLeft: spacing.m + sizes.focusBorder - borderWidth,
      paddingRight: hasSuffix ? spacing.xl : spacing.xs,
      borderWidth,
      borderRadius: borderRadii.control,
      borderColor: colors[getBorderColor(hasError, isFocused)],
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: colors.onSurface,
      fontFamily: textVariants[textVariant].fontFamily,
      fontSize: textVariants[textVariant].fontSize,
    };
  }, [theme, textVariant, hasSuffix, hasError, isFocused]);

  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      disableFullscreenUI
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      placeholderTextColor={theme.colors.onSurfaceVariant}
      style={style}
      onFocus={() => {
        setIsFocused(true);
        onFocus?.();
      }}
      onBlur={() => {
        setIsFocused(false);
        onBlur?.();
      }}
      {...props}
    />
  );
}

/** A TextField with the decimal keypad. Put it inside a NumberFieldFrame. */
export function NumberField({ hasNextField = false, ...props }) {
  return (
    <TextField
      textVariant="input"
      inputMode="decimal"
      submitBehavior="submit"
      // On iOS a return key type adds a second toolbar above the decimal keypad.
      enterKeyHint={Platform.select({ android: hasNextField ? 'next' : 'done' })}
      {...props}
    />
  );
}

/** Sizes a NumberField for the text size, and draws its unit `suffix`. */
export function NumberFieldFrame({ suffix, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Box width={sizes.numberField * fontScale} justifyContent="center">
      {suffix && (
        <Box aria-hidden position="absolute" right={0} paddingRight="s">
          <Text variant="secondary">{suffix}</Text>
        </Box>
      )}
      {children}
    </Box>
  );
}
