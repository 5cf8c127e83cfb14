import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeChartTitle } from '../../../advice/describeChart';
import { IconButton } from '../../../components/Button';
import { CardSection } from '../../../components/Card';
import { buildCurveModel } from '../../../components/Chart/buildCurveModel';
import { Chart } from '../../../components/Chart/Chart';
import { CurveLayer } from '../../../components/Chart/CurveLayer';
import { buildCurveScene } from '../../../components/Chart/curveScene';
import { createFrame, getTicks } from '../../../components/Chart/frame';
import { PatientLayer } from '../../../components/Chart/PatientLayer';
import {
  buildMarkers,
  buildPatientScene,
  getReservedBoxes,
} from '../../../components/Chart/patientScene';
import { createViewportAround } from '../../../components/Chart/viewport';
import { Row } from '../../../components/Row';
import { chartSizes, Text } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import {
  selectChartAges,
  selectChartCurves,
  selectChartMeasurements,
} from '../../../stores/chartSelectors';
import { useCalculation, useInput, useSettledCalculation } from '../../../stores/StoresContext';
import { UNIT_LABELS } from '../../../utils/formatValues';

const styles = StyleSheet.create({ hidden: { opacity: 0 } });

/** Hiding the markers costs less than unmounting them at each keystroke. */
function HiddenWhileTyping({ children }) {
  const isTyping = useCalculation(({ stage }) => stage === 'typing');
  return <View style={isTyping && styles.hidden}>{children}</View>;
}

function Measurements({ plot, frame, unit, ageHours, showsAge }) {
  const measurements = useSettledCalculation(selectChartMeasurements);
  const markers = buildMarkers(measurements, unit, ageHours, showsAge);
  return <PatientLayer scene={buildPatientScene(frame, markers)} plot={plot} markers={markers} />;
}

/** The curve labels avoid the marker's whole column, so a new value moves only the marker. */
function ThumbnailPlot({ plot, curves }) {
  const { ageHours, earliestHours } = useCalculation(selectChartAges);
  const model = useMemo(() => buildCurveModel(curves, { hasZoneLabels: false }), [curves]);
  const frame = createFrame(plot, createViewportAround(ageHours, earliestHours));
  // On a narrow screen, the marker's text would otherwise cover a curve label.
  const showsAge = !useIsNarrowScreen();
  const earlierMarkers = buildMarkers(
    useInput('earlierMeasurements'),
    curves.unit,
    ageHours,
    showsAge,
  );
  const reservedBoxes = getReservedBoxes(frame, ageHours, earlierMarkers, showsAge);
  const scene = buildCurveScene(frame, model, reservedBoxes);
  return (
    <>
      <CurveLayer scene={scene} plot={plot} model={model} ticks={getTicks(frame)} />
      <HiddenWhileTyping>
        <Measurements
          plot={plot}
          frame={frame}
          unit={curves.unit}
          ageHours={ageHours}
          showsAge={showsAge}
        />
      </HiddenWhileTyping>
    </>
  );
}

const selectLoweredCurvesNote = (calculation) =>
  calculation.thresholds && describeChartTitle(calculation).loweredCurvesNote;

export function ChartThumbnail() {
  const navigation = useNavigation();
  const curves = useCalculation(selectChartCurves);
  const loweredCurvesNote = useCalculation(selectLoweredCurvesNote);
  if (curves === null) return null;
  const openNomogram = () => navigation.navigate('Nomogram');
  return (
    <CardSection paddingVertical="none" paddingRight="xs">
      <Row>
        <Text variant="label" flex={1} marginVertical="m">
          Nomogram <Text variant="secondary">· {UNIT_LABELS[curves.unit]} by age in hours</Text>
        </Text>
        <IconButton label="Open nomogram" icon="open-in-full" onPress={openNomogram} />
      </Row>
      {loweredCurvesNote && (
        <Text variant="caption" marginBottom="xs" marginRight="m">
          {loweredCurvesNote}
        </Text>
      )}
      {/* Screen readers use the button above, and get the chart in words on its own screen. */}
      <Touchable aria-hidden tabIndex={-1} marginRight="xs" onPress={openNomogram}>
        <Chart
          testID="chart-thumbnail"
          unit={curves.unit}
          height={chartSizes.thumbnailHeight}
          renderPlot={(plot) => <ThumbnailPlot plot={plot} curves={curves} />}
        />
      </Touchable>
    </CardSection>
  );
}
