import { useState, type ReactElement } from 'react';
import { Callout } from '../../components/ui/Callout';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useHasUnreadableData } from '../../hooks/useHasUnreadableData';
import { useStores } from '../../hooks/useStores';
import { getUnreadableLayoutIds } from '../../stores/persistence/libraryPersistence';
import { formatCount } from '../../utils/text';

export function UnreadableDataNotice(): ReactElement | null {
  const { recordStorage } = useStores();
  const hasUnreadableData = useHasUnreadableData();
  const [isConfirming, setConfirming] = useState(false);
  if (!hasUnreadableData) {
    return null;
  }
  const layoutCount = getUnreadableLayoutIds(recordStorage.getState()).length;
  const subject =
    layoutCount > 0 ? formatCount(layoutCount, 'layout') : 'Some settings';

  function discardData(): void {
    setConfirming(false);
    recordStorage.discardUnreadableRecords();
  }

  return (
    <>
      <Callout
        tone="warning"
        message={`${subject} couldn’t be opened. The data is kept as it is, and automatic backup is paused. Updating Pegboard may fix this.`}
        actions={[
          { label: 'Remove this data', onPress: () => setConfirming(true) },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Remove this data?"
          message="Only what couldn’t be opened is removed, and it can’t be brought back. If your backup may hold it, restore that first."
          confirmLabel="Remove"
          onConfirm={discardData}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
