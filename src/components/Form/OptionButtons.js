import { useWindowDimensions } from 'react-native';
import { Box, sizes, useTheme } from '../theme';
import { RadioOption } from './RadioOption';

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
          <RadioOption
            key={option.label}
            option={option}
            isSelected={isSelected}
            onSelect={onChange}
            flexBasis={sizes.touchTarget * fontScale}
            paddingHorizontal="xxs"
            contentProps={{
              borderRadius: 'control',
              borderWidth: sizes.border,
              borderColor: isSelected ? 'primary' : 'outline',
              backgroundColor: isSelected ? 'primary' : 'surface',
            }}
            textProps={{ variant: 'heading', color: isSelected ? 'onAccent' : 'onSurface' }}
          />
        );
      })}
    </Box>
  );
}
