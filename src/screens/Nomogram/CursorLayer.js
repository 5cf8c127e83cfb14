import { useDerivedValue } from 'react-native-reanimated';
import { listThresholds } from '../../advice/describeThresholds';
import { isInsideFrame, projectHour, projectLevel } from '../../components/Chart/frame';
import { SceneView } from '../../components/Chart/SceneElements';
import { Box, chartSizes, sizes } from '../../components/theme';
import { convertBilirubin, readThresholds } from '../../engine';

const DOT_SIZE = chartSizes.marker.cursor;

function buildCursorScene(frame, hour, dots) {
  'worklet';
  const x = projectHour(frame, hour);
  const positions = isInsideFrame(frame, x, 0) ? { cursor: { x, y: 0 } } : {};
  for (const { id, level } of dots) {
    const y = projectLevel(frame, level);
    if (isInsideFrame(frame, x, y)) positions[id] = { x: x - DOT_SIZE / 2, y: y - DOT_SIZE / 2 };
  }
  return { positions };
}

/** Marks the read-out hour with a vertical line, and a dot on each threshold curve. */
export function CursorLayer({ frame, plot, curves, hour }) {
  const dots = listThresholds(readThresholds(curves, hour), curves.unit).map(
    ({ kind, levelMgdl }) => ({
      id: `cursor-${kind}`,
      color: kind,
      level: convertBilirubin(levelMgdl, 'mgdl', curves.unit),
    }),
  );
  const scene = useDerivedValue(() => buildCursorScene(frame.get(), hour, dots));
  return (
    <>
      <SceneView scene={scene} id="cursor">
        <Box width={sizes.border} height={plot.height} backgroundColor="onSurface" />
      </SceneView>
      {dots.map(({ id, color }) => (
        <SceneView key={id} scene={scene} id={id}>
          <Box
            width={DOT_SIZE}
            height={DOT_SIZE}
            borderRadius="round"
            borderWidth={sizes.focusBorder}
            borderColor={color}
            backgroundColor="surface"
          />
        </SceneView>
      ))}
    </>
  );
}
