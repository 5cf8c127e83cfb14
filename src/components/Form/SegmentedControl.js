import { useWindowDimensions } from 'react-native';
import { sizes, useTheme } from '../theme';
import { useIsNarrowScreen } from '../useIsNarrowScreen';
import { RadioGroup } from './RadioGroup';

/**
 * A RadioGroup of segments. Inside a row it needs `size`, a key of `sizes.control`. On a narrow
 * screen, a size in `sizes.compactControl` shows each option's `shortLabel`.
 */
export function SegmentedControl({ size, ...props }) {
  const { shadows } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsNarrowScreen() && size in sizes.compactControl;
  const widths = isCompact ? sizes.compactControl : sizes.control;
  const getOptionProps = (isSelected) => ({
    targetProps: { padding: 'xxs' },
    contentProps: {
      paddingHorizontal: 'xs',
      borderRadius: 'inner',
      backgroundColor: isSelected ? 'surfaceSelected' : 'transparent',
      style: isSelected && { boxShadow: shadows.raised },
    },
    textProps: { variant: 'label', color: isSelected ? 'primary' : 'onSurfaceVariant' },
  });
  return (
    <RadioGroup
      isCompact={isCompact}
      getOptionProps={getOptionProps}
      flexGrow={1}
      flexBasis={size && widths[size] * fontScale}
      maxWidth="100%"
      borderRadius="control"
      backgroundColor="surfaceVariant"
      {...props}
    />
  );
}
