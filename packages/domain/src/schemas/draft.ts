import * as z from 'zod';
import { LIMITS } from '../limits';
import { checkSchema, confirmationSchema, routeTextSchema, type Check } from './checks';
import { idSchema, latLonSchema } from './common';
import { FIRST_PART, partHeadSchema, type PartHead } from './part';
import { coverSheetSchema } from './permit';
import { conditionSchema } from './route';
import { axleSchema, dimensionsSchema } from './vehicle';

/** The line from one via point to the next, both ends included. */
export const legSchema = z.object({
  /** A `gap` joins two imported pieces and has to be routed or confirmed. */
  kind: z.enum(['routed', 'freehand', 'imported', 'gap']),
  points: z.array(latLonSchema).min(2).max(LIMITS.routePoints),
  /** The dispatcher has accepted this leg's gap or long straight piece. */
  confirmed: z.boolean(),
});
export type Leg = z.infer<typeof legSchema>;

export const draftRouteSchema = z.object({
  /** A junction that is the only point so far has a size, since no carriageway is chosen yet. */
  vias: z.array(latLonSchema.extend({ radiusM: z.number().optional() })).max(LIMITS.viaPoints),
  /** One fewer than `vias`. */
  legs: z.array(legSchema).max(LIMITS.viaPoints),
});
export type DraftRoute = z.infer<typeof draftRouteSchema>;

/** A place on the ground and the direction in which the route passed it. */
const anchorSchema = latLonSchema.extend({ headingDeg: z.number().min(0).max(360) });

/** Without one of these a condition still looks whole, and asks less than the permit does. */
export const OWED_FIELDS = ['endChainageM', 'speedLimitKmh'] as const;

export const draftConditionSchema = conditionSchema.omit({ order: true }).extend({
  /**
   * The one part that it lies on, or those that a general condition holds for. Without any, a
   * general condition holds for all parts, and the part of an unplaced one is not known yet.
   */
  partIds: z.array(idSchema).min(1).max(LIMITS.parts).optional(),
  /** `unplaced` has text but no place yet; `offRoute` was left behind when the route changed. */
  placement: z.enum(['placed', 'unplaced', 'offRoute']),
  /** With `lat` and `lon`, what finds the place again on a changed route. */
  headingDeg: anchorSchema.shape.headingDeg.optional(),
  /** Where a stretch ends. Without it, the stretch keeps its length. */
  endAnchor: anchorSchema.optional(),
  /** Letters and digits before it on `sourcePage`. Permits repeat one sentence for many places. */
  sourceOffset: z.int().min(0).optional(),
  /** A fingerprint of the words and rules that a person confirmed. */
  rulesConfirmed: z.string().max(40).optional(),
  /** The permit's words for its place, such as "A6, km 568,4 - 568,6". */
  placeWords: z.string().max(LIMITS.conditionChars).optional(),
  /** From an imported table, such as "km 43,2". It helps a person find the place. */
  roadMarker: z.string().max(LIMITS.lineChars).optional(),
  /** What a table's row says of a place that it could not be given, until a person places it. */
  stated: z
    .object({ chainageM: z.number(), endChainageM: z.number(), position: latLonSchema })
    .partial()
    .optional(),
  /** A row's cells that were not taken, as written. Release waits while such a value is lacking. */
  owed: z.partialRecord(z.enum(OWED_FIELDS), z.string().max(LIMITS.lineChars)).optional(),
});
export type DraftCondition = z.infer<typeof draftConditionSchema>;

/** A vehicle as far as it is known. Release holds it to `approvedVehicleSchema`. */
export const draftVehicleSchema = dimensionsSchema
  .partial()
  .extend({ axles: z.array(axleSchema.partial({ loadT: true })).max(LIMITS.axles) });
export type DraftVehicle = z.infer<typeof draftVehicleSchema>;

export const draftPartSchema = partHeadSchema.extend({
  vehicle: draftVehicleSchema,
  route: draftRouteSchema,
  /** The permit's words for the route, which any line is checked against. */
  routeText: routeTextSchema.optional(),
});
export type DraftPart = z.infer<typeof draftPartSchema>;

/** Raise it when a draft gains something that an older editor would lose by saving. */
export const DRAFT_FORMAT = 2;

const hasUniqueIds = (parts: PartHead[]) =>
  new Set(parts.map(({ id }) => id)).size === parts.length;

/** A dispatcher's working copy. Drivers see none of it until it is released as a revision. */
export const draftSchema = z.strictObject({
  format: z.literal(DRAFT_FORMAT),
  cover: coverSheetSchema,
  permitDocumentId: idSchema.nullable(),
  /** In the order of driving. */
  parts: z.array(draftPartSchema).min(1).max(LIMITS.parts).refine(hasUniqueIds, 'duplicateId'),
  conditions: z.array(draftConditionSchema).max(LIMITS.conditions),
  /** What was read from the PDF by machine. A new version brings a check for each removed condition too. */
  checks: z.array(checkSchema).max(3 * LIMITS.conditions),
  /** By condition ID. The server keeps it, and ignores what is sent. */
  confirmations: z.record(idSchema, confirmationSchema),
});
export type Draft = z.infer<typeof draftSchema>;

/** Format 1 had no number, and the vehicle and route of its only part in place of `parts`. */
const firstFormatSchema = z.object({
  ...draftSchema.omit({ format: true, parts: true, checks: true, confirmations: true }).shape,
  ...draftPartSchema.pick({ vehicle: true, route: true }).shape,
  /** Fields read by machine that no person had confirmed, such as `cover.number`. */
  unchecked: z.array(z.string()),
  format: z.undefined().optional(),
});

function fromFirstFormat(stored: z.infer<typeof firstFormatSchema>): Draft {
  const { vehicle, route, unchecked, ...rest } = stored;
  const checks = (['cover', 'vehicle'] as const)
    .filter((kind) => unchecked.some((field) => field.startsWith(kind)))
    .map((kind): Check => ({
      id: kind,
      kind,
      source: [],
      doubts: [],
      done: false,
      ...(kind === 'vehicle' && { partIds: [FIRST_PART.id] }),
    }));
  const conditions = rest.conditions.map((condition) =>
    condition.general ? condition : { ...condition, partIds: [FIRST_PART.id] },
  );
  return {
    ...rest,
    format: DRAFT_FORMAT,
    parts: [{ ...FIRST_PART, vehicle, route }],
    conditions,
    checks,
    confirmations: {},
  };
}

/** Reads a draft of any released format. */
export const storedDraftSchema = z
  .discriminatedUnion('format', [draftSchema, firstFormatSchema])
  .transform((draft) => (draft.format === undefined ? fromFirstFormat(draft) : draft));

/** Saving names the version that was edited; a stale one is a 409 `conflict`. */
export const versionedDraftSchema = z.object({ version: z.int(), draft: storedDraftSchema });
export type VersionedDraft = z.infer<typeof versionedDraftSchema>;

export const releaseRequestSchema = z.object({
  version: z.int(),
  allConditionsTransferred: z.literal(true),
});

export const emptyPart = (head: PartHead): DraftPart => ({
  ...head,
  vehicle: { axles: [] },
  route: { vias: [], legs: [] },
});

export function emptyDraft(): Draft {
  return {
    format: DRAFT_FORMAT,
    cover: {
      title: '',
      number: '',
      authority: '',
      haulier: '',
      validFrom: null,
      validTo: null,
      timeZone: 'Europe/Berlin',
      startAddress: '',
      endAddress: '',
      loadDescription: '',
    },
    permitDocumentId: null,
    parts: [emptyPart(FIRST_PART)],
    conditions: [],
    checks: [],
    confirmations: {},
  };
}
