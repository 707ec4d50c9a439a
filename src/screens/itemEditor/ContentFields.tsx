import type { ReactElement } from 'react';
import { DateRow } from '../../components/forms/DateRow';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import {
  TextField,
  URL_INPUT_PROPS,
  type TextFieldProps,
} from '../../components/ui/TextField';
import type { Item, ItemKind } from '../../domain/items/item';
import { getCityLabel } from '../../domain/items/itemDescription';

const TARGET_FIELD_BY_KIND: Partial<Record<ItemKind, TextFieldProps>> = {
  app: { ...URL_INPUT_PROPS, label: 'Opens', placeholder: 'appname://' },
  web: { ...URL_INPUT_PROPS, label: 'Web address', placeholder: 'example.org' },
  automation: {
    label: 'Shortcut name',
    placeholder: 'Exactly as it appears in Shortcuts',
    autoCorrect: false,
  },
};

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
  const targetField = TARGET_FIELD_BY_KIND[draft.kind];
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
      {targetField && (
        <TextField
          {...targetField}
          value={draft.target ?? ''}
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
