import * as v from 'valibot';
import { MAX_SYMBOL_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { createTextSchema, idSchema, isoDateSchema } from '../../utils/schemas';
import { iconColorsEntries, iconColorsSchema } from '../icons/iconSchema';
import {
  isStoredAppUrl,
  isStoredEmailAddress,
  isStoredPhoneNumber,
  isStoredText,
  isStoredWebUrl,
} from './targets/storedTarget';

const commonEntries = {
  id: idSchema,
  title: createTextSchema(0, MAX_TITLE_LENGTH),
  target: v.null(),
  /** `parseSymbol` reads it. */
  symbol: v.pipe(v.string(), v.maxLength(MAX_SYMBOL_LENGTH)),
  ...iconColorsEntries,
  /** Android: the installed app's own icon replaces the symbol and colors. */
  usesAppIcon: v.boolean(),
  /** Null unless the current colors are from Uniform Icon Style. */
  colorsBeforeUniform: v.nullable(iconColorsSchema),
  cityId: v.null(),
  countdownDate: v.null(),
  sourceItemId: v.nullable(idSchema),
};

function createTargetSchema(
  isStoredTarget: (target: string) => boolean,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(isStoredTarget, 'target is not valid for this kind of item'),
  );
}

export const itemSchema = v.variant('kind', [
  v.object({
    kind: v.literal('app'),
    ...commonEntries,
    target: createTargetSchema(isStoredAppUrl),
  }),
  v.object({
    kind: v.literal('web'),
    ...commonEntries,
    target: createTargetSchema(isStoredWebUrl),
  }),
  v.object({
    kind: v.literal('automation'),
    ...commonEntries,
    target: createTargetSchema(isStoredText),
  }),
  v.object({
    kind: v.literal('call'),
    ...commonEntries,
    target: createTargetSchema(isStoredPhoneNumber),
  }),
  v.object({
    kind: v.literal('message'),
    ...commonEntries,
    target: createTargetSchema(isStoredPhoneNumber),
  }),
  v.object({
    kind: v.literal('email'),
    ...commonEntries,
    target: createTargetSchema(isStoredEmailAddress),
  }),
  v.object({
    kind: v.literal('directions'),
    ...commonEntries,
    target: createTargetSchema(isStoredText),
  }),
  v.object({ kind: v.literal('dateTile'), ...commonEntries }),
  v.object({
    kind: v.literal('clockTile'),
    ...commonEntries,
    cityId: v.pipe(v.string(), v.maxLength(64)),
  }),
  v.object({
    kind: v.literal('countdownTile'),
    ...commonEntries,
    countdownDate: isoDateSchema,
  }),
  v.object({ kind: v.literal('spacer'), ...commonEntries }),
]);

type OmitId<Variant> = Variant extends unknown ? Omit<Variant, 'id'> : never;

export type Item = v.InferOutput<typeof itemSchema>;
export type ItemKind = Item['kind'];
/** An item that does not belong to a layout yet. */
export type ItemDraft = OmitId<Item>;

/** The kinds that a tap opens. */
export type LaunchKind = Extract<Item, { target: string }>['kind'];
/** The kinds that show a value which changes with time. */
export type LiveKind = Exclude<ItemKind, LaunchKind | 'spacer'>;
export type ItemIcon = Pick<
  Item,
  'symbol' | 'symbolColor' | 'background' | 'usesAppIcon'
>;

/** A normalized target, with the kind that says how to open it. */
export interface LaunchTarget {
  kind: LaunchKind;
  target: string;
}
