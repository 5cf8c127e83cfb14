import { Box, Text } from '../theme';
import { Touchable } from '../Touchable';

/**
 * Chooses one of `options`, each `{ value, label, spokenLabel, shortLabel }`; the last two are
 * optional. `getOptionProps(isSelected)` returns the props of an option's touch target, of its
 * visible content and of its text.
 */
export function RadioGroup({
  label,
  options,
  value,
  isCompact,
  getOptionProps,
  onChange,
  ...props
}) {
  function renderOption(option) {
    const isSelected = option.value === value;
    const { targetProps, contentProps, textProps } = getOptionProps(isSelected);
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-label={option.spokenLabel ?? option.label}
        aria-checked={isSelected}
        flexGrow={1}
        maxWidth="100%"
        onPress={() => onChange(option.value)}
        {...targetProps}
      >
        <Box flexGrow={1} justifyContent="center" {...contentProps}>
          <Text textAlign="center" {...textProps}>
            {(isCompact && option.shortLabel) || option.label}
          </Text>
        </Box>
      </Touchable>
    );
  }

  return (
    <Box role="radiogroup" aria-label={label} flexDirection="row" flexWrap="wrap" {...props}>
      {options.map(renderOption)}
    </Box>
  );
}
