import type { ReactElement } from 'react';
import { ShortcutInstructions } from './ShortcutInstructions';
import { TargetForm } from './TargetForm';

interface AutomationFormProps {
  name: string;
  onNameChange(name: string): void;
  appName: string;
  submitLabel: string;
  onSubmit(automationName: string): void;
}

/** Takes the name of a shortcut that opens the app `appName`, and explains how to make one. */
export function AutomationForm({
  name,
  onNameChange,
  appName,
  submitLabel,
  onSubmit,
}: AutomationFormProps): ReactElement {
  return (
    <TargetForm
      kind="automation"
      input={name}
      onInputChange={onNameChange}
      submitLabel={submitLabel}
      onSubmit={onSubmit}
    >
      <ShortcutInstructions appName={appName} />
    </TargetForm>
  );
}
