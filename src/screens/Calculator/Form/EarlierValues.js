import { describeMeasurement } from '../../../advice/describeInputs';
import { Button, IconButton } from '../../../components/Button';
import { CardSection } from '../../../components/Card';
import { FieldError } from '../../../components/Form/FieldError';
import { Row, WrappingRow } from '../../../components/Row';
import { Text } from '../../../components/theme';
import {
  useCalculation,
  useCalculatorActions,
  useInput,
  useUnit,
} from '../../../stores/StoresContext';
import { useEarlierValueSheet } from './EarlierValueSheet';

// A value takes the spare width of its line. The Add button fills a line only when alone on it.
const VALUE_ROW_FLEX_GROW = 100;

function EarlierValueRow({ description, onRemove }) {
  return (
    <Row
      flexGrow={VALUE_ROW_FLEX_GROW}
      justifyContent="space-between"
      maxWidth="100%"
      paddingLeft="l"
      gap="none"
      borderRadius="control"
      backgroundColor="surfaceVariant"
    >
      <Text variant="label" flexShrink={1}>
        {description}
      </Text>
      <IconButton
        label={`Remove ${description}`}
        icon="close"
        color="onSurfaceVariant"
        onPress={onRemove}
      />
    </Row>
  );
}

/** Appears once there is an earlier value, and during phototherapy, where the trend matters. */
export function EarlierValues() {
  const { removeEarlierMeasurement } = useCalculatorActions();
  const { openSheet, sheet } = useEarlierValueSheet();
  const measurements = useInput('earlierMeasurements');
  const isOnPhototherapy = useInput('phototherapyStatus') === 'active';
  const unit = useUnit();
  const error = useCalculation(({ errors }) => errors.earlierMeasurements);
  if (measurements.length === 0 && !isOnPhototherapy) return null;

  return (
    <CardSection paddingVertical="s" gap="xs">
      {measurements.length > 0 && <Text variant="label">Earlier values</Text>}
      <WrappingRow gap="s">
        {measurements.length === 0 && <Text variant="button">Earlier values</Text>}
        {measurements.map((measurement, index) => (
          <EarlierValueRow
            key={index}
            description={describeMeasurement(measurement, unit)}
            onRemove={() => removeEarlierMeasurement(index)}
          />
        ))}
        <Button
          icon="add"
          label="Add"
          aria-label="Add earlier value"
          flexGrow={measurements.length > 0 ? 1 : 0}
          onPress={openSheet}
        />
      </WrappingRow>
      <FieldError error={error} />
      {sheet}
    </CardSection>
  );
}
