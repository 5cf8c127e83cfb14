import { isSameDay } from 'date-fns/isSameDay';
import { getHeadline } from '../../advice/buildAdvice';
import { describeGestationAndRisk } from '../../advice/describeInputs';
import { IconButton } from '../../components/Button';
import { GroupHeading } from '../../components/GroupHeading';
import { Icon } from '../../components/Icon';
import { InfoSection } from '../../components/InfoSection';
import { Row, WrappingRow } from '../../components/Row';
import { Column } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Box, Text } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { editions } from '../../guideline';
import { assessRecord, getRecordTime } from '../../stores/calculationRecord';
import { useSetting } from '../../stores/StoresContext';
import { formatRelativeDay, formatTime } from '../../utils/formatTimes';
import { formatNumber, UNIT_LABELS } from '../../utils/formatValues';
import { capitalizeFirstLetter, joinParts } from '../../utils/text';
import { SwipeToDelete } from './SwipeToDelete';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function DeleteButton({ onPress }) {
  return (
    <IconButton
      label="Delete calculation"
      icon="delete-outline"
      color="onSurfaceVariant"
      onPress={onPress}
    />
  );
}

function RecordSummary({ record, result, onOpen, onLabel, onDelete }) {
  const clock24 = useSetting('clock24');
  const { tag, tone } = getHeadline(result);
  const details = [
    formatTime(getRecordTime(record), clock24),
    record.measurementMethod === 'transcutaneous' && 'skin',
    describeGestationAndRisk(record),
    editions[record.edition].year,
  ];
  return (
    <>
      <Touchable
        testID="history-entry"
        accessibilityHint="Opens this calculation"
        accessibilityActions={DELETE_ACTIONS}
        onAccessibilityAction={onDelete}
        paddingHorizontal="xl"
        paddingTop="l"
        gap="xs"
        onPress={onOpen}
      >
        <WrappingRow rowGap="xxs" columnGap="xs">
          <Text variant="number" flexShrink={1}>
            {formatNumber(record.bilirubinValue, record.unit)}
            <Text variant="secondary">{` ${UNIT_LABELS[record.unit]} at ${record.ageHours} h`}</Text>
          </Text>
          <Tag label={tag} tone={tone} />
        </WrappingRow>
        <Text variant="secondary">{joinParts(details, ' · ')}</Text>
      </Touchable>
      <Row paddingLeft="xl" paddingRight="xs" gap="none">
        <Touchable
          aria-label={record.label ? `Edit label: ${record.label}` : 'Add label'}
          flex={1}
          flexDirection="row"
          alignItems="center"
          gap="s"
          onPress={onLabel}
        >
          <Icon name={record.label ? 'label' : 'add'} size="small" />
          <Text variant="label" color="primary" flex={1}>
            {record.label ?? 'Add label'}
          </Text>
        </Touchable>
        <DeleteButton onPress={onDelete} />
      </Row>
    </>
  );
}

function InvalidRecord({ onDelete }) {
  return (
    <Row paddingRight="xs" gap="none">
      <InfoSection
        flex={1}
        borderTopWidth={0}
        icon="error-outline"
        iconColor="warning"
        title="This entry cannot be opened"
        detail="It is damaged or from a newer version, so it is not calculated."
      />
      <DeleteButton onPress={onDelete} />
    </Row>
  );
}

/** Validates and assesses its record when rendered, so a long History costs no more to open. */
export function HistoryRow({ record, newerRecord, now, ...handlers }) {
  const result = assessRecord(record);
  const time = getRecordTime(record);
  const newerTime = getRecordTime(newerRecord);
  const startsDay = time !== null && (newerTime === null || !isSameDay(time, newerTime));
  return (
    <Column>
      {startsDay && (
        <GroupHeading>{capitalizeFirstLetter(formatRelativeDay(time, now))}</GroupHeading>
      )}
      <Box marginBottom="m">
        <SwipeToDelete item={record} onDelete={handlers.onDelete}>
          {result ? (
            <RecordSummary record={record} result={result} {...handlers} />
          ) : (
            <InvalidRecord {...handlers} />
          )}
        </SwipeToDelete>
      </Box>
    </Column>
  );
}
