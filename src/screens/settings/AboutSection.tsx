import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { APP_VERSION } from '../../constants/appIdentity';
import { useServices } from '../../hooks/useServices';
import type { AppNavigation } from '../../types/navigation';

interface AboutSectionProps {
  onOpenPrivacy(): void;
  onOpenCredits(): void;
}

export function AboutSection({
  onOpenPrivacy,
  onOpenCredits,
}: AboutSectionProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { configurator } = useServices().widgetHost;
  return (
    <>
      <SectionLabel>About</SectionLabel>
      <RowGroup>
        <Row
          icon="help-circle-outline"
          title="Widgets help"
          subtitle={
            configurator ? 'Add a widget, or change its layout' : undefined
          }
          hasChevron
          onPress={() => navigation.navigate('WidgetsHelp')}
        />
        <Row
          icon="shield-check-outline"
          title="Privacy policy"
          subtitle="No account and no tracking"
          hasChevron
          onPress={onOpenPrivacy}
        />
        <Row
          icon="heart-outline"
          title="Credits"
          hasChevron
          onPress={onOpenCredits}
        />
        <Row
          icon="apps"
          title="App catalog"
          subtitle="The catalog’s links are known to work, but app makers don’t guarantee them and may change them."
        />
      </RowGroup>
      <AppText variant="secondary" color="onSurfaceVariant" isCentered>
        {`Pegboard ${APP_VERSION}`}
      </AppText>
    </>
  );
}
