import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { buildCurveModel } from '../../components/Chart/buildCurveModel';
import { CurveLayer } from '../../components/Chart/CurveLayer';
import { buildCurveScene } from '../../components/Chart/curveScene';
import { createFrame, getTicks } from '../../components/Chart/frame';
import { PatientLayer } from '../../components/Chart/PatientLayer';
import { buildMarkers, buildPatientScene } from '../../components/Chart/patientScene';
import { selectChartCurves, selectChartMeasurements } from '../../stores/chartSelectors';
import { useCalculation } from '../../stores/StoresContext';
import { CursorLayer } from './CursorLayer';
import { useChartGesture } from './useChartGesture';

const NO_TICKS = { hours: [], levels: [] };

/** Renders again only when a tick enters or leaves the plot. Positions follow on the UI thread. */
function AnimatedCurveLayer({ frame, patientScene, plot, model }) {
  const [ticks, setTicks] = useState(NO_TICKS);
  const scene = useDerivedValue(() =>
    buildCurveScene(frame.get(), model, Object.values(patientScene.get().positions)),
  );
  useAnimatedReaction(
    () => getTicks(frame.get()),
    (current, previous) => {
      if (JSON.stringify(current) !== JSON.stringify(previous)) scheduleOnRN(setTicks, current);
    },
  );
  return <CurveLayer scene={scene} plot={plot} model={model} ticks={ticks} />;
}

export function InteractivePlot({ plot, viewport, readOutHour, onReadOut, onGestureStart }) {
  const curves = useCalculation(selectChartCurves);
  const measurements = useCalculation(selectChartMeasurements);
  const ageHours = useCalculation((calculation) => calculation.ageHours);
  const model = useMemo(() => buildCurveModel(curves, { hasZoneLabels: true }), [curves]);
  const markers = useMemo(
    () => buildMarkers(measurements, curves.unit, ageHours),
    [measurements, curves, ageHours],
  );

  const frame = useDerivedValue(() => createFrame(plot, viewport.get()));
  const patientScene = useDerivedValue(() => buildPatientScene(frame.get(), markers));
  const gesture = useChartGesture({ plot, viewport, ageHours, onReadOut, onGestureStart });

  return (
    <>
      <AnimatedCurveLayer frame={frame} patientScene={patientScene} plot={plot} model={model} />
      {readOutHour !== null && (
        <CursorLayer frame={frame} plot={plot} curves={curves} hour={readOutHour} />
      )}
      <PatientLayer scene={patientScene} plot={plot} markers={markers} />
      <GestureDetector gesture={gesture}>
        <View testID="chart-plot" collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}
