import * as v from 'valibot';
import { URL } from 'whatwg-url-minimum';
import type { Result } from '../../types/result';
import { createFailure } from '../../utils/result';
import { UNPRINTABLE_CHARACTER } from '../../utils/schemas';
import { removeInvisibleMarks } from '../../utils/text';
import { itemSchema, type Item, type ItemKind } from '../items/item';
import { normalizeTarget, RULES_BY_KIND } from '../items/itemKinds';
import { encodeUrl } from '../items/targets/urlEncoding';
import { normalizeWebUrl } from '../items/targets/webUrl';

const editedItemSchema = v.object({
  kind: v.picklist(Object.keys(RULES_BY_KIND) as ItemKind[]),
  target: v.string(),
});

// The URL parser is slow, and only the origin can make a URL unparsable, so it sees no more.
const ORIGIN = /^(?:[a-z]+:\/\/)?[^/?#]*/i;
/** An origin without a port, a user name or an IPv6 address. */
const PLAIN_ORIGIN = /^https?:\/\/[\w.-]+$/;

function getOrigin(url: string): string {
  return ORIGIN.exec(url)?.[0] ?? '';
}

/** Returns whether the app could have written the item's target. */
function hasAppWrittenTarget({ kind, target }: Item): boolean {
  if (kind !== 'web') {
    return target === null || target === target.trim();
  }
  const origin = getOrigin(target);
  return PLAIN_ORIGIN.test(origin) || URL.canParse(origin);
}

/** No form shows which link was taken, so the words after a space stay part of the path. */
function normalizeEditedWebUrl(input: string): Result<string> {
  const url = removeInvisibleMarks(input).trim();
  if (UNPRINTABLE_CHARACTER.test(url)) {
    return createFailure('This link has an unprintable character.');
  }
  const origin = getOrigin(url);
  const originResult = normalizeWebUrl(origin);
  return originResult.ok
    ? encodeUrl(
        originResult.value + url.slice(origin.length).replace(/^\//, ''),
      )
    : originResult;
}

/** Returns `item` with its target normalized like a typed one, or removed so that the schema refuses it. */
function normalizeEditedTarget(item: unknown): unknown {
  if (!v.is(editedItemSchema, item)) {
    return item;
  }
  const targetResult =
    item.kind === 'web'
      ? normalizeEditedWebUrl(item.target)
      : normalizeTarget(item.kind, item.target);
  return { ...item, target: targetResult.ok ? targetResult.value : null };
}

/**
 * A target that the app wrote stays unchanged, whatever the rules for typed input are now. Only one
 * that was edited by hand is normalized.
 */
export function parseBackupItem(
  json: unknown,
): v.SafeParseResult<typeof itemSchema> {
  const parseResult = v.safeParse(itemSchema, json, { abortEarly: true });
  return parseResult.success && hasAppWrittenTarget(parseResult.output)
    ? parseResult
    : v.safeParse(itemSchema, normalizeEditedTarget(json), {
        abortEarly: true,
      });
}
