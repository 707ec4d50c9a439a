import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { NewLayoutSheet } from '../../components/forms/NewLayoutSheet';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { findRecord } from '../../domain/layouts/library';
import {
  getIllustrationLayout,
  ILLUSTRATION_LAYOUT,
} from '../../domain/widgets/illustrationLayout';
import { resolveWidgetLayout } from '../../domain/widgets/widgetSnapshot';
import { usePinWidget } from '../../hooks/usePinWidget';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../types/navigation';
import type { PlacedWidget } from '../../types/services';
import { HELP_BY_PLATFORM } from './helpContent';
import { PlacedWidgets } from './PlacedWidgets';
import { SetupStep } from './SetupStep';
import { SetupSteps } from './SetupSteps';
import { usePlacedWidgets } from './usePlacedWidgets';
import { WidgetLayoutSheet } from './WidgetLayoutSheet';

export function WidgetsHelpScreen({
  route,
}: ScreenProps<'WidgetsHelp'>): ReactElement {
  const { questions } = HELP_BY_PLATFORM[useServices().deviceInfo.platform];
  const { layouts, entitlement } = useStores();
  const records = useStore(layouts, state => state.records);
  const pinWidget = usePinWidget();
  const { placedWidgets, hasListFailed, loadWidgets, setWidgetLayout } =
    usePlacedWidgets();
  const [isCreating, setCreating] = useState(false);
  const [selectedWidget, setSelectedWidget] = useState<PlacedWidget | null>(
    null,
  );
  const hasLayouts = records.length > 0;
  const requestedRecord =
    route.params && findRecord(records, route.params.layoutId);
  const layout = requestedRecord
    ? resolveWidgetLayout(requestedRecord)
    : getIllustrationLayout(records);

  const overlay = (
    <>
      {isCreating && <NewLayoutSheet onClose={() => setCreating(false)} />}
      {selectedWidget && (
        <WidgetLayoutSheet
          widget={selectedWidget}
          onSelect={selectedLayout => {
            setSelectedWidget(null);
            setWidgetLayout(selectedWidget, selectedLayout);
          }}
          onClose={() => setSelectedWidget(null)}
        />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Widgets help" />} overlay={overlay}>
      <ScrollColumn>
        {hasListFailed && (
          <Callout
            tone="warning"
            message="Couldn’t list your widgets. They keep working on your home screen."
            actions={[{ label: 'Try again', onPress: loadWidgets }]}
          />
        )}
        {hasLayouts && placedWidgets.length > 0 && (
          <>
            <PlacedWidgets
              widgets={placedWidgets}
              onSelect={setSelectedWidget}
            />
            <SectionLabel>Add another widget</SectionLabel>
          </>
        )}
        {pinWidget && layout !== ILLUSTRATION_LAYOUT && (
          <>
            <Button
              label={`Add “${layout.name}” to Home Screen`}
              icon="view-grid-plus-outline"
              onPress={() => pinWidget(layout.id)}
            />
            <SectionLabel>Or add it yourself</SectionLabel>
          </>
        )}
        {!hasLayouts && (
          <SetupStep
            number={1}
            text="Create a layout and add the apps and websites that your widget will show."
          >
            <Button
              label="Create a layout"
              icon="plus"
              onPress={() => setCreating(entitlement.requireEditAccess())}
            />
          </SetupStep>
        )}
        <SetupSteps layout={layout} firstStepNumber={hasLayouts ? 1 : 2} />
        <SectionLabel>Good to know</SectionLabel>
        <RowGroup>
          {questions.map(({ icon, title, answer }) => (
            <Row key={title} icon={icon} title={title} subtitle={answer} />
          ))}
        </RowGroup>
      </ScrollColumn>
    </Screen>
  );
}
