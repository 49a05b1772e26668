import * as z from 'zod';
import { LIMITS } from '../limits';

/** An ID that a device or the editor may choose, so that sending it twice creates one thing. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const daySchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });
export const lineSchema = z.string().trim().max(LIMITS.lineChars);
/** A BCP 47 tag, such as `de` or `de-AT`. */
export const languageTagSchema = z.string().regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$/);

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const latLonSchema = z.object({ lat: latSchema, lon: lonSchema });
export type LatLon = z.infer<typeof latLonSchema>;

export const apiErrorSchema = z.looseObject({ code: z.string(), message: z.string() });

/**
 * An edit names the value that its author saw. If the server holds neither `base` nor `value`,
 * somebody else was first, and it answers 409 `conflict` with `current`.
 */
export const editOf = <Value extends z.ZodType>(value: Value) => z.object({ value, base: value });
