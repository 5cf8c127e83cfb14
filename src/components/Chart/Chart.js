import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Box } from '../theme';
import { createPlot } from './frame';

/**
 * The chart of both the thumbnail and the Nomogram screen. It measures itself, then calls
 * `renderPlot(plot)` for the layers, which are positioned from the plot's top-left corner.
 */
export function Chart({ unit, renderPlot, ...props }) {
  const { fontScale } = useWindowDimensions();
  const [size, setSize] = useState(null);
  const plot = useMemo(() => size && createPlot(size, unit, fontScale), [size, unit, fontScale]);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another can report an empty layout.
    const isChanged = width !== size?.width || height !== size?.height;
    if (width > 0 && isChanged) setSize({ width, height });
  }

  return (
    <Box onLayout={handleLayout} {...props}>
      {plot && (
        <Box
          position="absolute"
          left={plot.left}
          top={plot.top}
          width={plot.width}
          height={plot.height}
        >
          {renderPlot(plot)}
        </Box>
      )}
    </Box>
  );
}
