import type { ReactElement } from 'react';
import { InstalledAppList } from '../../components/forms/InstalledAppList';
import { SchemeForm } from '../../components/forms/SchemeForm';
import type { Item } from '../../domain/items/item';
import { createAppDraft } from '../../domain/items/itemDrafts';
import { useServices } from '../../hooks/useServices';
import type { AddItemTabProps } from './addItemForm';
import type { AutomatedApp } from './AutomationTab';
import { CatalogList } from './CatalogList';

export type AppSource = 'catalog' | 'installed' | 'scheme';

interface AppTabProps extends AddItemTabProps {
  items: readonly Item[];
  source: AppSource;
  onSourceChange(source: AppSource): void;
  onNotListed(): void;
  onUseAutomation(app: AutomatedApp): void;
}

export function AppTab({
  adder,
  form,
  onFormChange,
  items,
  source,
  onSourceChange,
  onNotListed,
  onUseAutomation,
}: AppTabProps): ReactElement {
  const isIos = useServices().deviceInfo.platform === 'ios';

  function addScheme(scheme: string): void {
    if (adder.addItem(createAppDraft(form.appName, scheme, adder.preset))) {
      onFormChange({ appQuery: '', appName: '', scheme: '' });
      onSourceChange('catalog');
    }
  }

  switch (source) {
    case 'catalog':
      return (
        <CatalogList
          adder={adder}
          items={items}
          query={form.appQuery}
          onQueryChange={appQuery => onFormChange({ appQuery, appName: '' })}
          onNotListed={onNotListed}
          onUseAutomation={app =>
            onUseAutomation({ name: app.name, icon: app })
          }
        />
      );
    case 'installed':
      return (
        <InstalledAppList
          initialQuery={form.appName}
          preset={adder.preset}
          getIsAdded={draft => adder.isToggledOn(draft.target ?? '')}
          onSelect={draft => adder.toggleItem(draft.target ?? '', draft)}
        />
      );
    case 'scheme':
      return (
        <SchemeForm
          input={form}
          onInputChange={onFormChange}
          onUse={addScheme}
          onUseAlternative={() =>
            isIos
              ? onUseAutomation({ name: form.appName.trim() })
              : onSourceChange('installed')
          }
        />
      );
  }
}
