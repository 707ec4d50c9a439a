import { useState, type ReactElement } from 'react';
import { DateRow } from '../../components/forms/DateRow';
import { ItemPreview } from '../../components/tiles/ItemPreview';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { TextField } from '../../components/ui/TextField';
import { DAY_MS } from '../../constants/time';
import { createCountdownDraft } from '../../domain/items/itemDrafts';
import { normalizeTitle } from '../../domain/items/itemInput';
import { getIsoDate } from '../../domain/widgets/liveTiles';
import { useTime } from '../../hooks/useTime';
import { useIsCompactHeight } from '../../hooks/useViewport';
import { getFailureReason } from '../../utils/result';
import type { AddItemTabProps } from './addItemForm';

const DEFAULT_DAY_COUNT = 7;

export function CountdownForm({
  adder,
  form,
  onFormChange,
}: AddItemTabProps): ReactElement {
  const time = useTime();
  const isCompact = useIsCompactHeight();
  const [isoDate, setIsoDate] = useState(() =>
    getIsoDate(
      time.timestamp + DEFAULT_DAY_COUNT * DAY_MS,
      time.localUtcOffsetMinutes,
    ),
  );
  const title = normalizeTitle(form.countdownTitle);
  const draft = createCountdownDraft(
    form.countdownTitle,
    isoDate,
    adder.preset,
  );

  function addCountdown(): void {
    if (title.ok && adder.addItem(draft)) {
      onFormChange({ countdownTitle: '' });
    }
  }

  return (
    <ScrollColumn>
      {!isCompact && (
        <ItemPreview item={draft} cornerRadius={adder.cornerRadius} />
      )}
      <TextField
        label="Title"
        placeholder="Vacation, birthday, launch…"
        value={form.countdownTitle}
        error={getFailureReason(title)}
        onChangeText={countdownTitle => onFormChange({ countdownTitle })}
      />
      <RowGroup>
        <DateRow isoDate={isoDate} onChange={setIsoDate} />
      </RowGroup>
      <Button label="Add countdown" onPress={addCountdown} />
    </ScrollColumn>
  );
}
