import type { ReactElement } from 'react';
import { DateRow } from '../../components/forms/DateRow';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { DAY_MS } from '../../constants/time';
import { getLayoutPreset } from '../../domain/icons/presets';
import { createCountdownDraft } from '../../domain/items/itemDrafts';
import { normalizeTitle } from '../../domain/items/itemInput';
import { getIsoDate } from '../../domain/widgets/liveTiles';
import { useTime } from '../../hooks/useTime';
import type { PageProps } from './addItemPage';
import { TitleField } from './TitleField';

const DEFAULT_DAY_COUNT = 7;

export function CountdownForm({
  record,
  insertion,
  form,
  onFormChange,
}: PageProps): ReactElement {
  const time = useTime();
  const isoDate =
    form.countdownDate ??
    getIsoDate(
      time.timestamp + DEFAULT_DAY_COUNT * DAY_MS,
      time.localUtcOffsetMinutes,
    );
  const draft = createCountdownDraft(
    form.countdownTitle,
    isoDate,
    getLayoutPreset(record.layout),
  );

  function addCountdown(): void {
    if (normalizeTitle(form.countdownTitle).ok && insertion.submitItem(draft)) {
      onFormChange({ countdownTitle: '', countdownDate: null });
    }
  }

  return (
    <ScrollColumn>
      <TitleField
        record={record}
        draft={draft}
        label="Title"
        placeholder="Trip, birthday…"
        value={form.countdownTitle}
        onChangeText={countdownTitle => onFormChange({ countdownTitle })}
      />
      <RowGroup>
        <DateRow
          isoDate={isoDate}
          onChange={countdownDate => onFormChange({ countdownDate })}
        />
      </RowGroup>
      <Button label="Add countdown" onPress={addCountdown} />
    </ScrollColumn>
  );
}
