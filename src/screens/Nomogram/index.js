import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import {
  describeChartContent,
  describeChartStyles,
  describeChartTitle,
} from '../../advice/describeChart';
import { Card } from '../../components/Card';
import { Chart } from '../../components/Chart/Chart';
import { Screen, useScrollPadding } from '../../components/Screen';
import { Box, chartSizes, sizes, Text } from '../../components/theme';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useCalculation } from '../../stores/StoresContext';
import { UNIT_LABELS } from '../../utils/formatValues';
import { useReturnToCalculator } from '../shared/useReturnToCalculator';
import { InteractivePlot } from './InteractivePlot';
import { ReadOut } from './ReadOut';
import { useViewport } from './useViewport';
import { ZoomControls } from './ZoomControls';

function ChartTitle({ calculation }) {
  const { group, edition, loweredCurvesNote } = describeChartTitle(calculation);
  return (
    <Box paddingHorizontal="xl" paddingVertical="l" gap="xxs">
      <Text role="heading" variant="bodyStrong">
        {group}
      </Text>
      <Text variant="secondary">{edition}</Text>
      {loweredCurvesNote && (
        <Text variant="label" color="escalation">
          {loweredCurvesNote}
        </Text>
      )}
    </Box>
  );
}

function Nomogram({ calculation }) {
  const { unit } = calculation.input;
  const { width, height } = useWindowDimensions();
  const scrollPadding = useScrollPadding();
  const viewportControls = useViewport();
  const [readOutHour, setReadOutHour] = useState(null);
  // In landscape a taller chart would fill the screen, and its pan gesture would block scrolling.
  const hasTallChart = useIsNarrowScreen() && height > width;
  const hasSidePanel = width > height && width >= 2 * sizes.sidePanel;

  return (
    // This ScrollView yields to the chart's gestures, and scrolls only on a short screen.
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[scrollPadding, { flexGrow: 1 }]}
    >
      <Box
        flexGrow={1}
        flexDirection={hasSidePanel ? 'row' : 'column'}
        paddingHorizontal="l"
        gap="m"
      >
        <Card flexGrow={1} flexShrink={hasSidePanel ? 1 : 0} flexBasis={hasSidePanel ? 0 : 'auto'}>
          {!hasSidePanel && <ChartTitle calculation={calculation} />}
          <Text
            variant="captionStrong"
            color="onSurfaceVariant"
            paddingLeft="xl"
            marginTop={hasSidePanel ? 'm' : 'none'}
          >
            {UNIT_LABELS[unit]}
          </Text>
          <Chart
            testID="chart"
            accessible
            role="img"
            aria-label={describeChartContent(calculation)}
            unit={unit}
            flexGrow={1}
            minHeight={hasTallChart ? chartSizes.narrowScreenMinHeight : chartSizes.minHeight}
            marginHorizontal="xs"
            renderPlot={(plot) => (
              <InteractivePlot
                plot={plot}
                viewport={viewportControls.viewport}
                readOutHour={readOutHour}
                onReadOut={setReadOutHour}
                onGestureStart={viewportControls.clearPreset}
              />
            )}
          />
          <Box paddingHorizontal="l" paddingBottom="m" gap="xs">
            <Text variant="captionStrong" color="onSurfaceVariant" textAlign="center">
              Age in hours
            </Text>
            <Text variant="caption" textAlign="center">
              {describeChartStyles(calculation)}
            </Text>
          </Box>
        </Card>
        <Box gap="m" width={hasSidePanel ? sizes.sidePanel : undefined}>
          {hasSidePanel && (
            <Card>
              <ChartTitle calculation={calculation} />
            </Card>
          )}
          <ReadOut
            calculation={calculation}
            selectedHour={readOutHour}
            onChangeHour={setReadOutHour}
          />
          <ZoomControls {...viewportControls} />
        </Box>
      </Box>
    </ScrollView>
  );
}

export function NomogramScreen() {
  const calculation = useCalculation((current) => current);
  const isLeaving = useReturnToCalculator(calculation.thresholds === null);
  return (
    <Screen title="Nomogram">
      {!isLeaving && <Nomogram key={calculation.ageHours} calculation={calculation} />}
    </Screen>
  );
}
