import type { Result } from '../../types/result';
import type { PlatformName } from '../../types/services';
import { createSuccess } from '../../utils/result';
import type { SymbolName } from '../icons/symbols';
import type {
  Item,
  ItemDraft,
  ItemKind,
  LaunchKind,
  LaunchTarget,
  LiveKind,
} from './item';
import { normalizeAppUrl } from './targets/appUrl';
import {
  buildAutomationUrl,
  normalizeAutomationName,
} from './targets/automation';
import { buildDirectionsUrl, normalizeDestination } from './targets/directions';
import { buildEmailUrl, normalizeEmailAddress } from './targets/emailAddress';
import {
  buildPhoneUrl,
  normalizeCallNumber,
  normalizeMessageNumber,
} from './targets/phoneNumber';
import type { TargetNormalizer } from './targets/targetInput';
import { normalizeWebUrl } from './targets/webUrl';

interface TargetRules {
  normalizeInput: TargetNormalizer;
  buildLaunchUrl(target: string, platform: PlatformName): string;
}

interface KindRules<Kind extends ItemKind> {
  /** The kind's name for the user. */
  name: string;
  /** Null starts an item with its title's initial. */
  defaultSymbol: SymbolName | null;
  /** The preset of a new item. Without one, it takes its brand's colors or its layout's preset. */
  defaultPresetId?: string;
  /** A live tile shows a value that changes with time, in place of its symbol. */
  isLive: Kind extends LiveKind ? true : false;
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
  call: {
    name: 'Call',
    defaultSymbol: 'phone',
    defaultPresetId: 'forest',
    isLive: false,
    target: {
      normalizeInput: normalizeCallNumber,
      buildLaunchUrl: number => buildPhoneUrl('tel', number),
    },
  },
  message: {
    name: 'Message',
    defaultSymbol: 'message',
    defaultPresetId: 'ocean',
    isLive: false,
    target: {
      normalizeInput: normalizeMessageNumber,
      buildLaunchUrl: number => buildPhoneUrl('sms', number),
    },
  },
  email: {
    name: 'Email',
    defaultSymbol: 'email',
    defaultPresetId: 'sunset',
    isLive: false,
    target: {
      normalizeInput: normalizeEmailAddress,
      buildLaunchUrl: buildEmailUrl,
    },
  },
  directions: {
    name: 'Directions',
    defaultSymbol: 'navigation-variant',
    defaultPresetId: 'lagoon',
    isLive: false,
    target: {
      normalizeInput: normalizeDestination,
      buildLaunchUrl: buildDirectionsUrl,
    },
  },
  dateTile: {
    name: 'Date and week',
    defaultSymbol: 'calendar',
    defaultPresetId: 'graphite',
    isLive: true,
    target: null,
  },
  clockTile: {
    name: 'World clock',
    defaultSymbol: 'clock-outline',
    defaultPresetId: 'midnight',
    isLive: true,
    target: null,
  },
  countdownTile: {
    name: 'Countdown',
    defaultSymbol: 'timer-sand',
    defaultPresetId: 'sunset',
    isLive: true,
    target: null,
  },
  spacer: { name: 'Gap', defaultSymbol: null, isLive: false, target: null },
};

export function isLiveTile(kind: ItemKind): kind is LiveKind {
  return RULES_BY_KIND[kind].isLive;
}

export const LIVE_KINDS = (Object.keys(RULES_BY_KIND) as ItemKind[]).filter(
  isLiveTile,
);

/** The value is null for a kind that has no target. */
export function normalizeTarget(
  kind: LaunchKind,
  input: string,
): Result<string>;
export function normalizeTarget(
  kind: ItemKind,
  input: string,
): Result<string | null>;
export function normalizeTarget(
  kind: ItemKind,
  input: string,
): Result<string | null> {
  return (
    RULES_BY_KIND[kind].target?.normalizeInput(input) ?? createSuccess(null)
  );
}

/** The rules for typed input never apply to the target that `storedItem` already has. */
export function normalizeChangedTarget(
  storedItem: Pick<Item, 'kind' | 'target'>,
  kind: LaunchKind,
  input: string,
): Result<string> {
  return kind === storedItem.kind && input === storedItem.target
    ? createSuccess(input)
    : normalizeTarget(kind, input);
}

/** Returns the URL that a tap on the item opens, or null for a kind that has no target. */
export function getLaunchUrl(
  item: LaunchTarget,
  platform: PlatformName,
): string;
export function getLaunchUrl(
  item: Pick<ItemDraft, 'kind' | 'target'>,
  platform: PlatformName,
): string | null;
export function getLaunchUrl(
  { kind, target }: Pick<ItemDraft, 'kind' | 'target'>,
  platform: PlatformName,
): string | null {
  const rules = RULES_BY_KIND[kind].target;
  return rules === null || target === null
    ? null
    : rules.buildLaunchUrl(target, platform);
}
