import type { ReactElement } from 'react';
import { TargetForm } from '../../components/forms/targets/TargetForm';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { getLayoutPreset } from '../../domain/icons/presets';
import type { SymbolName } from '../../domain/icons/symbols';
import { ACTION_KINDS, isActionKind } from '../../domain/items/actions';
import { getDefaultTitle } from '../../domain/items/defaultTitle';
import type {
  ItemDraft,
  LaunchKind,
  LaunchTarget,
} from '../../domain/items/item';
import { createLaunchDraft } from '../../domain/items/itemDrafts';
import { normalizeTitle } from '../../domain/items/itemInput';
import { RULES_BY_KIND } from '../../domain/items/itemKinds';
import { ActionChips } from './ActionChips';
import { EMPTY_INPUT, type TargetInput } from './addItemForm';
import {
  createAppAutomationPage,
  getTab,
  PAGE_BY_TAB,
  type PageProps,
  type SchemelessApp,
} from './addItemPage';
import { TitleField } from './TitleField';

const NOTE_BY_KIND: Record<LaunchKind, string> = {
  app: 'A tap opens this link in the app that it belongs to.',
  web: 'The page opens in its own app if you have one, and otherwise in your browser.',
  automation:
    'A tap runs this shortcut in Apple’s Shortcuts app. If you rename it there, change the name here too.',
  call: 'A tap dials this number, and you confirm the call.',
  message: 'A tap starts a new message to this number.',
  email: 'A tap starts a new email to this address.',
  directions: 'A tap shows the way there in your maps app.',
};

/** For the kinds whose icon depends on the target. */
const PLACEHOLDER_SYMBOL_BY_KIND: Partial<Record<LaunchKind, SymbolName>> = {
  app: 'apps',
  web: 'web',
  automation: 'lightning-bolt',
};

interface TargetPageProps extends PageProps {
  kind: LaunchKind;
  /** The app that the user picked, for which this kind is offered first. */
  app: SchemelessApp | undefined;
}

/** The form for a website, an automation, an action or a pasted app link. */
export function TargetPage({
  kind,
  app,
  record,
  insertion,
  form: { inputByKind },
  onFormChange,
  onPageChange,
}: TargetPageProps): ReactElement {
  const input = inputByKind[kind] ?? EMPTY_INPUT;
  const preset = getLayoutPreset(record.layout);
  const kindName = RULES_BY_KIND[kind].name;

  function changeInput(changes: Partial<TargetInput>): void {
    onFormChange({
      inputByKind: { ...inputByKind, [kind]: { ...input, ...changes } },
    });
  }

  function changeKind(link: LaunchTarget): void {
    onFormChange({
      inputByKind: {
        ...inputByKind,
        [kind]: EMPTY_INPUT,
        [link.kind]: { ...input, target: link.target },
      },
    });
    onPageChange({ type: 'target', kind: link.kind });
  }

  function createDraft(target: string | null): ItemDraft {
    if (target !== null) {
      return createLaunchDraft({ kind, target }, input.title, preset);
    }
    // Until the target is valid, the preview shows the kind's name and placeholder symbol.
    const draft = createLaunchDraft(
      { kind, target: '' },
      input.title.trim() || kindName,
      preset,
    );
    return {
      ...draft,
      symbol: PLACEHOLDER_SYMBOL_BY_KIND[kind] ?? draft.symbol,
    };
  }

  function addItem(target: string): void {
    if (
      normalizeTitle(input.title).ok &&
      insertion.submitItem(createDraft(target))
    ) {
      changeInput(EMPTY_INPUT);
      onPageChange(PAGE_BY_TAB[getTab({ type: 'target', kind })]);
    }
  }

  return (
    <TargetForm
      kind={kind}
      input={input.target}
      onInputChange={target => changeInput({ target })}
      onKindChange={changeKind}
      submitLabel={`Add ${kindName.toLowerCase()}`}
      onSubmit={addItem}
      header={
        isActionKind(kind) && (
          <ActionChips
            kinds={ACTION_KINDS}
            selectedKind={kind}
            onSelect={action => onPageChange({ type: 'target', kind: action })}
          />
        )
      }
      renderFields={(target, submitForm) => (
        <TitleField
          record={record}
          draft={createDraft(target)}
          label="Title (optional)"
          placeholder={
            target === null ? 'Short name' : getDefaultTitle(kind, target)
          }
          value={input.title}
          onChangeText={title => changeInput({ title })}
          onSubmitEditing={submitForm}
        />
      )}
    >
      {app ? (
        <Button
          label={`Open ${app.name} with an automation`}
          variant="text"
          isSmall
          onPress={() => onPageChange(createAppAutomationPage(app))}
        />
      ) : (
        <AppText variant="note" color="onSurfaceVariant">
          {NOTE_BY_KIND[kind]}
        </AppText>
      )}
    </TargetForm>
  );
}
