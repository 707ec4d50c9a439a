import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { DEFAULT_PRESET } from '../../constants/presets';
import type { City } from '../../types/catalog';
import type { IconColors } from '../../types/icon';
import { sanitizeText, truncateText } from '../../utils/text';
import { findBrandByUrl } from '../icons/brands';
import { findCatalogAppByTarget } from './catalog';
import { getDefaultIcon } from './defaultIcon';
import type { Item, ItemDraft, ItemKind, LaunchKind } from './item';
import { getDisplayHost } from './launchTarget';

/** A date tile has only the fields that every kind has. */
type CommonFields = Omit<Extract<ItemDraft, { kind: 'dateTile' }>, 'kind'>;

export function deriveTitle(name: string): string {
  return truncateText(sanitizeText(name), MAX_TITLE_LENGTH);
}

function createCommonFields(
  kind: ItemKind,
  name: string,
  preset: IconColors,
  target: string | null = null,
): CommonFields {
  const title = deriveTitle(name);
  return {
    title,
    target: null,
    ...getDefaultIcon({ kind, title, target }, preset),
    colorsBeforeUniform: null,
    cityId: null,
    countdownDate: null,
    sourceItemId: null,
  };
}

/** `target` is normalized. */
function createLaunchDraft(
  kind: LaunchKind,
  name: string,
  target: string,
  preset: IconColors,
): ItemDraft {
  return { kind, ...createCommonFields(kind, name, preset, target), target };
}

export function createAppDraft(
  name: string,
  target: string,
  preset: IconColors,
): ItemDraft {
  const title =
    name.trim() ||
    findCatalogAppByTarget(target)?.title ||
    target.slice(0, target.indexOf(':'));
  return createLaunchDraft('app', title, target, preset);
}

export function createWebDraft(
  title: string,
  url: string,
  preset: IconColors,
): ItemDraft {
  return createLaunchDraft(
    'web',
    title.trim() || findBrandByUrl(url)?.title || getDisplayHost(url),
    url,
    preset,
  );
}

export function createAutomationDraft(
  automationName: string,
  preset: IconColors,
): ItemDraft {
  return createLaunchDraft(
    'automation',
    automationName,
    automationName,
    preset,
  );
}

export function createDateDraft(preset: IconColors): ItemDraft {
  return { kind: 'dateTile', ...createCommonFields('dateTile', '', preset) };
}

export function createClockDraft(city: City, preset: IconColors): ItemDraft {
  return {
    kind: 'clockTile',
    ...createCommonFields('clockTile', city.name, preset),
    cityId: city.id,
  };
}

export function createCountdownDraft(
  title: string,
  countdownDate: string,
  preset: IconColors,
): ItemDraft {
  return {
    kind: 'countdownTile',
    ...createCommonFields('countdownTile', title, preset),
    countdownDate,
  };
}

export function createGapDraft(): ItemDraft {
  return {
    kind: 'spacer',
    ...createCommonFields('spacer', '', DEFAULT_PRESET),
  };
}

export function createReusedDraft(source: Item): ItemDraft {
  const { id, ...fields } = source;
  return { ...fields, sourceItemId: id };
}
