import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Footer } from '../../components/screen/Footer';
import { AppText, CONTROL_FONT_SCALE } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import {
  getPurchaseProblemMessage,
  STORE_NAME_BY_PLATFORM,
} from '../../domain/purchase/purchaseMessages';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { formatCount } from '../../utils/text';

function describeTrial(dayCount: number): string {
  return dayCount === 0
    ? 'Your trial has ended, so widgets and editing are locked. Your layouts are safe.'
    : `Your trial ends in ${formatCount(
        dayCount,
        'day',
      )}. Then widgets and editing lock until you buy. Nothing is charged automatically.`;
}

interface PurchaseControlsProps {
  /** Null once purchased. */
  trialDayCount: number | null;
}

export function PurchaseControls({
  trialDayCount,
}: PurchaseControlsProps): ReactElement {
  const { platform } = useServices().deviceInfo;
  const { purchase } = useStores();
  const { priceStatus, price, activeOperation, problem, isAwaitingApproval } =
    useStore(purchase);

  function renderMessage(): ReactElement | null {
    if (priceStatus === 'unreachable') {
      return (
        <Callout
          tone="error"
          message={`Couldn’t reach ${STORE_NAME_BY_PLATFORM[platform]} for the price. Check your connection.`}
          actions={[{ label: 'Retry', onPress: purchase.loadPrice }]}
        />
      );
    }
    if (problem) {
      return (
        <Callout
          tone={problem === 'nothingToRestore' ? 'warning' : 'error'}
          message={getPurchaseProblemMessage(problem, platform)}
        />
      );
    }
    if (isAwaitingApproval) {
      return (
        <Callout
          tone="warning"
          message="Waiting for approval. Pegboard unlocks by itself once the purchase goes through."
        />
      );
    }
    return trialDayCount === null ? null : (
      <AppText
        variant="secondary"
        color="onSurfaceVariant"
        isCentered
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
      >
        {describeTrial(trialDayCount)}
      </AppText>
    );
  }

  const readyLabel =
    activeOperation === 'purchase' ? 'Purchasing…' : `Buy for ${price}`;
  const labelByStatus = {
    loading: 'Getting the price…',
    ready: readyLabel,
    unreachable: 'Buy',
  };
  return (
    <Footer>
      {renderMessage()}
      <Button
        label={labelByStatus[priceStatus]}
        isDisabled={priceStatus !== 'ready' || activeOperation === 'restore'}
        isLoading={priceStatus === 'loading' || activeOperation === 'purchase'}
        onPress={purchase.purchaseUnlock}
      />
      <Button
        label="Restore purchase"
        variant="plain"
        isSmall
        isDisabled={activeOperation === 'purchase'}
        isLoading={activeOperation === 'restore'}
        onPress={purchase.restorePurchase}
      />
    </Footer>
  );
}
