import {
  describeDistance,
  describeStopLevel,
  listThresholds,
} from '../../../advice/describeThresholds';
import { CardSection } from '../../../components/Card';
import { Text } from '../../../components/theme';
import { ThresholdColumns } from '../../../components/ThresholdColumns';
import { useCalculation } from '../../../stores/StoresContext';
import { CalculationText } from '../CalculationText';

function selectThresholds({ thresholds, input }) {
  return thresholds === null ? [] : listThresholds(thresholds, input.unit);
}

function renderDistance({ levelMgdl }) {
  const selectDistance = ({ input, result }) => (result ? describeDistance(input, levelMgdl) : '–');
  return (
    <Text variant="secondary">
      <CalculationText select={selectDistance} />
    </Text>
  );
}

export function Thresholds() {
  const stopLevel = useCalculation(describeStopLevel);
  return (
    <>
      <ThresholdColumns
        thresholds={useCalculation(selectThresholds)}
        renderFooter={renderDistance}
      />
      {stopLevel && (
        <CardSection paddingVertical="m">
          <Text variant="secondary" color="onSurface">
            {stopLevel}
          </Text>
        </CardSection>
      )}
    </>
  );
}
