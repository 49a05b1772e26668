import * as z from 'zod';
import { latLonSchema } from '../schemas/common';
import { conditionSchema } from '../schemas/route';

export const CONDITION_COLUMNS = [
  'text',
  'category',
  'general',
  'chainageM',
  'endChainageM',
  'lat',
  'lon',
  'coordinates',
  'roadMarker',
  'triggerBeforeM',
  'speedLimitKmh',
  'sourcePage',
  'language',
] as const;
export type ConditionColumn = (typeof CONDITION_COLUMNS)[number];

/** A cell that was not taken. The rest of its row is. */
export const cellProblemSchema = z.object({
  column: z.enum(CONDITION_COLUMNS),
  code: z.enum([
    'missing',
    'tooLong',
    'unreadable',
    /** "1.250" is 1,250 m to some and 1.25 m to others. */
    'ambiguousNumber',
    /** Kilometres, which are a road's own marker and not the distance from the route's start. */
    'roadMarker',
    /** Under a bare "Von", 43 is metres from the start to some and a road's kilometre to others. */
    'ambiguousUnit',
    /** The whole row, which a workbook does not show. */
    'hidden',
    'struckOut',
    'outOfRange',
    'endBeforeStart',
    'generalWithPlace',
  ]),
  value: z.string(),
});
export type CellProblem = z.infer<typeof cellProblemSchema>;

/** A row with neither `chainageM` nor `position` that is not `general` has yet to be placed. */
export const conditionRowSchema = z.object({
  /** As a spreadsheet numbers it, from 1. */
  row: z.int(),
  /** Empty where `problems` says why. Such a row makes no condition. */
  text: z.string(),
  category: conditionSchema.shape.category,
  general: z.boolean(),
  chainageM: z.number().optional(),
  endChainageM: z.number().optional(),
  position: latLonSchema.optional(),
  /** Such as "km 43,2". It helps a person find the place, and never is one. */
  roadMarker: z.string().optional(),
  /** The columns for road, kilometre, structure and place as one text, for `POST /route/places`. */
  placeWords: z.string().optional(),
  /** Labels of route parts. */
  parts: z.array(z.string()).optional(),
  triggerBeforeM: z.int().optional(),
  speedLimitKmh: z.number().optional(),
  sourcePage: z.int().optional(),
  language: z.string().optional(),
  problems: z.array(cellProblemSchema),
});
export type ConditionRow = z.infer<typeof conditionRowSchema>;

/** The answer of `POST /condition-tables`. */
export const conditionTableSchema = z.object({
  rows: z.array(conditionRowSchema),
  /** The headings of the columns that were not understood. */
  ignoredColumns: z.array(z.string()),
  /** What stands above the headings: mostly a title, but sometimes conditions. */
  ignoredRows: z.array(z.string()),
  /** The names of a workbook's other sheets that are not empty. */
  ignoredSheets: z.array(z.string()),
});
export type ConditionTable = z.infer<typeof conditionTableSchema>;
