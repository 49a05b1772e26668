import * as z from 'zod';
import { LIMITS } from '../limits';
import { latLonSchema } from './common';
import { routeSectionSchema } from './route';

/** Why a piece of a line may not be what the route's text means. */
export const ROUTE_DOUBTS = [
  'unknownRoad',
  'spelling',
  'unnamedRoad',
  /** A road that the text does not name would make the line much shorter. */
  'shortcut',
  'twoWays',
  'turn',
  'turningBack',
  'junction',
  'manoeuvre',
  'start',
  'end',
  'noLine',
] as const;

export const routeDoubtSchema = z.object({
  code: z.enum(ROUTE_DOUBTS),
  fromM: z.number(),
  toM: z.number(),
  /** The text's words that it is about. For `unnamedRoad` and `shortcut`, the map's. */
  words: z.string().max(LIMITS.lineChars),
});
export type RouteDoubt = z.infer<typeof routeDoubtSchema>;

export const lineFromWordsSchema = z.object({
  /** Empty if no road of the text is on the map. */
  points: z.array(latLonSchema),
  doubts: z.array(routeDoubtSchema),
});
export type LineFromWords = z.infer<typeof lineFromWordsSchema>;

/** Why a place may not be the one that a condition's words mean. */
export const PLACE_DOUBTS = [
  /** Only a section is known, and all of it was taken. */
  'section',
  'passedTwice',
  'kilometre',
  /** The road shares a piece with another, which may or may not be meant. */
  'shared',
  'spelling',
  /** A part of the words was not found on the line. */
  'partly',
  /** It lies on a piece of the line that is in doubt. */
  'line',
] as const;

export const foundPlaceSchema = z.object({
  chainageM: z.number(),
  endChainageM: z.number().optional(),
  doubt: z.enum(PLACE_DOUBTS).optional(),
  /** The section's bridges, or the other times that the line passes the place. */
  choices: z.array(routeSectionSchema),
});
export type FoundPlace = z.infer<typeof foundPlaceSchema>;

/** A whole kilometre of a road's own count, where a line passes it. */
export const roadKilometreSchema = latLonSchema.extend({
  road: z.string(),
  km: z.number(),
  chainageM: z.number(),
});
export type RoadKilometre = z.infer<typeof roadKilometreSchema>;

export const lineCheckSchema = z.object({
  /** The text's roads and junctions in its order. An `unknown` one is not on the map. */
  items: z.array(
    z.object({
      words: z.string(),
      state: z.enum(['driven', 'missing', 'unknown']),
      fromM: z.number().optional(),
    }),
  ),
  /** Where the line leaves the likeliest way along the text's roads, which takes `insteadM`. */
  detours: z.array(z.object({ fromM: z.number(), toM: z.number(), insteadM: z.number() })),
});
export type LineCheck = z.infer<typeof lineCheckSchema>;

/** The answer of `POST /route/survey`. */
export const lineSurveySchema = z.object({
  kilometres: z.array(roadKilometreSchema),
  check: lineCheckSchema.optional(),
});
export type LineSurvey = z.infer<typeof lineSurveySchema>;

/** For each text of `POST /route/places`: its place, or why it has none. */
export const placeAnswerSchema = z.union([
  foundPlaceSchema,
  z.object({ problem: z.enum(['unreadable', 'notOnLine']) }),
]);
export type PlaceAnswer = z.infer<typeof placeAnswerSchema>;

/** How many structures a company knows, from released permits and from its register. */
export const structureCountSchema = z.object({ placed: z.int(), register: z.int() });
export type StructureCount = z.infer<typeof structureCountSchema>;

export const registerImportSchema = z.object({
  imported: z.int(),
  /** The rows, as a spreadsheet numbers them, with no structure number or no place. */
  skippedRows: z.array(z.int()),
});
