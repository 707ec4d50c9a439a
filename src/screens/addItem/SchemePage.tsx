import type { ReactElement } from 'react';
import { SchemeForm } from '../../components/forms/targets/SchemeForm';
import { getLayoutPreset } from '../../domain/icons/presets';
import type { LaunchTarget } from '../../domain/items/item';
import { createAppDraft } from '../../domain/items/itemDrafts';
import { useServices } from '../../hooks/useServices';
import {
  createAppAutomationPage,
  PAGE_BY_TAB,
  type PageProps,
} from './addItemPage';

const EMPTY_APP_INPUT = { appQuery: '', appName: '', scheme: '' };

/** Adds an app that the search did not find. */
export function SchemePage({
  record,
  insertion,
  form,
  onFormChange,
  onPageChange,
}: PageProps): ReactElement {
  const isIos = useServices().deviceInfo.platform === 'ios';
  const appName = form.appName.trim();

  function addApp(scheme: string): void {
    const preset = getLayoutPreset(record.layout);
    if (insertion.submitItem(createAppDraft(appName, scheme, preset))) {
      onFormChange(EMPTY_APP_INPUT);
      onPageChange(PAGE_BY_TAB.app);
    }
  }

  function changeKind({ kind, target }: LaunchTarget): void {
    onFormChange({
      ...EMPTY_APP_INPUT,
      inputByKind: { ...form.inputByKind, [kind]: { target, title: appName } },
    });
    onPageChange({ type: 'target', kind });
  }

  function openAlternative(): void {
    onFormChange(EMPTY_APP_INPUT);
    onPageChange(
      isIos
        ? createAppAutomationPage({ name: appName, title: appName })
        : PAGE_BY_TAB.app,
    );
  }

  return (
    <SchemeForm
      input={form}
      onInputChange={onFormChange}
      onUse={addApp}
      onKindChange={changeKind}
      onUseAlternative={openAlternative}
    />
  );
}
