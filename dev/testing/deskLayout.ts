import { DEFAULT_PRESET } from '../../src/constants/presets';
import { createLaunchDraft } from '../../src/domain/items/itemDrafts';
import {
  createItem,
  createLayoutRecord,
  replaceItems,
} from '../../src/domain/layouts/layoutRecord';
import { TEST_TIMESTAMP } from './testTime';

/** Returns a new item's draft, with its default icon, and its default title unless `title` is given. */
export function createDraft(kind, target, title = '') {
  return createLaunchDraft({ kind, target }, title, DEFAULT_PRESET);
}

/** Returns the layout "Desk", with an item for each of `drafts`. */
export function createDeskRecord(drafts, layoutSettings = {}) {
  const { layout, items } = replaceItems(
    createLayoutRecord('Desk', new Date(TEST_TIMESTAMP).toISOString()),
    drafts.map(createItem),
  );
  return { layout: { ...layout, ...layoutSettings }, items };
}
