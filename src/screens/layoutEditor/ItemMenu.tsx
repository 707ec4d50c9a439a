import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { ItemPreview } from '../../components/ItemPreview';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ScrollColumn } from '../../components/ScrollColumn';
import { getItemName } from '../../domain/itemDescription';
import { useDeleteItem } from '../../hooks/useDeleteItem';
import { useStores } from '../../hooks/useStores';
import type { Item, LayoutRecord } from '../../types/library';

interface ItemMenuProps {
  record: LayoutRecord;
  itemId: string;
  onEdit(itemId: string): void;
  onClose(): void;
}

export function ItemMenu({
  record,
  itemId,
  onEdit,
  onClose,
}: ItemMenuProps): ReactElement | null {
  const { items, notices } = useStores();
  const deleteItem = useDeleteItem();
  const item = record.items.find(candidate => candidate.id === itemId);
  if (!item) {
    return null;
  }

  function duplicateItem(source: Item): void {
    notices.reportResult(items.duplicateItem(record.layout.id, source));
    onClose();
  }

  return (
    <BottomSheet title={getItemName(item)} onClose={onClose}>
      <ScrollColumn>
        <ItemPreview item={item} cornerRadius={record.layout.cornerRadius} />
        <RowGroup>
          <Row icon="pencil" title="Edit" onPress={() => onEdit(itemId)} />
          <Row
            icon="content-copy"
            title="Duplicate"
            onPress={() => duplicateItem(item)}
          />
          <Row
            icon="trash-can-outline"
            title="Delete"
            isDestructive
            onPress={() => {
              onClose();
              deleteItem(record.layout, item);
            }}
          />
        </RowGroup>
      </ScrollColumn>
    </BottomSheet>
  );
}
