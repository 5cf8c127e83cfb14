import { useWindowDimensions } from 'react-native';
import { Box, sizes, Text } from './theme';

const HIDE_FIRST_DIVIDER = { marginLeft: -sizes.border };

/** Shows thresholds side by side. `renderFooter(threshold)` adds a line under each number. */
export function ThresholdColumns({ thresholds, renderFooter }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Box flexDirection="row" flexWrap="wrap" style={HIDE_FIRST_DIVIDER}>
      {thresholds.map((threshold) => (
        <Box
          key={threshold.kind}
          testID={`threshold-${threshold.kind}`}
          accessible
          flexGrow={1}
          flexBasis={sizes.thresholdColumn * fontScale}
          paddingLeft="xl"
          paddingVertical="m"
          borderTopWidth={sizes.border}
          borderLeftWidth={sizes.border}
          borderColor="outline"
        >
          <Text variant="captionStrong" color={threshold.kind} marginTop="xxs">
            {threshold.name}
          </Text>
          <Text variant="number">
            {threshold.valueText}
            <Text variant="caption"> {threshold.unitLabel}</Text>
          </Text>
          {renderFooter?.(threshold)}
        </Box>
      ))}
    </Box>
  );
}
