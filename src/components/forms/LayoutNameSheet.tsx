import { useState, type ReactElement } from 'react';
import type { Result } from '../../types/result';
import { getFailureReason } from '../../utils/result';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/overlays/FormSheet';
import { ScrollColumn } from '../ui/ScrollColumn';
import { TextField } from '../ui/TextField';

interface LayoutNameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** A failure is shown beside the field, and a success closes the sheet. */
  onSubmit(name: string): Result<unknown>;
  onClose(): void;
}

export function LayoutNameSheet({
  title,
  submitLabel,
  initialName = '',
  onSubmit,
  onClose,
}: LayoutNameSheetProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();

  function submitName(): void {
    const result = onSubmit(name);
    setError(getFailureReason(result));
    if (result.ok) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={title}
      hasUnsavedInput={name.trim() !== initialName}
      onClose={onClose}
    >
      {() => (
        <ScrollColumn>
          <TextField
            label="Name"
            placeholder="Home, Work, Travel…"
            autoFocus
            selectTextOnFocus
            submitBehavior="submit"
            value={name}
            error={error}
            onChangeText={text => {
              setName(text);
              setError(undefined);
            }}
            onSubmitEditing={submitName}
          />
          <Button label={submitLabel} onPress={submitName} />
        </ScrollColumn>
      )}
    </FormSheet>
  );
}
