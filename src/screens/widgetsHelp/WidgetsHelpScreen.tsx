import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { LayoutPreview } from '../../components/tiles/LayoutPreview';
import { WidgetGrid } from '../../components/tiles/WidgetGrid';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { NumberedStep } from '../../components/ui/NumberedStep';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { findRecord, getLayoutNames } from '../../domain/layouts/library';
import {
  getIllustrationLayout,
  ILLUSTRATION_LAYOUT,
} from '../../domain/widgets/illustrationLayout';
import { resolveWidgetLayout } from '../../domain/widgets/widgetSnapshot';
import { usePinWidget } from '../../hooks/usePinWidget';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import type { ScreenProps } from '../../types/navigation';
import { HELP_BY_PLATFORM } from './helpContent';
import { MenuIllustration } from './MenuIllustration';

export function WidgetsHelpScreen({
  route,
}: ScreenProps<'WidgetsHelp'>): ReactElement {
  const colors = useColors();
  const { steps, menuEntries, questions } =
    HELP_BY_PLATFORM[useServices().deviceInfo.platform];
  const records = useStore(useStores().layouts, state => state.records);
  const pinWidget = usePinWidget();
  const requestedRecord =
    route.params && findRecord(records, route.params.layoutId);
  const layout = requestedRecord
    ? resolveWidgetLayout(requestedRecord)
    : getIllustrationLayout(records);
  const otherNames = getLayoutNames(records).filter(
    name => name !== layout.name,
  );
  const layoutEntries = [
    { icon: 'radiobox-marked' as const, label: layout.name },
    ...otherNames
      .slice(0, 2)
      .map(label => ({ icon: 'radiobox-blank' as const, label })),
  ];
  const touchPoint = (
    <View
      style={[
        sharedStyles.center,
        styles.touchPoint,
        {
          backgroundColor: colors.primaryContainer,
          borderColor: colors.primary,
        },
      ]}
    >
      <Icon name="gesture-tap-hold" size={36} color="primary" />
    </View>
  );

  return (
    <Screen header={<ScreenHeader title="Widgets help" />}>
      <ScrollColumn>
        {pinWidget && layout !== ILLUSTRATION_LAYOUT && (
          <Button
            label={`Add “${layout.name}” to Home Screen`}
            icon="view-grid-plus-outline"
            onPress={() => pinWidget(layout.id)}
          />
        )}
        <NumberedStep number={1}>{steps.openMenu}</NumberedStep>
        <MenuIllustration subject={touchPoint} entries={menuEntries} />
        <NumberedStep number={2}>{steps.pickWidget}</NumberedStep>
        <LayoutPreview layout={layout} style={styles.preview} />
        <NumberedStep number={3}>{steps.chooseLayout}</NumberedStep>
        <MenuIllustration
          subject={
            <WidgetGrid
              layout={{ ...layout, showLabels: false }}
              size="large"
              scale={0.32}
              showsFreeCells
            />
          }
          entries={layoutEntries}
        />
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

const styles = StyleSheet.create({
  touchPoint: {
    width: 76,
    height: 76,
    borderRadius: 38,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  preview: { height: 150 },
});
