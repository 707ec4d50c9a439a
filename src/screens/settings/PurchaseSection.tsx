import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { Spinner } from '../../components/ui/Spinner';
import { getPurchaseProblemMessage } from '../../domain/purchase/purchaseMessages';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useRemainingTrialDayCount } from '../../hooks/useTrial';
import { formatCount } from '../../utils/text';

function describeTrial(dayCount: number): string {
  return dayCount === 0
    ? 'Widgets and editing are locked'
    : `${formatCount(dayCount, 'day')} left`;
}

interface PurchaseSectionProps {
  onUnlock(): void;
}

export function PurchaseSection({
  onUnlock,
}: PurchaseSectionProps): ReactElement {
  const { platform } = useServices().deviceInfo;
  const { purchase, entitlement, notices } = useStores();
  const { activeOperation, isAwaitingApproval } = useStore(purchase);
  const dayCount = useRemainingTrialDayCount();

  async function restorePurchase(): Promise<void> {
    await purchase.restorePurchase();
    const { problem } = purchase.getState();
    if (problem) {
      notices.showNotice(getPurchaseProblemMessage(problem, platform));
    } else if (entitlement.getState().entitlement.purchased) {
      notices.showNotice('Purchase restored');
    }
  }

  return (
    <>
      <SectionLabel>Purchase</SectionLabel>
      <RowGroup>
        {dayCount === null ? (
          <Row
            icon="check-decagram"
            iconColor="primary"
            title="Unlocked forever"
            subtitle="Thank you for buying Pegboard."
          />
        ) : (
          <Row
            icon={dayCount === 0 ? 'lock-outline' : 'timer-sand'}
            title={dayCount === 0 ? 'Trial ended' : 'Free trial'}
            subtitle={
              isAwaitingApproval
                ? 'Waiting for approval'
                : describeTrial(dayCount)
            }
            trailing={<Button label="Unlock" isSmall onPress={onUnlock} />}
          />
        )}
        <Row
          icon="restore"
          title="Restore purchase"
          isDisabled={activeOperation !== null}
          trailing={activeOperation === 'restore' && <Spinner />}
          onPress={restorePurchase}
        />
      </RowGroup>
    </>
  );
}
