import { MAX_TITLE_LENGTH } from '../../constants/limits';
import type { City } from '../../types/catalog';
import type { IconColors } from '../../types/icon';
import { sanitizeText, truncateText } from '../../utils/text';
import { copyIconColors } from '../icons/presets';
import { findCatalogAppByTarget } from './catalog';
import type { Item, ItemDraft, ItemKind } from './item';
import { getDisplayHost } from './launchTarget';

const DEFAULT_SYMBOL_BY_KIND: Record<ItemKind, string> = {
  app: 'apps',
  web: 'web',
  automation: 'lightning-bolt',
  dateTile: 'calendar',
  clockTile: 'clock-outline',
  countdownTile: 'timer-sand',
};

export function deriveTitle(name: string): string {
  return truncateText(sanitizeText(name), MAX_TITLE_LENGTH);
}

function createDraft(
  kind: ItemKind,
  name: string,
  colors: IconColors,
  fields: Partial<ItemDraft>,
): ItemDraft {
  return {
    kind,
    title: deriveTitle(name),
    target: null,
    symbol: DEFAULT_SYMBOL_BY_KIND[kind],
    ...copyIconColors(colors),
    cityId: null,
    countdownDate: null,
    sourceItemId: null,
    ...fields,
  };
}

/** `target` is normalized. A target that the catalog knows brings its symbol and colors. */
export function createAppDraft(
  name: string,
  target: string,
  preset: IconColors,
): ItemDraft {
  const app = findCatalogAppByTarget(target);
  const symbol = app?.symbol ?? DEFAULT_SYMBOL_BY_KIND.app;
  const title =
    name.trim() || app?.name || target.slice(0, target.indexOf(':'));
  return createDraft('app', title, app ?? preset, { target, symbol });
}

export function createWebDraft(
  title: string,
  url: string,
  preset: IconColors,
): ItemDraft {
  return createDraft('web', title.trim() || getDisplayHost(url), preset, {
    target: url,
  });
}

export function createAutomationDraft(
  automationName: string,
  preset: IconColors,
): ItemDraft {
  return createDraft('automation', automationName, preset, {
    target: automationName,
  });
}

export function createDateDraft(preset: IconColors): ItemDraft {
  return createDraft('dateTile', '', preset, {});
}

export function createClockDraft(city: City, preset: IconColors): ItemDraft {
  return createDraft('clockTile', city.name, preset, { cityId: city.id });
}

export function createCountdownDraft(
  title: string,
  countdownDate: string,
  preset: IconColors,
): ItemDraft {
  return createDraft('countdownTile', title, preset, { countdownDate });
}

export function createReusedDraft(source: Item): ItemDraft {
  const { id, ...fields } = source;
  return { ...fields, sourceItemId: id };
}
