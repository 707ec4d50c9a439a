import type { CatalogApp } from '../../types/catalog';
import { createSearch } from '../search/searchIndex';
import type { LaunchKind } from './item';
import { RULES_BY_KIND } from './itemKinds';

/** The launchable kinds that have no tab of their own in Add item. */
export type ActionKind = Exclude<LaunchKind, 'app' | 'web' | 'automation'>;

const KEYWORDS_BY_KIND: Record<ActionKind, string[]> = {
  call: ['phone', 'telephone', 'dial'],
  message: ['messages', 'text', 'sms'],
  email: ['mail', 'write', 'compose'],
  directions: ['navigate', 'navigation', 'route', 'maps', 'address'],
};

export const ACTION_KINDS = Object.keys(KEYWORDS_BY_KIND) as ActionKind[];

const SUBSTITUTE_KIND_BY_APP_ID: Partial<Record<string, LaunchKind>> = {
  phone: 'call',
  messages: 'message',
  safari: 'web',
};

export function isActionKind(kind: LaunchKind): kind is ActionKind {
  return Object.hasOwn(KEYWORDS_BY_KIND, kind);
}

/** A blank query returns every action. */
export const searchActions = createSearch(() =>
  ACTION_KINDS.map(kind => ({
    value: kind,
    names: [RULES_BY_KIND[kind].name],
    keywords: KEYWORDS_BY_KIND[kind],
  })),
);

/** Returns the kind to offer first for an iOS app that has no public scheme. */
export function getSubstituteKind(app: CatalogApp): LaunchKind {
  return SUBSTITUTE_KIND_BY_APP_ID[app.id] ?? 'automation';
}
