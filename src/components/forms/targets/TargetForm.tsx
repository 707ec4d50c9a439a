import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import type { LaunchKind, LaunchTarget } from '../../../domain/items/item';
import { getLaunchUrl, normalizeTarget } from '../../../domain/items/itemKinds';
import { getOpenFailureAdvice } from '../../../domain/items/targets/openFailure';
import { useFormValidation } from '../../../hooks/ui/useFormValidation';
import { useOpenTarget } from '../../../hooks/useOpenTarget';
import { useServices } from '../../../hooks/useServices';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { ScrollColumn } from '../../ui/ScrollColumn';
import { sharedStyles } from '../../ui/sharedStyles';
import { TargetField } from './TargetField';

interface TargetFormProps {
  kind: LaunchKind;
  /** The target as typed. */
  input: string;
  onInputChange(input: string): void;
  onKindChange?(link: LaunchTarget): void;
  submitLabel: string;
  onSubmit(target: string): void;
  header?: ReactNode;
  /** Draws the fields after the target's. `target` is null while the input is invalid. */
  renderFields?(target: string | null, submitForm: () => void): ReactNode;
  /** Shown below the buttons. */
  children?: ReactNode;
}

/** A target's field, with Test and the advice for a failed open. */
export function TargetForm({
  kind,
  input,
  onInputChange,
  onKindChange,
  submitLabel,
  onSubmit,
  header,
  renderFields,
  children,
}: TargetFormProps): ReactElement {
  const { platform } = useServices().deviceInfo;
  const openTarget = useOpenTarget();
  const validation = useFormValidation();
  const scrollRef = useRef<ScrollView>(null);
  const [failedInput, setFailedInput] = useState<string | null>(null);
  const targetResult = normalizeTarget(kind, input);

  function runIfValid(action: (target: string) => void): void {
    if (targetResult.ok) {
      validation.hideErrors();
      action(targetResult.value);
    } else {
      validation.showErrors();
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  async function testTarget(target: string): Promise<void> {
    const isOpened = await openTarget(getLaunchUrl({ kind, target }, platform));
    setFailedInput(isOpened ? null : input);
  }

  /** The advice takes the position of the buttons, which could otherwise leave the visible area. */
  function revealAdvice({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y });
  }

  const submitForm = (): void => runIfValid(onSubmit);

  return (
    <ScrollColumn ref={scrollRef}>
      {header}
      <TargetField
        kind={kind}
        value={input}
        error={validation.getError(targetResult)}
        onChangeText={onInputChange}
        onKindChange={onKindChange}
        onSubmitEditing={submitForm}
      />
      {renderFields?.(targetResult.ok ? targetResult.value : null, submitForm)}
      {failedInput === input && (
        <View onLayout={revealAdvice}>
          <Callout
            tone="error"
            message={getOpenFailureAdvice(kind, platform).message}
          />
        </View>
      )}
      <View style={sharedStyles.row}>
        <Button
          label="Test"
          icon="play"
          variant="neutral"
          onPress={() => runIfValid(testTarget)}
          style={styles.test}
        />
        <Button
          label={submitLabel}
          onPress={submitForm}
          style={styles.submit}
        />
      </View>
      {children}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  test: { paddingLeft: 14, paddingRight: 18 },
  submit: { flex: 1, paddingHorizontal: 12 },
});
