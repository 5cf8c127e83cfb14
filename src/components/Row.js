import { Box } from './theme';

export function Row(props) {
  return <Box flexDirection="row" alignItems="center" gap="m" {...props} />;
}

/** A row whose children move to a new line when the screen is narrow or the text is large. */
export function WrappingRow(props) {
  return <Row flexWrap="wrap" justifyContent="space-between" {...props} />;
}
