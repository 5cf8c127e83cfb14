import { useWindowDimensions } from 'react-native';
import { Box, sizes, Text, useTheme } from '../theme';
import { Touchable } from '../Touchable';

/** Chooses one of `options`, each `{ value, label }`. In a row, `size` names its `sizes.control`. */
export function SegmentedControl({ label, size, options, value, onChange, ...props }) {
  const { shadows } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      flexWrap="wrap"
      flexGrow={1}
      flexBasis={size && sizes.control[size] * fontScale}
      maxWidth="100%"
      borderRadius="control"
      backgroundColor="surfaceVariant"
      {...props}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            flexGrow={1}
            maxWidth="100%"
            padding="xxs"
            onPress={() => onChange(option.value)}
          >
            <Box
              flexGrow={1}
              justifyContent="center"
              paddingHorizontal="xs"
              borderRadius="inner"
              backgroundColor={isSelected ? 'surfaceSelected' : 'transparent'}
              style={isSelected && { boxShadow: shadows.raised }}
            >
              <Text
                variant="label"
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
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
