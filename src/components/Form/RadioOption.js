import { Box, Text } from '../theme';
import { Touchable } from '../Touchable';

/** One option of a radio group. `faceProps` style the visible part of its touch target. */
export function RadioOption({ option, isSelected, onSelect, faceProps, textProps, ...props }) {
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
      <Box flexGrow={1} justifyContent="center" {...faceProps}>
        <Text textAlign="center" {...textProps}>
          {option.label}
        </Text>
      </Box>
    </Touchable>
  );
}
