import type { ReactElement } from 'react';
import { AutomationForm } from '../../components/forms/targets/AutomationForm';
import { copyIconColors, getLayoutPreset } from '../../domain/icons/presets';
import { createLaunchDraft } from '../../domain/items/itemDrafts';
import { PAGE_BY_TAB, type Page, type PageProps } from './addItemPage';

interface AppAutomationPageProps extends PageProps {
  page: Extract<Page, { type: 'appAutomation' }>;
}

/** Adds an automation that looks like the app that it opens. */
export function AppAutomationPage({
  page,
  record,
  insertion,
  onPageChange,
}: AppAutomationPageProps): ReactElement {
  const { name, title, icon } = page.app;

  function addAutomation(target: string): void {
    const draft = {
      ...createLaunchDraft(
        { kind: 'automation', target },
        title,
        getLayoutPreset(record.layout),
      ),
      ...(icon && { symbol: icon.symbol, ...copyIconColors(icon) }),
    };
    if (insertion.submitItem(draft)) {
      onPageChange(PAGE_BY_TAB.app);
    }
  }

  return (
    <AutomationForm
      name={page.automationName}
      onNameChange={automationName => onPageChange({ ...page, automationName })}
      appName={name}
      submitLabel="Add automation"
      onSubmit={addAutomation}
    />
  );
}
