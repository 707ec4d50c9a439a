import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Footer } from '../../components/Footer';
import {
  getPurchaseProblemMessage,
  STORE_NAME_BY_PLATFORM,
} from '../../domain/purchaseMessages';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

export function PurchaseControls(): ReactElement {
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
    return isAwaitingApproval ? (
      <Callout
        tone="warning"
        message="Waiting for approval. Pegboard unlocks by itself once the purchase goes through."
      />
    ) : null;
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
