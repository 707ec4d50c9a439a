import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Footer } from '../../components/screen/Footer';
import { AppText, CONTROL_FONT_SCALE } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout, type CalloutProps } from '../../components/ui/Callout';
import {
  getPurchaseProblemMessage,
  STORE_NAME_BY_PLATFORM,
  type PurchaseProblem,
} from '../../domain/purchase/purchaseMessages';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { formatCount } from '../../utils/text';

const TONE_BY_PROBLEM: Record<PurchaseProblem, CalloutProps['tone']> = {
  purchaseFailed: 'error',
  purchaseUnconfirmed: 'warning',
  restoreFailed: 'error',
  nothingToRestore: 'warning',
};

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

  function retryPrice(): void {
    purchase.clearProblem();
    purchase.loadPrice();
  }

  function renderMessage(): ReactElement | null {
    const isUnreachable = priceStatus === 'unreachable';
    if (problem) {
      return (
        <Callout
          isPinned
          tone={TONE_BY_PROBLEM[problem]}
          message={getPurchaseProblemMessage(problem, platform)}
          actions={
            isUnreachable
              ? [{ label: 'Get the price', onPress: retryPrice }]
              : []
          }
        />
      );
    }
    if (isAwaitingApproval) {
      return (
        <Callout
          isPinned
          tone="warning"
          message="Waiting for approval. Pegboard unlocks by itself once it’s approved. If it’s declined, you aren’t charged."
        />
      );
    }
    if (isUnreachable) {
      return (
        <Callout
          isPinned
          tone="error"
          message={`Couldn’t reach ${STORE_NAME_BY_PLATFORM[platform]} for the price. Check your connection.`}
          actions={[{ label: 'Retry', onPress: retryPrice }]}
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

  const isPriceLoading =
    priceStatus === 'unrequested' || priceStatus === 'loading';

  function getBuyLabel(): string {
    if (activeOperation === 'purchase') {
      return 'Purchasing…';
    }
    if (isPriceLoading) {
      return 'Getting the price…';
    }
    return price === null ? 'Buy' : `Buy for ${price}`;
  }

  return (
    <Footer>
      <View style={styles.message}>{renderMessage()}</View>
      <Button
        label={getBuyLabel()}
        isDisabled={priceStatus !== 'ready' || activeOperation === 'restore'}
        isLoading={isPriceLoading || activeOperation === 'purchase'}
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

const styles = StyleSheet.create({
  message: { marginBottom: 4 },
});
