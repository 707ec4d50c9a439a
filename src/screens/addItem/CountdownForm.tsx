import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DateRow } from '../../components/DateRow';
import { ItemPreview } from '../../components/ItemPreview';
import { RowGroup } from '../../components/RowGroup';
import { ScrollColumn } from '../../components/ScrollColumn';
import { TextField } from '../../components/TextField';
import { DAY_MS } from '../../constants/time';
import { createCountdownDraft } from '../../domain/itemDrafts';
import { normalizeTitle } from '../../domain/itemInput';
import { getIsoDate } from '../../domain/liveTiles';
import { getFailureReason } from '../../domain/result';
import { useTime } from '../../hooks/useTime';
import { useIsCompactHeight } from '../../hooks/useViewport';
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
