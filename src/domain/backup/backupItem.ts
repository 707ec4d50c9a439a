import * as v from 'valibot';
import { URL } from 'whatwg-url-minimum';
import { itemSchema, type Item, type ItemKind } from '../items/item';
import { normalizeTarget, RULES_BY_KIND } from '../items/itemKinds';
import { findPastedLink } from '../items/targets/webUrl';

const editedItemSchema = v.object({
  kind: v.picklist(Object.keys(RULES_BY_KIND) as ItemKind[]),
  target: v.nullable(v.string()),
});

/** Returns whether the app could have written the item's target. */
function hasAppWrittenTarget(item: Item): boolean {
  const { kind, target } = item;
  return kind === 'web'
    ? // Only the origin can make a stored URL unparsable, and a long path is slow to parse.
      URL.canParse(target.split('/', 3).join('/'))
    : target === null || target === target.trim();
}

/** Returns `item` with its target normalized like a typed one, or removed so that the schema refuses it. */
function normalizeEditedTarget(item: unknown): unknown {
  if (!v.is(editedItemSchema, item)) {
    return item;
  }
  const input = item.target ?? '';
  // No form shows which link was taken, so the words after a space stay part of it.
  const wholeLink =
    item.kind === 'web' ? findPastedLink(input)?.extendedUrl : null;
  const targetResult = normalizeTarget(item.kind, wholeLink ?? input);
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
