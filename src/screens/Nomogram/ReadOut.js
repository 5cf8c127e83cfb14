import { describeOtherCurves } from '../../advice/describeChart';
import { listThresholds } from '../../advice/describeThresholds';
import { IconButton } from '../../components/Button';
import { Card, CardSection } from '../../components/Card';
import { Row } from '../../components/Row';
import { Box, Text } from '../../components/theme';
import { ThresholdColumns } from '../../components/ThresholdColumns';
import { readThresholds } from '../../engine';
import { limits } from '../../guideline';
import { formatCount } from '../../utils/formatValues';

/** Every curve's value at `hour`, which a tap on the chart or the two buttons change. */
export function ReadOut({ calculation, hour, onChangeHour }) {
  const { input, thresholds } = calculation;
  const otherCurvesText = describeOtherCurves(calculation, hour);
  return (
    <Card testID="read-out">
      <Row paddingLeft="xl" paddingRight="xs" paddingVertical="xs" gap="none">
        <Box flex={1}>
          <Text aria-live="polite" variant="bodyStrong">
            Thresholds at {formatCount(hour, 'hour')}
          </Text>
          <Text variant="caption">Tap to read any hour. Pinch to zoom.</Text>
        </Box>
        <IconButton
          label="One hour earlier"
          icon="chevron-left"
          disabled={hour <= 0}
          onPress={() => onChangeHour(Math.ceil(hour) - 1)}
        />
        <IconButton
          label="One hour later"
          icon="chevron-right"
          disabled={hour >= limits.maxAgeHours}
          onPress={() => onChangeHour(Math.floor(hour) + 1)}
        />
      </Row>
      <ThresholdColumns thresholds={listThresholds(readThresholds(thresholds, hour), input.unit)} />
      {otherCurvesText && (
        <CardSection paddingVertical="m">
          <Text variant="secondary">{otherCurvesText}</Text>
        </CardSection>
      )}
    </Card>
  );
}
