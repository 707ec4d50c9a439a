import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import type { ScreenProps } from '../../types/navigation';
import { AboutSection } from './AboutSection';
import { BackupOverlay } from './BackupOverlay';
import { BackupSection } from './BackupSection';
import { CreditsSheet } from './CreditsSheet';
import { PrivacySheet } from './PrivacySheet';
import { PurchaseSection } from './PurchaseSection';
import { RecentlyDeletedSection } from './RecentlyDeletedSection';
import { useBackupFlow } from './useBackupFlow';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const backupFlow = useBackupFlow();
  const [openSheet, setOpenSheet] = useState<'privacy' | 'credits' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);
  const overlay = (
    <>
      <BackupOverlay flow={backupFlow} />
      {openSheet === 'privacy' && <PrivacySheet onClose={closeSheet} />}
      {openSheet === 'credits' && <CreditsSheet onClose={closeSheet} />}
    </>
  );
  return (
    <Screen header={<ScreenHeader title="Settings" />} overlay={overlay}>
      <ScrollColumn>
        <BackupSection flow={backupFlow} />
        <RecentlyDeletedSection
          onOpen={() => navigation.navigate('RecentlyDeleted')}
        />
        <PurchaseSection onUnlock={() => navigation.navigate('Paywall')} />
        <AboutSection
          onOpenPrivacy={() => setOpenSheet('privacy')}
          onOpenCredits={() => setOpenSheet('credits')}
        />
      </ScrollColumn>
    </Screen>
  );
}
