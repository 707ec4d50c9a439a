import type { ReactElement } from 'react';
import { DateRow } from '../../components/forms/DateRow';
import { TargetField } from '../../components/forms/TargetField';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { TextField } from '../../components/ui/TextField';
import type { Item } from '../../domain/items/item';
import { getCityLabel } from '../../domain/items/itemDescription';

interface ContentFieldsProps {
  draft: Item;
  titleError: string | undefined;
  targetError: string | undefined;
  onChange(changes: Partial<Item>): void;
  onChooseCity(): void;
}

/** The title, and the target, city or date, whichever the item's kind has. */
export function ContentFields({
  draft,
  titleError,
  targetError,
  onChange,
  onChooseCity,
}: ContentFieldsProps): ReactElement {
  return (
    <>
      <TextField
        label="Title"
        placeholder={
          draft.kind === 'dateTile' ? 'The current month' : 'No label'
        }
        value={draft.title}
        error={titleError}
        onChangeText={title => onChange({ title })}
      />
      {draft.target !== null && (
        <TargetField
          kind={draft.kind}
          value={draft.target}
          onKindChange={link => onChange(link as Partial<Item>)}
          error={targetError}
          onChangeText={target => onChange({ target })}
        />
      )}
      {draft.kind === 'clockTile' && (
        <RowGroup>
          <Row
            title="City"
            subtitle={getCityLabel(draft.cityId)}
            hasChevron
            onPress={onChooseCity}
          />
        </RowGroup>
      )}
      {draft.kind === 'countdownTile' && draft.countdownDate !== null && (
        <RowGroup>
          <DateRow
            isoDate={draft.countdownDate}
            onChange={countdownDate => onChange({ countdownDate })}
          />
        </RowGroup>
      )}
    </>
  );
}
