import { memo } from 'react';
import { Icon } from '../Icon';
import { Box, chartSizes, sizes, useTheme } from '../theme';
import { ChartText } from './ChartText';
import { estimateTextBox } from './placeLabels';
import { SceneCanvas, ScenePath, SceneView } from './SceneElements';

const DIAMOND = { transform: [{ rotate: '45deg' }] };

/** A circle for serum and a diamond for skin. A clipped value also has an arrow. */
const MarkerShape = memo(function MarkerShape({ size, isCurrent, isClipped, isSkinReading }) {
  return (
    <Box width={size} height={size} alignItems="center" justifyContent="center">
      <Box
        testID={isSkinReading ? 'chart-diamond' : 'chart-circle'}
        position="absolute"
        width={size}
        height={size}
        borderRadius={isSkinReading ? 'none' : 'round'}
        borderWidth={sizes.focusBorder}
        borderColor="onSurface"
        backgroundColor={isCurrent || isClipped ? 'patientMarker' : 'surface'}
        style={isSkinReading && DIAMOND}
      />
      {isClipped && (
        <Box testID="chart-arrow">
          <Icon name="arrow-upward" size="small" color="onPatientMarker" />
        </Box>
      )}
    </Box>
  );
});

function MarkerText({ scene, plot, marker }) {
  const { colors, borderRadii } = useTheme();
  const style = {
    ...estimateTextBox(marker.text, chartSizes.pill, plot.fontScale),
    justifyContent: 'center',
    borderRadius: borderRadii.round,
    backgroundColor: colors.inverseSurface,
  };
  return (
    <SceneView scene={scene} id={`${marker.id}-text`} style={style}>
      <ChartText color="onInverseSurface">{marker.text}</ChartText>
    </SceneView>
  );
}

export function PatientLayer({ scene, plot, markers }) {
  const { colors } = useTheme();
  return (
    <>
      {markers.length > 1 && (
        <SceneCanvas plot={plot}>
          <ScenePath
            scene={scene}
            id="trend"
            stroke={colors.onSurface}
            strokeWidth={chartSizes.stroke.trend}
          />
        </SceneCanvas>
      )}
      {markers.map(({ id, size, isCurrent, isClipped, isSkinReading }) => (
        <SceneView key={id} scene={scene} id={id}>
          <MarkerShape
            size={size}
            isCurrent={isCurrent}
            isClipped={isClipped}
            isSkinReading={isSkinReading}
          />
        </SceneView>
      ))}
      {markers
        .filter(({ text }) => text !== null)
        .map((marker) => (
          <MarkerText key={marker.id} scene={scene} plot={plot} marker={marker} />
        ))}
    </>
  );
}
