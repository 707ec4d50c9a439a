import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollColumn } from '../../components/ScrollColumn';
import { SectionLabel } from '../../components/SectionLabel';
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
