import * as z from 'zod';
import { daySchema } from './common';

/** 1 is Monday and 7 is Sunday. */
const weekdaySchema = z.int().min(1).max(7);
/** `HH:MM` on the clocks of the permit's time zone. */
const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
/** `YYYY-MM-DD`, or `MM-DD` for every year, which is checked in a leap year. */
const dateSchema = z
  .string()
  .refine((date) => [date, `2024-${date}`].some((day) => daySchema.safeParse(day).success));

/** Maundy Thursday to the Tuesday after Easter, and Friday to Tuesday at Whitsun. */
export const FEASTS = ['easter', 'whitsun'] as const;
export type Feast = (typeof FEASTS)[number];

/** Whole days, both ends included. */
const seasonSchema = z.union([z.enum(FEASTS), z.object({ from: dateSchema, to: dateSchema })]);
export type Season = z.infer<typeof seasonSchema>;

export const TIMED_ROADS = ['all', 'motorway', 'other'] as const;

/**
 * A span that comes back every week. In a general condition it holds on the whole route, and in a
 * placed one on its stretch. The `allowed` spans of one condition add up; every condition has to
 * be kept.
 */
export const drivingTimeSchema = z
  .object({
    kind: z.literal('drivingTime'),
    mode: z.enum(['allowed', 'barred']),
    roads: z.enum(TIMED_ROADS),
    /** The days on which the span begins. */
    days: z.array(weekdaySchema).max(7),
    from: clockTimeSchema,
    /** At or before `from`, it is on the next day: 00:00 to 00:00 is a whole day. */
    to: clockTimeSchema,
    /** Makes it one span over several days, as in Monday 09:00 to Friday 15:00. */
    toDay: weekdaySchema.optional(),
    /** The span `also` begins on public holidays, or `never` does. Otherwise they go by their weekday. */
    holidays: z.enum(['also', 'never']).optional(),
    /** The rule holds only on these dates. */
    seasons: z.array(seasonSchema).min(1).max(12).optional(),
  })
  .refine(({ days, holidays }) => days.length > 0 || holidays === 'also');
export type DrivingTime = z.infer<typeof drivingTimeSchema>;
