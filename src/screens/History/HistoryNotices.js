import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Column } from '../../components/Screen';
import { Text } from '../../components/theme';
import { useHistory } from '../../stores/StoresContext';

export function HistoryNotices() {
  const { status, isCorrupt, hasWriteFailed, synchronize } = useHistory((state) => state);
  const retryButton = (
    <Button
      variant="surface"
      label="Try again"
      alignSelf="flex-start"
      marginTop="s"
      onPress={synchronize}
    />
  );
  return (
    <Column paddingBottom="s">
      <Row paddingHorizontal="xs" paddingVertical="xs">
        <Icon name="lock" size="small" color="onSurfaceVariant" />
        <Text variant="secondary" flex={1}>
          Kept on this phone. Do not put names in labels.
        </Text>
      </Row>
      {status === 'unreadable' && (
        <Notice
          title="History could not be read"
          detail="Nothing stored has been changed. New saves are kept only while the app is open, until it can be read."
        >
          {retryButton}
        </Notice>
      )}
      {status === 'ready' && hasWriteFailed && (
        <Notice
          title="Recent changes are not saved yet"
          detail="They may be lost when the app closes."
        >
          {retryButton}
        </Notice>
      )}
      {isCorrupt && (
        <Notice
          title="Earlier History could not be read"
          detail="The stored data is damaged. A copy stays on this phone until you choose Delete all."
        />
      )}
    </Column>
  );
}
