import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/theme';
import { provenance } from '../../guideline';
import { findRecord, getRecordTime } from '../../stores/calculationRecord';
import { useCalculator, useHistory } from '../../stores/StoresContext';
import { joinParts } from '../../utils/text';
import { useRelativeTimeFormatter } from '../shared/useRelativeTimeFormatter';

export const selectIsUneditedEntry = ({ reopenedRecord, savedEntry }) =>
  reopenedRecord !== null && savedEntry !== null;

function Banner({ record }) {
  const formatTimestamp = useRelativeTimeFormatter();
  const isUnedited = useCalculator(selectIsUneditedEntry);
  const label = useHistory(({ records }) => findRecord(records, record.id)?.label);
  const parts = [
    `${isUnedited ? 'Saved entry' : 'Edited copy of the entry'} from ${formatTimestamp(getRecordTime(record))}`,
    label,
    record.tableVersion !== provenance.tableVersion && 'recalculated with this version’s tables',
  ];
  return (
    <Card backgroundColor="inverseSurface">
      <Row paddingHorizontal="xl" paddingVertical="m">
        <Icon name="bookmark" size="small" color="inversePrimary" />
        <Text variant="label" color="onInverseSurface" flex={1}>
          {joinParts(parts, ' · ')}
        </Text>
      </Row>
    </Card>
  );
}

export function SavedEntryBanner() {
  const record = useCalculator((state) => state.reopenedRecord);
  return record && <Banner record={record} />;
}
