import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column, Screen, useScrollPadding } from '../../components/Screen';
import { useTheme } from '../../components/theme';
import { useHistory } from '../../stores/StoresContext';
import { useNow } from '../shared/useNow';
import { DeleteAllSheet } from './DeleteAllSheet';
import { HistoryNotices } from './HistoryNotices';
import { HistoryRow } from './HistoryRow';
import { LabelSheet } from './LabelSheet';
import { useRecordActions } from './useRecordActions';

// FlashList would otherwise keep the first visible row in view, hiding an entry restored above it.
const NO_SCROLL_ANCHORING = { disabled: true };

const getRecordKey = (record, index) =>
  typeof record?.id === 'string' ? record.id : `invalid-${index}`;

function EmptyHistory() {
  const { colors } = useTheme();
  const status = useHistory((state) => state.status);
  if (status === 'loading') {
    return <ActivityIndicator aria-label="Loading History" color={colors.primary} />;
  }
  // Unreadable History may have entries, so only its notice shows.
  if (status === 'unreadable') return null;
  return (
    <Column>
      <EmptyState
        icon="bookmark-border"
        title="No saved calculations yet."
        detail="Tap Save on a result to keep it here, then reopen it to add a repeat value."
      />
    </Column>
  );
}

export function HistoryScreen() {
  const records = useHistory((state) => state.records);
  const hasHiddenData = useHistory(
    ({ status, isCorrupt, hasBackup }) => status === 'unreadable' || isCorrupt || hasBackup,
  );
  const { openRecord, deleteRecord } = useRecordActions();
  const [labeledRecord, setLabeledRecord] = useState(null);
  const [isConfirmingDeleteAll, setIsConfirmingDeleteAll] = useState(false);
  const now = useNow();

  const deleteAllButton = (records.length > 0 || hasHiddenData) && (
    <Button
      variant="dangerText"
      label="Delete all"
      onPress={() => setIsConfirmingDeleteAll(true)}
    />
  );

  return (
    <Screen title="History" actions={deleteAllButton}>
      <FlashList
        data={records}
        keyExtractor={getRecordKey}
        contentContainerStyle={useScrollPadding()}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        ListHeaderComponent={HistoryNotices}
        ListEmptyComponent={EmptyHistory}
        renderItem={({ item, index }) => (
          <HistoryRow
            record={item}
            newerRecord={records[index - 1]}
            now={now}
            onOpen={() => openRecord(item)}
            onLabel={() => setLabeledRecord(item)}
            onDelete={() => deleteRecord(item, index)}
          />
        )}
      />
      {labeledRecord && (
        <LabelSheet record={labeledRecord} onClose={() => setLabeledRecord(null)} />
      )}
      {isConfirmingDeleteAll && (
        <DeleteAllSheet
          recordCount={records.length}
          hasHiddenData={hasHiddenData}
          onClose={() => setIsConfirmingDeleteAll(false)}
        />
      )}
    </Screen>
  );
}
