import type { ReactElement } from 'react';
import { DateRow } from '../../components/forms/DateRow';
import { TargetField } from '../../components/forms/targets/TargetField';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { TextField } from '../../components/ui/TextField';
import type { Item } from '../../domain/items/item';
import { getCityLabel } from '../../domain/items/itemDescription';
import type { ItemEdits } from '../../domain/items/itemEdits';

interface ContentFieldsProps {
  item: Item;
  edits: ItemEdits;
  titleError: string | undefined;
  targetError: string | undefined;
  onEdit(edits: ItemEdits): void;
  onChooseCity(): void;
  onChooseApp(): void;
}

/** The title, and the target, city or date, whichever the item's kind has. */
export function ContentFields({
  item,
  edits,
  titleError,
  targetError,
  onEdit,
  onChooseCity,
  onChooseApp,
}: ContentFieldsProps): ReactElement {
  function renderKindFields(): ReactElement | null {
    if (item.target !== null) {
      const { kind, target } = edits.targetInput ?? item;
      return (
        <>
          <TargetField
            kind={kind}
            value={target}
            error={targetError}
            onChangeText={input =>
              onEdit({ targetInput: { kind, target: input } })
            }
            onKindChange={targetInput => onEdit({ targetInput })}
          />
          {kind === 'automation' && (
            <RowGroup>
              <Row
                title="Open an app instead"
                hasChevron
                onPress={onChooseApp}
              />
            </RowGroup>
          )}
        </>
      );
    }
    switch (item.kind) {
      case 'clockTile':
        return (
          <RowGroup>
            <Row
              title="City"
              subtitle={getCityLabel(item.cityId)}
              hasChevron
              onPress={onChooseCity}
            />
          </RowGroup>
        );
      case 'countdownTile':
        return (
          <RowGroup>
            <DateRow
              isoDate={item.countdownDate}
              onChange={countdownDate => onEdit({ countdownDate })}
            />
          </RowGroup>
        );
      case 'dateTile':
      case 'spacer':
        return null;
    }
  }

  return (
    <>
      <TextField
        label="Title"
        placeholder={
          item.kind === 'dateTile' ? 'The current month' : 'No label'
        }
        value={edits.titleInput ?? item.title}
        error={titleError}
        onChangeText={titleInput => onEdit({ titleInput })}
      />
      {renderKindFields()}
    </>
  );
}
