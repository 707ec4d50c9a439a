import * as v from 'valibot';
import { isoDateTimeSchema } from '../../utils/schemas';

export const entitlementSchema = v.object({
  trialStart: isoDateTimeSchema,
  purchased: v.boolean(),
  transactionId: v.nullable(v.string()),
  lastVerified: isoDateTimeSchema,
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
