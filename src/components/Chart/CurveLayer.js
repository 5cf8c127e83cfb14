import { memo } from 'react';
import { chartSizes, useTheme } from '../theme';
import { ChartText } from './ChartText';
import { estimateTextBox } from './placeLabels';
import { SceneCanvas, ScenePath, SceneView } from './SceneElements';

const TickLabel = memo(function TickLabel({ scene, plot, axis, value }) {
  const width = chartSizes.tickLabel.width * plot.fontScale;
  return (
    <SceneView scene={scene} id={`${axis}-${value}`} style={{ width }}>
      <ChartText variant="caption" textAlign={axis === 'hour' ? 'center' : 'right'}>
        {value}
      </ChartText>
    </SceneView>
  );
});

const Curves = memo(function Curves({ scene, plot, model }) {
  const { colors } = useTheme();
  return (
    <SceneCanvas plot={plot}>
      {model.bands.map(({ id, color }) => (
        <ScenePath key={id} scene={scene} id={id} fill={colors[color]} />
      ))}
      <ScenePath
        scene={scene}
        id="grid"
        stroke={colors.chartGrid}
        strokeWidth={chartSizes.stroke.thin}
      />
      {model.lines.map(({ id, color, width, dash }) => (
        <ScenePath
          key={id}
          scene={scene}
          id={id}
          stroke={colors[color]}
          strokeWidth={chartSizes.stroke[width]}
          strokeDasharray={chartSizes.dash[dash]}
        />
      ))}
    </SceneCanvas>
  );
});

const CurveLabels = memo(function CurveLabels({ scene, plot, model }) {
  return model.labels.map(({ id, text, color }) => (
    <SceneView
      key={id}
      scene={scene}
      id={id}
      style={estimateTextBox(text, chartSizes.label, plot.fontScale)}
    >
      <ChartText color={color}>{text}</ChartText>
    </SceneView>
  ));
});

export function CurveLayer({ scene, plot, model, ticks }) {
  const renderTicks = (axis, values) =>
    values.map((value) => (
      <TickLabel key={value} scene={scene} plot={plot} axis={axis} value={value} />
    ));
  return (
    <>
      <Curves scene={scene} plot={plot} model={model} />
      {renderTicks('hour', ticks.hours)}
      {renderTicks('level', ticks.levels)}
      <CurveLabels scene={scene} plot={plot} model={model} />
    </>
  );
}
