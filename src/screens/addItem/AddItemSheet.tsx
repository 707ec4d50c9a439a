import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Footer } from '../../components/screen/Footer';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { FormSheet } from '../../components/ui/FormSheet';
import {
  SegmentedControl,
  type Segment,
} from '../../components/ui/SegmentedControl';
import { sharedStyles } from '../../components/ui/sharedStyles';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { useServices } from '../../hooks/useServices';
import { useIsCompactHeight } from '../../hooks/useViewport';
import { EMPTY_FORM, hasTypedText, type AddItemForm } from './addItemForm';
import { AppTab, type AppSource } from './AppTab';
import { AutomationTab, type AutomatedApp } from './AutomationTab';
import { LiveTileTab } from './LiveTileTab';
import { ReuseTab } from './ReuseTab';
import { useItemAdder } from './useItemAdder';
import { WebsiteTab } from './WebsiteTab';

type Tab = 'app' | 'website' | 'automation' | 'liveTile' | 'reuse';

const TABS: Segment<Tab>[] = [
  { value: 'app', label: 'App', icon: 'apps' },
  { value: 'website', label: 'Website', icon: 'web' },
  { value: 'automation', label: 'Automation', icon: 'lightning-bolt-outline' },
  { value: 'liveTile', label: 'Live tile', icon: 'clock-outline' },
  { value: 'reuse', label: 'Reuse', icon: 'history' },
];

interface AddItemSheetProps {
  record: LayoutRecord;
  onClose(): void;
}

export function AddItemSheet({
  record,
  onClose,
}: AddItemSheetProps): ReactElement {
  const isIos = useServices().deviceInfo.platform === 'ios';
  const isCompact = useIsCompactHeight();
  const adder = useItemAdder(record);
  const [tab, setTab] = useState<Tab>('app');
  const [appSource, setAppSource] = useState<AppSource>('catalog');
  const [automatedApp, setAutomatedApp] = useState<AutomatedApp | null>(null);
  const [form, setForm] = useState(EMPTY_FORM);

  function updateForm(changes: Partial<AddItemForm>): void {
    setForm(current => ({ ...current, ...changes }));
  }

  function selectTab(nextTab: Tab): void {
    setTab(nextTab);
    setAppSource('catalog');
    adder.clearFeedback();
  }

  function startAutomation(app: AutomatedApp): void {
    setAutomatedApp(app);
    updateForm({
      automationName: app.name && `Open ${app.name}`,
      appName: '',
      scheme: '',
    });
    selectTab('automation');
  }

  function openUnlistedApps(): void {
    updateForm({ appName: form.appName || form.appQuery.trim() });
    setAppSource(isIos ? 'scheme' : 'installed');
    adder.clearFeedback();
  }

  // A form has its own main button, which Done must not outshine.
  const isListShown =
    tab === 'reuse' || (tab === 'app' && appSource !== 'scheme');
  const tabProps = { adder, form, onFormChange: updateForm };
  const secondaryActionBySource = {
    catalog: { label: 'Not listed', onPress: openUnlistedApps },
    installed: { label: 'Guess scheme', onPress: () => setAppSource('scheme') },
    scheme: { label: 'All apps', onPress: () => setAppSource('catalog') },
  };

  return (
    <FormSheet
      title="Add item"
      isFullHeight
      hasUnsavedInput={hasTypedText(form)}
      onClose={onClose}
    >
      {requestClose => (
        <>
          <View style={[sharedStyles.column, styles.tabs]}>
            <SegmentedControl
              label="Kind of item"
              segments={TABS.filter(
                ({ value }) => isIos || value !== 'automation',
              )}
              value={tab}
              onChange={selectTab}
            />
          </View>
          <View style={sharedStyles.fill}>
            {tab === 'app' && (
              <AppTab
                {...tabProps}
                items={record.items}
                source={appSource}
                onSourceChange={setAppSource}
                onNotListed={openUnlistedApps}
                onUseAutomation={startAutomation}
              />
            )}
            {tab === 'website' && <WebsiteTab {...tabProps} />}
            {tab === 'automation' && (
              <AutomationTab
                {...tabProps}
                app={automatedApp}
                onAdded={() => setAutomatedApp(null)}
              />
            )}
            {tab === 'liveTile' && <LiveTileTab {...tabProps} />}
            {tab === 'reuse' && <ReuseTab adder={adder} />}
          </View>
          {(adder.feedback || !isCompact) && (
            <Footer>
              {adder.feedback && <Callout {...adder.feedback} />}
              {!isCompact && (
                <View style={sharedStyles.row}>
                  {tab === 'app' && (
                    <Button
                      {...secondaryActionBySource[appSource]}
                      variant="dashed"
                      style={styles.secondaryAction}
                    />
                  )}
                  <Button
                    label={
                      adder.addedCount > 0
                        ? `Done · ${adder.addedCount} added`
                        : 'Done'
                    }
                    variant={isListShown ? 'primary' : 'neutral'}
                    onPress={requestClose}
                    style={styles.done}
                  />
                </View>
              )}
            </Footer>
          )}
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: 12 },
  secondaryAction: { flexShrink: 1, paddingHorizontal: 16 },
  done: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
});
