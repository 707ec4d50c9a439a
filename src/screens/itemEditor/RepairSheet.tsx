import { useState, type ReactElement } from 'react';
import { AutomationForm } from '../../components/forms/targets/AutomationForm';
import { InstalledAppList } from '../../components/forms/targets/InstalledAppList';
import { SchemeForm } from '../../components/forms/targets/SchemeForm';
import { FormSheet } from '../../components/ui/overlays/FormSheet';
import type { Item, LaunchTarget } from '../../domain/items/item';
import { suggestCatalogScheme } from '../../domain/items/itemRepair';
import { useServices } from '../../hooks/useServices';

/** The alternative is an automation on iOS and an installed app on Android. */
export type RepairRoute = 'scheme' | 'alternative';

interface RepairSheetProps {
  item: Item;
  route: RepairRoute;
  onRouteChange(route: RepairRoute): void;
  onRepair(launchTarget: LaunchTarget): void;
  onClose(): void;
}

/** Finds a new target for an item that did not open, or for an automation that becomes an app. */
export function RepairSheet({
  item,
  route,
  onRouteChange,
  onRepair,
  onClose,
}: RepairSheetProps): ReactElement {
  const isIos = useServices().deviceInfo.platform === 'ios';
  const suggestedName = item.title && `Open ${item.title}`;
  const suggestedScheme = (isIos && suggestCatalogScheme(item)) || '';
  const [schemeInput, setSchemeInput] = useState({
    appName: item.title,
    scheme: suggestedScheme,
  });
  const [automationName, setAutomationName] = useState(suggestedName);
  const alternativeTitle = isIos ? 'Use an automation' : 'Installed apps';

  function renderContent(): ReactElement {
    if (route === 'scheme') {
      return (
        <SchemeForm
          input={schemeInput}
          onInputChange={setSchemeInput}
          guessesAtOnce
          onUse={target => onRepair({ kind: 'app', target })}
          onUseAlternative={() => onRouteChange('alternative')}
        />
      );
    }
    return isIos ? (
      <AutomationForm
        name={automationName}
        onNameChange={setAutomationName}
        appName={item.title}
        submitLabel="Use automation"
        onSubmit={target => onRepair({ kind: 'automation', target })}
      />
    ) : (
      <InstalledAppList
        preset={item}
        onSelect={draft => draft.target !== null && onRepair(draft)}
      />
    );
  }

  return (
    <FormSheet
      title={route === 'scheme' ? 'Guess scheme' : alternativeTitle}
      isFullHeight={route === 'alternative' && !isIos}
      hasUnsavedInput={
        !['', suggestedScheme].includes(schemeInput.scheme.trim()) ||
        automationName !== suggestedName
      }
      onClose={onClose}
    >
      {renderContent}
    </FormSheet>
  );
}
