import { describeOtherCurves } from '../../advice/describeChart';
import { describeThresholdAge, listThresholds } from '../../advice/describeThresholds';
import { IconButton } from '../../components/Button';
import { Card, CardSection } from '../../components/Card';
import { Row } from '../../components/Row';
import { Box, Text } from '../../components/theme';
import { ThresholdColumns } from '../../components/ThresholdColumns';
import { useAnnouncement } from '../../components/useAnnouncement';
import { readThresholds } from '../../engine';
import { limits } from '../../guideline';

/** Every curve's value at the baby's age, or at the hour chosen by a tap or the two buttons. */
export function ReadOut({ calculation, selectedHour, onChangeHour }) {
  const { input, thresholds } = calculation;
  const hour = selectedHour ?? input.ageHours;
  const title = describeThresholdAge(hour);
  const columns = listThresholds(readThresholds(thresholds, hour), input.unit);
  const otherCurvesText = describeOtherCurves(calculation, hour);
  const spokenColumns = columns.map(({ name, valueText }) => `${name} ${valueText}`).join(', ');
  useAnnouncement(selectedHour !== null && `${title}: ${spokenColumns}`);

  return (
    <Card testID="read-out">
      <Row paddingLeft="xl" paddingRight="xs" paddingVertical="xs" gap="none">
        <Box flex={1} paddingVertical="xs">
          <Text variant="bodyStrong">{title}</Text>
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
      <ThresholdColumns thresholds={columns} />
      {otherCurvesText && (
        <CardSection paddingVertical="m">
          <Text variant="secondary">{otherCurvesText}</Text>
        </CardSection>
      )}
    </Card>
  );
}
