import { useState, type ReactElement } from 'react';
import type { LaunchTarget } from '../../../domain/items/item';
import {
  guessSchemes,
  normalizeAppUrl,
} from '../../../domain/items/targets/appUrl';
import { useFormValidation } from '../../../hooks/ui/useFormValidation';
import { useAlternativeLabel } from '../../../hooks/useAlternativeLabel';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { RowGroup } from '../../ui/rows/RowGroup';
import { ScrollColumn } from '../../ui/ScrollColumn';
import { TextField } from '../../ui/TextField';
import { SchemeCandidate } from './SchemeCandidate';
import { TargetField } from './TargetField';

interface SchemeInput {
  appName: string;
  scheme: string;
}

interface SchemeFormProps {
  input: SchemeInput;
  onInputChange(input: SchemeInput): void;
  guessesAtOnce?: boolean;
  onUse(scheme: string): void;
  onKindChange?(link: LaunchTarget): void;
  onUseAlternative(): void;
}

/** Finds the scheme of an app that the catalog lacks, by guessing or typing it. */
export function SchemeForm({
  input,
  onInputChange,
  guessesAtOnce = false,
  onUse,
  onKindChange,
  onUseAlternative,
}: SchemeFormProps): ReactElement {
  const alternativeLabel = useAlternativeLabel();
  const validation = useFormValidation();
  const [isGuessing, setGuessing] = useState(guessesAtOnce);
  const hasName = input.appName.trim() !== '';
  const candidates = guessSchemes(input.appName);
  const schemeResult = normalizeAppUrl(input.scheme);
  const hasSchemeInput = input.scheme.trim() !== '';

  return (
    <ScrollColumn>
      <TextField
        label="App name"
        placeholder="As it appears on your Home Screen"
        autoCorrect={false}
        value={input.appName}
        error={isGuessing && !hasName ? 'Enter the app’s name.' : undefined}
        onChangeText={appName => onInputChange({ ...input, appName })}
        onSubmitEditing={() => setGuessing(true)}
      />
      {!isGuessing && (
        <>
          <Button
            label="Guess scheme"
            icon="auto-fix"
            onPress={() => setGuessing(true)}
          />
          <AppText variant="note" color="onSurfaceVariant">
            A scheme is the link that opens an app, such as spotify://. It is
            often just the app’s name.
          </AppText>
        </>
      )}
      {isGuessing && candidates.length > 0 && (
        <RowGroup>
          {candidates.map(scheme => (
            <SchemeCandidate key={scheme} scheme={scheme} onUse={onUse} />
          ))}
        </RowGroup>
      )}
      {isGuessing && hasName && candidates.length === 0 && (
        <Callout
          tone="warning"
          message="No scheme can be guessed from this name, because a scheme starts with a letter from A to Z. Try the app’s English name, or one of the ways below."
        />
      )}
      <TargetField
        kind="app"
        label="Or type its scheme"
        onKindChange={onKindChange}
        value={input.scheme}
        error={hasSchemeInput ? validation.getError(schemeResult) : undefined}
        onChangeText={scheme => onInputChange({ ...input, scheme })}
        onSubmitEditing={validation.showErrors}
      />
      {schemeResult.ok ? (
        <RowGroup>
          <SchemeCandidate
            key={schemeResult.value}
            scheme={schemeResult.value}
            onUse={onUse}
          />
        </RowGroup>
      ) : (
        hasSchemeInput && (
          <Button
            label="Check scheme"
            variant="tonal"
            onPress={validation.showErrors}
          />
        )
      )}
      <Button
        label={alternativeLabel}
        variant="dashed"
        onPress={onUseAlternative}
      />
    </ScrollColumn>
  );
}
