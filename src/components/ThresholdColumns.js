import { useWindowDimensions } from 'react-native';
import { Box, sizes, Text } from './theme';
import { useIsNarrowScreen } from './useIsNarrowScreen';

const UNIT_BESIDE_PROPS = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' };
const HIDE_FIRST_DIVIDER = { marginLeft: -sizes.border };

/** Shows thresholds side by side. `renderFooter(threshold)` adds a line under each number. */
export function ThresholdColumns({ thresholds, renderFooter }) {
  const { fontScale } = useWindowDimensions();
  const isUnitBeside = !useIsNarrowScreen();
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
          <Box {...(isUnitBeside && UNIT_BESIDE_PROPS)}>
            <Text variant="number">{threshold.valueText} </Text>
            <Text variant="caption">{threshold.unitLabel}</Text>
          </Box>
          {renderFooter?.(threshold)}
        </Box>
      ))}
    </Box>
  );
}
