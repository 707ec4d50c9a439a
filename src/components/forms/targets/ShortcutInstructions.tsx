import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CREATE_SHORTCUT_URL } from '../../../domain/items/targets/automation';
import { getOpenFailureAdvice } from '../../../domain/items/targets/openFailure';
import { useOpenTarget } from '../../../hooks/useOpenTarget';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { NumberedStep } from '../../ui/NumberedStep';
import { sharedStyles } from '../../ui/sharedStyles';

interface ShortcutInstructionsProps {
  /** Empty when the user has not named the app. */
  appName: string;
}

/** How to make a shortcut that opens an app. It belongs below the field for the shortcut's name. */
export function ShortcutInstructions({
  appName,
}: ShortcutInstructionsProps): ReactElement {
  const openTarget = useOpenTarget();
  const [hasOpenFailed, setOpenFailed] = useState(false);

  async function openShortcuts(): Promise<void> {
    setOpenFailed(!(await openTarget(CREATE_SHORTCUT_URL)));
  }

  return (
    <>
      <View style={sharedStyles.row}>
        <AppText
          role="heading"
          variant="label"
          color="onSurfaceVariant"
          style={sharedStyles.fill}
        >
          First, make the shortcut
        </AppText>
        <Button
          label="Open Shortcuts"
          variant="tonal"
          isSmall
          onPress={openShortcuts}
        />
      </View>
      {hasOpenFailed && (
        <Callout
          tone="error"
          message={getOpenFailureAdvice('automation', 'ios').message}
        />
      )}
      <NumberedStep number={1}>
        Make a new shortcut in Apple’s Shortcuts app.
      </NumberedStep>
      <NumberedStep number={2}>{`Add the Open App action and choose ${
        appName || 'your app'
      }.`}</NumberedStep>
      <NumberedStep number={3}>
        Give it the name that you enter above.
      </NumberedStep>
    </>
  );
}
