import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  buildAutomationUrl,
  normalizeAutomationName,
} from '../../domain/items/targets/automation';
import { useFormValidation } from '../../hooks/useFormValidation';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { NumberedStep } from '../ui/NumberedStep';
import { ScrollColumn } from '../ui/ScrollColumn';
import { SectionLabel } from '../ui/SectionLabel';
import { sharedStyles } from '../ui/sharedStyles';
import { TextField } from '../ui/TextField';

interface AutomationFormProps {
  name: string;
  onNameChange(name: string): void;
  /** When given, the form explains how to make a shortcut that opens this app. */
  appName?: string;
  submitLabel: string;
  onSubmit(automationName: string): void;
}

export function AutomationForm({
  name,
  onNameChange,
  appName,
  submitLabel,
  onSubmit,
}: AutomationFormProps): ReactElement {
  const openTarget = useOpenTarget();
  const validation = useFormValidation();
  const [hasOpenFailed, setOpenFailed] = useState(false);
  const automationName = normalizeAutomationName(name);

  function runIfValid(action: (validName: string) => void): void {
    if (automationName.ok) {
      validation.hideErrors();
      action(automationName.value);
    } else {
      validation.showErrors();
    }
  }

  async function testAutomation(validName: string): Promise<void> {
    setOpenFailed(!(await openTarget(buildAutomationUrl(validName))));
  }

  return (
    <ScrollColumn>
      <TextField
        label="Shortcut name"
        placeholder="Exactly as it appears in Shortcuts"
        autoCorrect={false}
        value={name}
        error={validation.getError(automationName)}
        onChangeText={onNameChange}
        onSubmitEditing={() => runIfValid(onSubmit)}
      />
      <View style={sharedStyles.row}>
        <Button
          label="Test"
          icon="play"
          variant="dashed"
          onPress={() => runIfValid(testAutomation)}
        />
        <Button
          label={submitLabel}
          onPress={() => runIfValid(onSubmit)}
          style={sharedStyles.fill}
        />
      </View>
      {hasOpenFailed && (
        <Callout
          tone="error"
          message="Couldn’t open Shortcuts. Install it from the App Store, then test again."
        />
      )}
      {appName === undefined ? (
        <AppText variant="note" color="onSurfaceVariant">
          A tap runs this shortcut in Apple’s Shortcuts app. If you rename it
          there, change the name here too.
        </AppText>
      ) : (
        <>
          <SectionLabel>{`Open ${
            appName || 'any app'
          } with a shortcut`}</SectionLabel>
          <NumberedStep number={1}>
            In Apple’s Shortcuts app, tap + to make a new shortcut.
          </NumberedStep>
          <NumberedStep number={2}>{`Add the Open App action and choose ${
            appName || 'your app'
          }.`}</NumberedStep>
          <NumberedStep number={3}>
            Give the shortcut the name that you enter above.
          </NumberedStep>
        </>
      )}
    </ScrollColumn>
  );
}
