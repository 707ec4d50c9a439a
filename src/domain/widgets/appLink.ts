export type AppLink =
  | { type: 'layouts' }
  | { type: 'paywall' }
  | { type: 'layout'; layoutId: string }
  | { type: 'item'; itemId: string; hasOpenFailed: boolean };

const APP_LINK =
  /^pegboard:\/\/([a-z]+)(?:\/([\w-]+))?\/?(?:\?([^#]*))?(?:#.*)?$/i;

/** Any link that is not recognized leads to the layouts list. */
export function parseAppLink(url: string): AppLink {
  const [, host = '', id, query = ''] = APP_LINK.exec(url.trim()) ?? [];
  const type = host.toLowerCase();
  if (type === 'layout' && id !== undefined) {
    return { type, layoutId: id };
  }
  if (type === 'item' && id !== undefined) {
    return {
      type,
      itemId: id,
      hasOpenFailed: query.split('&').includes('failed=1'),
    };
  }
  return { type: type === 'paywall' ? type : 'layouts' };
}
