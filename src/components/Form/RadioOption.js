import { Box, Text } from '../theme';
import { Touchable } from '../Touchable';

/** One option of a radio group. `contentProps` style the visible part of its touch target. */
export function RadioOption({
  option,
  isSelected,
  isCompact,
  onSelect,
  contentProps,
  textProps,
  ...props
}) {
  return (
    <Touchable
      role="radio"
      aria-label={option.spokenLabel ?? option.label}
      aria-checked={isSelected}
      flexGrow={1}
      maxWidth="100%"
      onPress={() => onSelect(option.value)}
      {...props}
    >
      <Box flexGrow={1} justifyContent="center" {...contentProps}>
        <Text textAlign="center" {...textProps}>
          {(isCompact && option.shortLabel) || option.label}
        </Text>
      </Box>
    </Touchable>
  );
}
