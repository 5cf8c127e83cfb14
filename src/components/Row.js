import { useWindowDimensions } from 'react-native';
import { Box, sizes } from './theme';

export function Row(props) {
  return <Box flexDirection="row" alignItems="center" gap="m" {...props} />;
}

/** A row whose children move to a new line when the screen is narrow or the text is large. */
export function WrappingRow(props) {
  return <Row flexWrap="wrap" justifyContent="space-between" {...props} />;
}

/** The text beside a control in a WrappingRow. The control wraps before the text is cramped. */
export function TextColumn(props) {
  const { fontScale } = useWindowDimensions();
  return <Box flexGrow={1} flexShrink={1} flexBasis={sizes.minTextColumn * fontScale} {...props} />;
}
