import { useWindowDimensions } from 'react-native';
import { Box, sizes, useTheme } from '../theme';
import { useIsNarrowScreen } from '../useIsNarrowScreen';
import { RadioOption } from './RadioOption';

/**
 * Chooses one of `options`, each `{ value, label }`. Inside a row it needs `size`, a key of
 * `sizes.control`. On a narrow screen, a size in `sizes.compactControl` shows each `shortLabel`.
 */
export function SegmentedControl({ label, size, options, value, onChange, ...props }) {
  const { shadows } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsNarrowScreen() && size in sizes.compactControl;
  const widths = isCompact ? sizes.compactControl : sizes.control;
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      flexWrap="wrap"
      flexGrow={1}
      flexBasis={size && widths[size] * fontScale}
      maxWidth="100%"
      borderRadius="control"
      backgroundColor="surfaceVariant"
      {...props}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.label}
            option={option}
            isCompact={isCompact}
            isSelected={isSelected}
            onSelect={onChange}
            padding="xxs"
            contentProps={{
              paddingHorizontal: 'xs',
              borderRadius: 'inner',
              backgroundColor: isSelected ? 'surfaceSelected' : 'transparent',
              style: isSelected && { boxShadow: shadows.raised },
            }}
            textProps={{ variant: 'label', color: isSelected ? 'primary' : 'onSurfaceVariant' }}
          />
        );
      })}
    </Box>
  );
}
