import type { ReactElement } from 'react';
import { useOpenLayout } from '../../hooks/useOpenLayout';
import { useStores } from '../../hooks/useStores';
import type { Result } from '../../types/result';
import { LayoutNameSheet } from './LayoutNameSheet';

interface NewLayoutSheetProps {
  onClose(): void;
}

/** Asks for a name, creates the layout and opens its editor. */
export function NewLayoutSheet({ onClose }: NewLayoutSheetProps): ReactElement {
  const { layouts } = useStores();
  const openLayout = useOpenLayout();

  function createLayout(name: string): Result<unknown> {
    const createResult = layouts.createLayout(name);
    if (createResult.ok) {
      openLayout(createResult.value.id);
    }
    return createResult;
  }

  return (
    <LayoutNameSheet
      title="New layout"
      submitLabel="Create"
      onSubmit={createLayout}
      onClose={onClose}
    />
  );
}
