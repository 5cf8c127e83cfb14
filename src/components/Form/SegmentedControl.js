import { Box, Text, useTheme } from '../theme';
import { Touchable } from '../Touchable';

/** Chooses one of `options`, each `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange, ...props }) {
  const { shadows } = useTheme();
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      flexWrap="wrap"
      flexGrow={1}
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
