import type { Result } from '../../types/result';
import type { PlatformName } from '../../types/services';
import { createSuccess } from '../../utils/result';
import type { SymbolName } from '../icons/symbols';
import type { ItemDraft, ItemKind, LaunchKind } from './item';
import {
  buildAutomationUrl,
  normalizeAppUrl,
  normalizeAutomationName,
  normalizeWebUrl,
} from './launchTarget';

interface TargetRules {
  normalizeInput(input: string): Result<string>;
  buildLaunchUrl(target: string, platform: PlatformName): string;
}

interface KindRules<Kind extends ItemKind> {
  /** The kind's name for the user. */
  name: string;
  /** Null starts an item with its title's initial. */
  defaultSymbol: SymbolName | null;
  /** A live tile shows a value that changes with time, in place of its symbol. */
  isLive: boolean;
  target: Kind extends LaunchKind ? TargetRules : null;
}

export const RULES_BY_KIND: { [Kind in ItemKind]: KindRules<Kind> } = {
  app: {
    name: 'App',
    defaultSymbol: null,
    isLive: false,
    target: { normalizeInput: normalizeAppUrl, buildLaunchUrl: url => url },
  },
  web: {
    name: 'Website',
    defaultSymbol: null,
    isLive: false,
    target: { normalizeInput: normalizeWebUrl, buildLaunchUrl: url => url },
  },
  automation: {
    name: 'Automation',
    defaultSymbol: null,
    isLive: false,
    target: {
      normalizeInput: normalizeAutomationName,
      buildLaunchUrl: buildAutomationUrl,
    },
  },
  dateTile: {
    name: 'Date and week',
    defaultSymbol: 'calendar',
    isLive: true,
    target: null,
  },
  clockTile: {
    name: 'World clock',
    defaultSymbol: 'clock-outline',
    isLive: true,
    target: null,
  },
  countdownTile: {
    name: 'Countdown',
    defaultSymbol: 'timer-sand',
    isLive: true,
    target: null,
  },
  spacer: { name: 'Gap', defaultSymbol: null, isLive: false, target: null },
};

export function isLiveTile(kind: ItemKind): boolean {
  return RULES_BY_KIND[kind].isLive;
}

/** The value is null for a kind that has no target. */
export function normalizeTarget(
  kind: ItemKind,
  input: string,
): Result<string | null> {
  return (
    RULES_BY_KIND[kind].target?.normalizeInput(input) ?? createSuccess(null)
  );
}

/** Returns the URL that a tap on the item opens, or null for a kind that has no target. */
export function getLaunchUrl(
  { kind, target }: Pick<ItemDraft, 'kind' | 'target'>,
  platform: PlatformName,
): string | null {
  const rules = RULES_BY_KIND[kind].target;
  return rules === null || target === null
    ? null
    : rules.buildLaunchUrl(target, platform);
}
