import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../theme';
import { RadioGroup } from './RadioGroup';

// The gaps are padding inside each button, so six touch targets fit a 320 pt screen.
const CANCEL_OUTER_PADDING = { marginHorizontal: -spacing.xxs };

/** A RadioGroup of large buttons. */
export function OptionButtons(props) {
  const { fontScale } = useWindowDimensions();
  const getOptionProps = (isSelected) => ({
    targetProps: { flexBasis: sizes.touchTarget * fontScale, paddingHorizontal: 'xxs' },
    contentProps: {
      borderRadius: 'control',
      borderWidth: sizes.border,
      borderColor: isSelected ? 'primary' : 'outline',
      backgroundColor: isSelected ? 'primary' : 'surface',
    },
    textProps: { variant: 'heading', color: isSelected ? 'onAccent' : 'onSurface' },
  });
  return (
    <RadioGroup
      rowGap="xs"
      style={CANCEL_OUTER_PADDING}
      getOptionProps={getOptionProps}
      {...props}
    />
  );
}
