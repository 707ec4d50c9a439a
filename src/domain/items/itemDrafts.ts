import { DEFAULT_PRESET } from '../../constants/presets';
import type { City } from '../../types/catalog';
import type { IconColors } from '../../types/icon';
import { getDefaultIcon } from './defaultIcon';
import { deriveTitle, getDefaultTitle } from './defaultTitle';
import type { Item, ItemDraft, ItemKind, LaunchTarget } from './item';

/** A date tile has only the fields that every kind has. */
type CommonFields = Omit<Extract<ItemDraft, { kind: 'dateTile' }>, 'kind'>;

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

/** `target` is normalized. A blank `title` gives the target's default title. */
export function createLaunchDraft(
  { kind, target }: LaunchTarget,
  title: string,
  preset: IconColors,
): ItemDraft {
  const name = title.trim() || getDefaultTitle(kind, target);
  return { kind, ...createCommonFields(kind, name, preset, target), target };
}

export function createAppDraft(
  title: string,
  target: string,
  preset: IconColors,
): ItemDraft {
  return createLaunchDraft({ kind: 'app', target }, title, preset);
}

export function createWebDraft(
  title: string,
  url: string,
  preset: IconColors,
): ItemDraft {
  return createLaunchDraft({ kind: 'web', target: url }, title, preset);
}

export function createAutomationDraft(
  automationName: string,
  preset: IconColors,
): ItemDraft {
  return createLaunchDraft(
    { kind: 'automation', target: automationName },
    '',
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
