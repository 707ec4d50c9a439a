import * as v from 'valibot';
import { ANGLE_RANGE } from '../../constants/limits';
import type { IconColors, WidgetBackground } from '../../types/icon';
import { createIntegerSchema, hexColorSchema } from '../../utils/schemas';

const fillEntries = {
  colors: v.pipe(v.array(hexColorSchema), v.minLength(1), v.maxLength(2)),
  angle: createIntegerSchema(ANGLE_RANGE),
};

export const iconColorsEntries = {
  symbolColor: hexColorSchema,
  background: v.object({
    type: v.picklist(['solid', 'gradient', 'none']),
    ...fillEntries,
  }),
};

export const iconColorsSchema: v.GenericSchema<IconColors> =
  v.object(iconColorsEntries);

export const widgetBackgroundSchema: v.GenericSchema<WidgetBackground> =
  v.variant('type', [
    v.object({ type: v.picklist(['system', 'transparent']) }),
    v.object({ type: v.picklist(['solid', 'gradient']), ...fillEntries }),
  ]);
