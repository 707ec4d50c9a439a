import type { ReactElement } from 'react';
import { AutomationForm } from '../../components/forms/AutomationForm';
import { deriveTitle } from '../../domain/items/defaultTitle';
import { createAutomationDraft } from '../../domain/items/itemDrafts';
import type { CatalogApp } from '../../types/catalog';
import type { AddItemTabProps } from './addItemForm';

/** An app that the automation stands in for. The item takes its name and, if known, its icon. */
export interface AutomatedApp {
  name: string;
  icon?: CatalogApp;
}

interface AutomationTabProps extends AddItemTabProps {
  app: AutomatedApp | null;
  onAdded(): void;
}

export function AutomationTab({
  adder,
  form,
  onFormChange,
  app,
  onAdded,
}: AutomationTabProps): ReactElement {
  function addAutomation(automationName: string): void {
    const draft = createAutomationDraft(
      automationName,
      app?.icon ?? adder.preset,
    );
    const title = app?.name ? deriveTitle(app.name) : draft.title;
    if (
      adder.addItem({
        ...draft,
        title,
        symbol: app?.icon?.symbol ?? draft.symbol,
      })
    ) {
      onFormChange({ automationName: '' });
      onAdded();
    }
  }

  return (
    <AutomationForm
      name={form.automationName}
      onNameChange={automationName => onFormChange({ automationName })}
      appName={app?.name}
      submitLabel="Add automation"
      onSubmit={addAutomation}
    />
  );
}
