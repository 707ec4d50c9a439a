import type { PlatformName } from '../../types/services';

export type PurchaseProblem =
  | 'purchaseFailed'
  | 'purchaseUnconfirmed'
  | 'restoreFailed'
  | 'nothingToRestore';

export const STORE_NAME_BY_PLATFORM: Record<PlatformName, string> = {
  ios: 'the App Store',
  android: 'Google Play',
};

export function getPurchaseProblemMessage(
  problem: PurchaseProblem,
  platform: PlatformName,
): string {
  switch (problem) {
    case 'purchaseFailed':
      return 'The purchase didn’t go through. Try again; you can’t be charged twice.';
    case 'purchaseUnconfirmed':
      return `No answer from ${STORE_NAME_BY_PLATFORM[platform]} yet. If you confirmed the purchase, Pegboard unlocks by itself. If not, try again; you can’t be charged twice.`;
    case 'restoreFailed':
      return `Couldn’t reach ${STORE_NAME_BY_PLATFORM[platform]}. Check your connection and try again.`;
    case 'nothingToRestore':
      return `No purchase to restore. Sign in to the ${
        platform === 'ios' ? 'Apple' : 'Google'
      } Account that bought Pegboard.`;
  }
}
