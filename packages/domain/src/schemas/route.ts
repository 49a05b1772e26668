import * as z from 'zod';
import { LIMITS } from '../limits';
import { idSchema, languageTagSchema, latLonSchema, latSchema, lonSchema } from './common';
import { listedRuleSchema, speedLimitSchema } from './rule';

export const routePointSchema = latLonSchema.extend({ seq: z.int(), chainageM: z.number() });
export type RoutePoint = z.infer<typeof routePointSchema>;

export const CONDITION_CATEGORIES = ['speed', 'lane', 'bridge', 'escort', 'stop', 'other'] as const;
export type ConditionCategory = (typeof CONDITION_CATEGORIES)[number];
export const DEFAULT_TRIGGER_BEFORE_M = 300;

export const conditionSchema = z.object({
  id: idSchema,
  order: z.int(),
  /** A general condition has no place. It holds the route's start here, and is never triggered. */
  general: z.boolean().optional(),
  chainageM: z.number().min(0),
  lat: latSchema,
  lon: lonSchema,
  /** The authority's words, never altered. */
  text: z.string().max(LIMITS.conditionChars),
  language: languageTagSchema,
  category: z.enum(CONDITION_CATEGORIES),
  triggerBeforeM: z.int().min(0).max(20_000).default(DEFAULT_TRIGGER_BEFORE_M),
  endChainageM: z.number().min(0).optional(),
  speedLimitKmh: speedLimitSchema.optional(),
  /** What the words ask besides a speed limit. Absent in conditions from before there were rules. */
  rules: z.array(listedRuleSchema).max(LIMITS.rules).optional(),
  /** The page of the permit PDF that states it, from 1. */
  sourcePage: z.int().positive().optional(),
});
export type Condition = z.infer<typeof conditionSchema>;

export const MANEUVER_KINDS = [
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uTurn',
  'keepLeft',
  'keepRight',
  'rampLeft',
  'rampRight',
  'exitLeft',
  'exitRight',
  'merge',
  'roundabout',
  'ferry',
] as const;
export type ManeuverKind = (typeof MANEUVER_KINDS)[number];

export const LANE_ARROWS = [
  'uTurn',
  'sharpLeft',
  'left',
  'slightLeft',
  'straight',
  'slightRight',
  'right',
  'sharpRight',
] as const;
export type LaneArrow = (typeof LANE_ARROWS)[number];

export const laneSchema = z.object({
  arrows: z.array(z.enum(LANE_ARROWS)),
  /** The route can be followed from this lane. */
  follows: z.boolean(),
});
export type Lane = z.infer<typeof laneSchema>;

/** A turn as data. The device words it in the user's language. */
export const maneuverSchema = z.object({
  chainageM: z.number(),
  kind: z.enum(MANEUVER_KINDS),
  /** Which exit of a roundabout, from 1. */
  roundaboutExit: z.int().positive().optional(),
  /** A motorway exit's number as signed, such as `49b`. */
  exitNumber: z.string().optional(),
  road: z.string().optional(),
  sign: z.string().optional(),
  /** The lanes before the turn, from left to right, where the map has them. */
  lanes: z.array(laneSchema).optional(),
  /** The route stays on `road`, at a fork where the other branch could be taken for it. */
  stay: z.boolean().optional(),
});
export type Maneuver = z.infer<typeof maneuverSchema>;

/** A named part of a route: a road or a bridge. The name is empty where the map has none. */
export const routeSectionSchema = z.object({
  name: z.string(),
  fromM: z.number(),
  toM: z.number(),
});
export type RouteSection = z.infer<typeof routeSectionSchema>;
