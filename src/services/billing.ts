import type { Billing, BillingResult } from '../types/services';
import NativeBilling, { type NativeBillingResult } from './specs/NativeBilling';

function toBillingResult({
  status,
  transactionId,
}: NativeBillingResult): BillingResult {
  return {
    status: status as BillingResult['status'],
    purchased: status === 'purchased',
    transactionId: transactionId ?? null,
  };
}

export const billing: Billing = {
  getPrice: () => NativeBilling.getPrice(),
  purchase: () => NativeBilling.purchase().then(toBillingResult),
  restore: () => NativeBilling.restore().then(toBillingResult),
  checkEntitlement: () =>
    NativeBilling.checkEntitlement().then(toBillingResult),
  subscribeToTransactions(listener) {
    const subscription = NativeBilling.onTransaction(result =>
      listener(toBillingResult(result)),
    );
    return () => subscription.remove();
  },
};
