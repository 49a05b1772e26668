import * as z from 'zod';
import { LIMITS } from '../limits';
import { idSchema, instantSchema, latLonSchema, lineSchema } from './common';
import { contactSchema, coverSheetSchema } from './permit';
import { conditionSchema } from './route';
import { dimensionsSchema } from './vehicle';
import { foundPlaceSchema, routeDoubtSchema } from './words';

/** A rectangle on a page of the permit as a viewer shows it, in shares of its width and height. */
export const pageBoxSchema = z.object({
  page: z.int().positive(),
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type PageBox = z.infer<typeof pageBoxSchema>;

/** Why the reader of a permit is not sure of what it read. */
export const READING_DOUBTS = [
  'scanned',
  'missing',
  'differs',
  'application',
  'appliedDates',
  'twoPeriods',
  'expired',
  'numberExists',
  'otherPermit',
  'noConditions',
  'whoseSizes',
  'axleSum',
  'loadUnknown',
  'routeChanged',
  'routeReplaced',
  'lineKept',
  'notPrinted',
  'onlyPrinted',
  'fragment',
  'twoPlaces',
  'outside',
  'placeAbove',
  'noPlace',
  'notPlaced',
  'whichPart',
  'otherPart',
  'placeKept',
  'rulesUnclear',
  'note',
  'picture',
] as const;
export type ReadingDoubt = (typeof READING_DOUBTS)[number];

/** A route as a permit words it. */
export const routeTextSchema = z.object({
  start: z.string().max(LIMITS.conditionChars).optional(),
  words: z.string().max(LIMITS.notesChars),
  end: z.string().max(LIMITS.conditionChars).optional(),
});
export type RouteText = z.infer<typeof routeTextSchema>;

const wordsSchema = z.string().max(LIMITS.notesChars);

/** A value that a new version of the permit states differently, as the two versions have it. */
const differenceSchema = z.object({
  field: z.string().max(40),
  before: wordsSchema,
  after: wordsSchema,
});
export type Difference = z.infer<typeof differenceSchema>;

/** One thing that was read by machine. Release waits until a person has confirmed it. */
export const checkSchema = z.object({
  id: idSchema,
  /** A `leftover` is text among the conditions that became none, a note or a picture. */
  kind: z.enum(['cover', 'vehicle', 'route', 'condition', 'leftover', 'contact']),
  /** The parts of a `vehicle`, or the one of a `route`. */
  partIds: z.array(idSchema).max(LIMITS.parts).optional(),
  conditionId: idSchema.optional(),
  /** Of a `leftover`. */
  words: wordsSchema.optional(),
  contact: contactSchema.optional(),
  source: z.array(pageBoxSchema).max(LIMITS.sourceBoxes),
  doubts: z.array(z.enum(READING_DOUBTS)).max(READING_DOUBTS.length),
  /** The doubted pieces of a `route`. They mean nothing once its length is another. */
  line: z.object({ lengthM: z.number(), doubts: z.array(routeDoubtSchema) }).optional(),
  place: foundPlaceSchema.pick({ doubt: true, choices: true }).optional(),
  /** Against the version before. What was `removed` stays in the draft until that is confirmed. */
  change: z.enum(['added', 'changed', 'removed']).optional(),
  differences: z.array(differenceSchema).max(20).optional(),
  done: z.boolean(),
});
export type Check = z.infer<typeof checkSchema>;

/** Who confirmed a condition as it now stands, or entered it. */
export const confirmationSchema = z.object({
  userId: z.string(),
  name: lineSchema,
  at: instantSchema,
});
export type Confirmation = z.infer<typeof confirmationSchema>;

/** How far the server is with a permit's PDF: its text, its scanned pages, and then its route parts. */
export interface ReadingProgress {
  step: 'pages' | 'scan' | 'routes';
  done: number;
  of: number;
}

/** The answer of `POST /permit-files`. */
export const permitProposalSchema = coverSheetSchema.omit({ title: true }).extend({
  /** Of the loaded run. */
  vehicle: dimensionsSchema.partial(),
  doubts: z.array(z.enum(READING_DOUBTS)),
  parts: z.array(
    z.object({
      label: z.string(),
      loaded: z.boolean(),
      points: z.array(latLonSchema),
      doubts: z.array(routeDoubtSchema.extend({ code: z.string() })),
    }),
  ),
  conditions: z.array(
    conditionSchema
      .pick({ text: true, speedLimitKmh: true, rules: true, sourcePage: true })
      .extend({
        /** A part's label. Null for a general condition, and where the part is not known. */
        part: z.string().nullable(),
        general: z.boolean(),
        placeWords: z.string().optional(),
        chainageM: z.number().nullable(),
        endChainageM: z.number().optional(),
        /** The first reason to look at it. */
        doubt: z.string().optional(),
      }),
  ),
  leftovers: z.array(z.string()),
});
export type PermitProposal = z.infer<typeof permitProposalSchema>;
