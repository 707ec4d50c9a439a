import type { ReactElement } from 'react';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { useDeletedEntries } from '../../hooks/useDeletedEntries';
import { formatCount } from '../../utils/text';

interface RecentlyDeletedSectionProps {
  onOpen(): void;
}

export function RecentlyDeletedSection({
  onOpen,
}: RecentlyDeletedSectionProps): ReactElement {
  const entryCount = useDeletedEntries().length;
  return (
    <RowGroup>
      <Row
        icon="trash-can-outline"
        title="Recently deleted"
        subtitle={
          entryCount === 0 ? 'No layouts' : formatCount(entryCount, 'layout')
        }
        hasChevron
        onPress={onOpen}
      />
    </RowGroup>
  );
}
