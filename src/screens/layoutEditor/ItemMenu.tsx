import type { ReactElement } from 'react';
import { ItemPreview } from '../../components/tiles/ItemPreview';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import type { Item } from '../../domain/items/item';
import { getItemName } from '../../domain/items/itemDescription';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { useDeleteItem } from '../../hooks/useDeleteItem';
import { useStores } from '../../hooks/useStores';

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
