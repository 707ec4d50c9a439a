import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Callout } from '../../components/ui/Callout';
import { ConfirmDialog } from '../../components/ui/overlays/ConfirmDialog';
import { useStores } from '../../hooks/useStores';
import { useUnreadableLayoutCount } from '../../hooks/useUnreadableLayoutCount';
import { formatCount } from '../../utils/text';

export function UnreadableDataNotice(): ReactElement | null {
  const { recordStorage } = useStores();
  const hasUnreadableData = useStore(
    recordStorage,
    state => state.unreadableKeys.length > 0,
  );
  const layoutCount = useUnreadableLayoutCount();
  const [isConfirming, setConfirming] = useState(false);
  if (!hasUnreadableData) {
    return null;
  }
  const problem =
    layoutCount > 0
      ? `${formatCount(
          layoutCount,
          'layout',
        )} couldn’t be opened. The data is kept as it is, and automatic backup is paused.`
      : 'Some settings couldn’t be opened. They’re kept as they are, so changes to them won’t be saved.';

  function discardData(): void {
    setConfirming(false);
    recordStorage.discardUnreadableRecords();
  }

  return (
    <>
      <Callout
        tone="warning"
        message={`${problem} Updating Pegboard may fix this.`}
        actions={[
          {
            label: 'Remove this data',
            isDestructive: true,
            onPress: () => setConfirming(true),
          },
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
