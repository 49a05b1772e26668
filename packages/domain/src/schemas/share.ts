import * as z from 'zod';
import { normalisePermitId, normaliseShareCode, SHARE_CODE } from '../rules/share';
import { instantSchema } from './common';

export const shareCodeSchema = z.object({
  code: z.string(),
  expiresAt: instantSchema,
  usesLeft: z.int(),
});
export type ShareCode = z.infer<typeof shareCodeSchema>;

export const redemptionSchema = z.object({
  code: z
    .string()
    .max(40)
    .overwrite(normaliseShareCode)
    .regex(new RegExp(`^\\d{${SHARE_CODE.digits}}$`), 'shareCode'),
  permitId: z.string().max(80).overwrite(normalisePermitId).min(1, 'required'),
});
export type Redemption = z.infer<typeof redemptionSchema>;

export const sharingSchema = z.object({
  /** The codes that still work. */
  codes: z.array(shareCodeSchema),
  holders: z.array(
    z.object({
      userId: z.string(),
      name: z.string(),
      email: z.string(),
      companyName: z.string(),
      since: instantSchema,
    }),
  ),
});
export type Sharing = z.infer<typeof sharingSchema>;
