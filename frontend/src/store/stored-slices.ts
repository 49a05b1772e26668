import {
  FIRST_PART,
  idSchema,
  partSummarySchema,
  permitDetailsSchema,
  permitSchema,
  revisedConditionSchema,
  tripEventSchema,
  tripModeSchema,
  userSchema,
} from '@otn/domain';
import { upgradeGuidance, type GuidanceState } from '@otn/guidance';
import * as z from 'zod';
import { settingsSlice } from './slices/settings.slice';

/** Format 1 knew no route parts. Whatever names none belongs to a permit's only one. */
const partId = idSchema.default(FIRST_PART.id);

const storedPermit = permitSchema.extend({
  changedIn: permitSchema.shape.changedIn.default({}),
  partCount: z.int().default(1),
  revoked: z.boolean().optional(),
});

const detailsOfAnyFormat = permitDetailsSchema
  .omit({ permit: true, partId: true })
  .partial({ parts: true, vehicleProfile: true, vehicleEdit: true })
  .extend({ updatedAt: z.string() });

/** What the server can send again is left out where it is damaged, and the rest is kept. */
const readable = <Item>(item: z.ZodType<Item>) =>
  z
    .record(z.string(), item.optional().catch(undefined))
    .transform(
      (all) =>
        Object.fromEntries(Object.entries(all).filter(([, value]) => value)) as Record<
          string,
          Item
        >,
    );

const permits = z
  .object({ byId: readable(storedPermit).nullable(), details: readable(detailsOfAnyFormat) })
  .transform(({ byId, details }) => {
    const upgraded = Object.entries(details).map(([id, stored]) => {
      const { vehicleProfile = null, vehicleEdit = null, ...rest } = stored;
      const { lengthM = 0, status } = byId?.[id] ?? {};
      const driven = status === 'completed';
      const only = { ...FIRST_PART, lengthM, vehicleProfile, vehicleEdit, driven };
      return [id, { ...rest, parts: rest.parts ?? [only] }] as const;
    });
    return { byId, details: Object.fromEntries(upgraded) };
  });

const copy = z.looseObject({
  revision: z.int(),
  parts: z
    .array(partSummarySchema.partial({ lengthM: true, vehicleProfile: true }))
    .default([FIRST_PART]),
  corridorPath: z.string(),
  uncovered: z.array(z.looseObject({ partId })),
  documentIds: z.array(z.string()),
  files: z.record(z.string(), z.number()),
});

const trip = z.looseObject({
  id: idSchema,
  permitId: z.string(),
  revision: z.int(),
  partId,
  mode: tripModeSchema,
  endedAt: z.string().nullable(),
  endedEarly: z.boolean().default(false),
  guidance: z
    .looseObject({})
    .transform((state) => upgradeGuidance(state as unknown as GuidanceState)),
  events: z.array(tripEventSchema),
  announcedIds: z.array(idSchema),
  conditions: z.array(revisedConditionSchema),
});

/** The content of an unsent item is for the server to judge, whose refusal the user is shown. */
const unsent = z
  .looseObject({ id: z.string(), kind: z.string(), permitId: z.string() })
  .transform((item) => (item.kind === 'vehicleEdit' ? { partId: FIRST_PART.id, ...item } : item));

/**
 * Checks a slice as any released format stored it, and gives it in the present one. A user's slices
 * are read only when they sign in, so these must take the present format too.
 */
export const STORED_SLICES = {
  account: z.looseObject({ user: userSchema.nullable() }),
  outbox: z.looseObject({ records: z.array(unsent), edits: z.array(unsent) }),
  trip: z.looseObject({
    latest: trip.nullable(),
    arrivals: z.record(z.string(), z.array(idSchema)).default({}),
  }),
  permits,
  offline: z.looseObject({ copies: readable(z.array(copy)) }),
  settings: z
    .looseObject({})
    .transform((stored) => ({ ...settingsSlice.getInitialState(), ...stored })),
  lockout: z.looseObject({ wrongAttempts: z.int() }),
  pace: z.record(z.string(), z.number().positive()),
};
