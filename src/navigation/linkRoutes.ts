import { findRecord, findRecordByItemId } from '../domain/layouts/library';
import { parseAppLink } from '../domain/widgets/appLink';
import type { Stores } from '../stores/loadStores';
import type { RouteParams } from '../types/navigation';

type Route = {
  [Name in keyof RouteParams]: { name: Name; params?: RouteParams[Name] };
}[keyof RouteParams];

const PAYWALL_ROUTE: Route = { name: 'Paywall' };

/** Returns the route that `url` opens above the layouts list, or null for the list itself. */
export function resolveLinkRoute(
  url: string,
  { layouts, entitlement }: Stores,
): Route | null {
  const link = parseAppLink(url);
  const { records } = layouts.getState();
  const guardEditor = (route: Route): Route =>
    entitlement.requireEditAccess() ? route : PAYWALL_ROUTE;

  if (link.type === 'layout' && findRecord(records, link.layoutId)) {
    return guardEditor({
      name: 'LayoutEditor',
      params: { layoutId: link.layoutId },
    });
  }
  if (link.type === 'item' && findRecordByItemId(records, link.itemId)) {
    return guardEditor({
      name: 'ItemEditor',
      params: { itemId: link.itemId, hasOpenFailed: link.hasOpenFailed },
    });
  }
  return link.type === 'paywall' &&
    !entitlement.getState().entitlement.purchased
    ? PAYWALL_ROUTE
    : null;
}
