import type { IconColors } from '../../types/icon';
import type { Result } from '../../types/result';
import { createSuccess } from '../../utils/result';
import { copyIconColors, haveEqualColors } from '../icons/presets';
import { findCatalogAppByTarget } from './catalog';
import { findCity } from './cities';
import { getDefaultIcon } from './defaultIcon';
import { deriveTitle, getDefaultTitle } from './defaultTitle';
import type { Item, ItemIcon, LaunchTarget } from './item';
import { normalizeTitle } from './itemInput';
import { normalizeChangedTarget } from './itemKinds';
import { replaceTarget } from './itemRepair';
import { getDisplayHost } from './targets/webUrl';

/** What the user typed or chose in the item editor. An absent field was not touched. */
export interface ItemEdits {
  titleInput?: string;
  /** Its `target` is not normalized yet. */
  targetInput?: LaunchTarget;
  cityId?: string;
  countdownDate?: string;
  /** Applies before `symbol` and `colors`. */
  isIconReset?: boolean;
  symbol?: string;
  colors?: IconColors;
}

interface EditedItem {
  /** Always valid: a field whose input has an error keeps its stored value. */
  item: Item;
  titleResult: Result<unknown>;
  targetResult: Result<unknown>;
}

/** Applies the target, city or date, whichever the item's kind has. */
function applyContentEdits(
  item: Item,
  { targetInput, cityId, countdownDate }: ItemEdits,
): Result<Item> {
  if (item.kind === 'clockTile' && cityId !== undefined) {
    return createSuccess({ ...item, cityId });
  }
  if (item.kind === 'countdownTile' && countdownDate !== undefined) {
    return createSuccess({ ...item, countdownDate });
  }
  if (targetInput === undefined) {
    return createSuccess(item);
  }
  const { kind, target } = targetInput;
  const targetResult = normalizeChangedTarget(item, kind, target);
  return targetResult.ok
    ? createSuccess(replaceTarget(item, { kind, target: targetResult.value }))
    : targetResult;
}

function getItemDefaultTitle(item: Item): string {
  if (item.target !== null) {
    return getDefaultTitle(item.kind, item.target);
  }
  const city = item.cityId === null ? undefined : findCity(item.cityId);
  return city ? deriveTitle(city.name) : '';
}

/** A website that was stored before brands had titles has its host as the default. */
function hasDefaultTitle(item: Item): boolean {
  return (
    item.title === getItemDefaultTitle(item) ||
    (item.kind === 'web' &&
      item.title === deriveTitle(getDisplayHost(item.target)))
  );
}

/** An item without a label takes the initial of its default title. */
function getItemDefaultIcon(item: Item, preset: IconColors): ItemIcon {
  const title = item.title || getItemDefaultTitle(item);
  return getDefaultIcon({ ...item, title }, preset);
}

/** An unlisted scheme in place of a catalog app's is a repair or a deep link for that same app. */
function isSameCatalogApp(stored: Item, edited: Item): boolean {
  return (
    stored.kind === 'app' &&
    edited.kind === 'app' &&
    findCatalogAppByTarget(stored.target) !== undefined &&
    findCatalogAppByTarget(edited.target) === undefined
  );
}

function updateDefaultTitle(stored: Item, edited: Item): string {
  const hasNewContent =
    edited.target !== stored.target || edited.cityId !== stored.cityId;
  return hasNewContent && hasDefaultTitle(stored)
    ? getItemDefaultTitle(edited)
    : stored.title;
}

/** Replaces a default symbol with that of `edited`, and with it the colors if they are default too. */
function updateDefaultIcon(
  stored: Item,
  edited: Item,
  preset: IconColors,
): Item {
  const previousIcon = getItemDefaultIcon(stored, preset);
  if (stored.symbol !== previousIcon.symbol) {
    return edited;
  }
  const icon = getItemDefaultIcon(edited, preset);
  const item = { ...edited, symbol: icon.symbol };
  if (!haveEqualColors(stored.colorsBeforeUniform ?? stored, previousIcon)) {
    return item;
  }
  return stored.colorsBeforeUniform === null
    ? { ...item, ...copyIconColors(icon) }
    : { ...item, colorsBeforeUniform: copyIconColors(icon) };
}

export function resetIcon(item: Item, preset: IconColors): Item {
  return {
    ...item,
    ...getItemDefaultIcon(item, preset),
    colorsBeforeUniform: null,
  };
}

function applyIconEdits(
  item: Item,
  { isIconReset, symbol, colors }: ItemEdits,
  preset: IconColors,
): Item {
  const base = isIconReset ? resetIcon(item, preset) : item;
  return symbol === undefined && colors === undefined
    ? base
    : {
        ...base,
        ...copyIconColors(colors ?? base),
        symbol: symbol ?? base.symbol,
        usesAppIcon: false,
      };
}

/** A default title and a default icon follow the new content; typed and chosen ones stay. */
export function applyItemEdits(
  stored: Item,
  edits: ItemEdits,
  preset: IconColors,
): EditedItem {
  const contentResult = applyContentEdits(stored, edits);
  const edited = contentResult.ok ? contentResult.value : stored;
  const keepsDefaults = isSameCatalogApp(stored, edited);
  const titleResult =
    edits.titleInput === undefined
      ? createSuccess(
          keepsDefaults ? stored.title : updateDefaultTitle(stored, edited),
        )
      : normalizeTitle(edits.titleInput);
  const titledItem = {
    ...edited,
    title: titleResult.ok ? titleResult.value : stored.title,
  };
  return {
    item: applyIconEdits(
      keepsDefaults
        ? titledItem
        : updateDefaultIcon(stored, titledItem, preset),
      edits,
      preset,
    ),
    titleResult,
    targetResult: contentResult,
  };
}
