import { useWindowDimensions } from 'react-native';
import { Box, sizes, Text, useTheme } from '../theme';
import { Touchable } from '../Touchable';

/** Large buttons that choose one of `options`, each `{ value, label, spokenLabel }`. */
export function OptionButtons({ label, options, value, onChange }) {
  const { fontScale } = useWindowDimensions();
  // The gaps are padding inside each button, so six touch targets fit a 320 pt screen.
  const marginHorizontal = -useTheme().spacing.xxs;
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      flexWrap="wrap"
      rowGap="xs"
      style={{ marginHorizontal }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.spokenLabel}
            aria-checked={isSelected}
            flexGrow={1}
            flexBasis={sizes.touchTarget * fontScale}
            paddingHorizontal="xxs"
            onPress={() => onChange(option.value)}
          >
            <Box
              flexGrow={1}
              justifyContent="center"
              borderRadius="control"
              borderWidth={sizes.border}
              borderColor={isSelected ? 'primary' : 'outline'}
              backgroundColor={isSelected ? 'primary' : 'surface'}
            >
              <Text
                variant="heading"
                color={isSelected ? 'onAccent' : 'onSurface'}
                textAlign="center"
              >
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
