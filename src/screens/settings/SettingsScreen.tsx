import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { APP_VERSION } from '../../constants/appIdentity';
import type { ScreenProps } from '../../types/navigation';
import { BackupOverlay } from './BackupOverlay';
import { BackupSection } from './BackupSection';
import { CreditsSheet } from './CreditsSheet';
import { PurchaseSection } from './PurchaseSection';
import { useBackupFlow } from './useBackupFlow';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const backupFlow = useBackupFlow();
  const [areCreditsOpen, setCreditsOpen] = useState(false);
  const overlay = (
    <>
      <BackupOverlay flow={backupFlow} />
      {areCreditsOpen && <CreditsSheet onClose={() => setCreditsOpen(false)} />}
    </>
  );
  return (
    <Screen header={<ScreenHeader title="Settings" />} overlay={overlay}>
      <ScrollColumn>
        <BackupSection flow={backupFlow} />
        <PurchaseSection onUnlock={() => navigation.navigate('Paywall')} />
        <SectionLabel>About</SectionLabel>
        <RowGroup>
          <Row
            icon="shield-check-outline"
            title="Privacy"
            subtitle="No account, no tracking, no data collected. Your layouts stay on this device and in your own backup."
          />
          <Row
            icon="apps"
            title="App catalog"
            subtitle="The catalog’s links are known to work, but app makers don’t guarantee them and may change them."
          />
          <Row
            icon="help-circle-outline"
            title="Widgets help"
            hasChevron
            onPress={() => navigation.navigate('WidgetsHelp')}
          />
          <Row
            icon="heart-outline"
            title="Credits"
            hasChevron
            onPress={() => setCreditsOpen(true)}
          />
        </RowGroup>
        <AppText variant="secondary" color="onSurfaceVariant" isCentered>
          {`Pegboard ${APP_VERSION}`}
        </AppText>
      </ScrollColumn>
    </Screen>
  );
}
