import * as v from 'valibot';
import { ANGLE_RANGE, MAX_TITLE_LENGTH } from '../../constants/limits';
import {
  createIntegerSchema,
  createTextSchema,
  hexColorSchema,
  idSchema,
  isoDateSchema,
} from '../../utils/schemas';
import { isValidTarget } from './storedTarget';

const backgroundSchema = v.object({
  type: v.picklist(['solid', 'gradient']),
  colors: v.pipe(v.array(hexColorSchema), v.minLength(1), v.maxLength(2)),
  /** Degrees clockwise: 0 points up and 90 points right. */
  angle: createIntegerSchema(ANGLE_RANGE),
});

/** An item whose target is not checked yet. */
export const itemFieldsSchema = v.pipe(
  v.object({
    id: idSchema,
    kind: v.picklist([
      'app',
      'web',
      'automation',
      'dateTile',
      'clockTile',
      'countdownTile',
    ]),
    title: createTextSchema(0, MAX_TITLE_LENGTH),
    /** A URL, an automation's name, or null for a live tile. */
    target: v.nullable(v.string()),
    symbol: v.pipe(v.string(), v.maxLength(64)),
    symbolColor: hexColorSchema,
    background: backgroundSchema,
    cityId: v.nullable(v.pipe(v.string(), v.maxLength(64))),
    countdownDate: v.nullable(isoDateSchema),
    sourceItemId: v.nullable(idSchema),
  }),
  v.forward(
    v.check(
      item => item.kind !== 'countdownTile' || item.countdownDate !== null,
      'countdownDate is required when kind is countdownTile',
    ),
    ['countdownDate'],
  ),
);

export const itemSchema = v.pipe(
  itemFieldsSchema,
  v.check(
    item => isValidTarget(item.kind, item.target),
    'target is not valid for this kind of item',
  ),
);

export type Item = v.InferOutput<typeof itemSchema>;
export type ItemKind = Item['kind'];

/** An item that does not belong to a layout yet. */
export type ItemDraft = Omit<Item, 'id'>;
