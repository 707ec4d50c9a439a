import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LayoutPreview } from '../../components/tiles/LayoutPreview';
import { WidgetGrid } from '../../components/tiles/WidgetGrid';
import { Icon } from '../../components/ui/Icon';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { getLayoutNames } from '../../domain/layouts/library';
import type { WidgetLayout } from '../../domain/widgets/snapshotFormat';
import { useColors } from '../../hooks/ui/useTheme';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { HELP_BY_PLATFORM } from './helpContent';
import { MenuIllustration } from './MenuIllustration';
import { SetupStep } from './SetupStep';

/** Without labels, larger icons would touch each other. */
const MAX_THUMBNAIL_ICON_SIZE = 80;

interface SetupStepsProps {
  /** The layout that the pictures show. */
  layout: WidgetLayout;
  firstStepNumber: number;
}

/** How to add a widget on this platform, with a picture for each step. */
export function SetupSteps({
  layout,
  firstStepNumber,
}: SetupStepsProps): ReactElement {
  const colors = useColors();
  const { steps, menuEntries } =
    HELP_BY_PLATFORM[useServices().deviceInfo.platform];
  const records = useStore(useStores().layouts, state => state.records);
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
    <>
      <SetupStep number={firstStepNumber} text={steps.openMenu}>
        <MenuIllustration subject={touchPoint} entries={menuEntries} />
      </SetupStep>
      <SetupStep number={firstStepNumber + 1} text={steps.pickWidget}>
        <LayoutPreview layout={layout} style={styles.preview} />
      </SetupStep>
      <SetupStep number={firstStepNumber + 2} text={steps.chooseLayout}>
        <MenuIllustration
          subject={
            <WidgetGrid
              layout={{
                ...layout,
                showLabels: false,
                iconSize: Math.min(layout.iconSize, MAX_THUMBNAIL_ICON_SIZE),
              }}
              size="medium"
              scale={0.38}
            />
          }
          entries={layoutEntries}
        />
      </SetupStep>
    </>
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
