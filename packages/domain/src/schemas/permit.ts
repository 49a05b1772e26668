import * as z from 'zod';
import { LIMITS } from '../limits';
import { normalisePhone, PHONE_PATTERN } from '../rules/phone';
import { daySchema, editOf, idSchema, instantSchema, lineSchema } from './common';
import { permitPartSchema } from './part';
import { vehicleProfileSchema } from './vehicle';

export const PERMIT_STATUSES = [
  'draft',
  'ready',
  'inTrip',
  'completed',
  'expired',
  'withdrawn',
] as const;
export type PermitStatus = (typeof PERMIT_STATUSES)[number];

function isTimeZone(timeZone: string) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const coverSheetSchema = z.object({
  title: lineSchema,
  number: lineSchema,
  authority: lineSchema,
  haulier: lineSchema,
  /** Whole days in `timeZone`, both included. Null only in a draft. */
  validFrom: daySchema.nullable(),
  validTo: daySchema.nullable(),
  timeZone: z.string().max(64).refine(isTimeZone, 'timeZone'),
  startAddress: lineSchema,
  endAddress: lineSchema,
  loadDescription: z.string().trim().max(LIMITS.notesChars),
});
export type CoverSheet = z.infer<typeof coverSheetSchema>;

const notesSchema = z.string().max(LIMITS.notesChars, 'tooLong');

export const permitSchema = coverSheetSchema.extend({
  id: z.string(),
  companyId: z.string(),
  timeZone: z.string(),
  /** For a share holder these are their own notes, not the owner's. */
  notes: notesSchema,
  status: z.enum(PERMIT_STATUSES),
  /** 0 until the first release. */
  revision: z.int(),
  /** True where the caller holds another company's permit through a share code. */
  shared: z.boolean(),
  archived: z.boolean().optional(),
  /** The IDs of the users who are to drive it. A share holder is told of none. */
  assignedTo: z.array(z.string()).optional(),
  /** By part ID, the last revision that changed that part or the cover. Empty in a draft. */
  changedIn: z.record(idSchema, z.int()),
  partCount: z.int(),
  /** Of the loaded parts together. */
  lengthM: z.number(),
  conditionCount: z.int(),
  /** Moves on with every change to the permit, its notes, contacts, axles or documents. */
  updatedAt: instantSchema,
});
export type Permit = z.infer<typeof permitSchema>;

export const canBeArchived = ({ status }: Permit) =>
  status === 'completed' || status === 'expired' || status === 'withdrawn';

export const contactSchema = z.object({
  id: idSchema,
  role: lineSchema,
  label: lineSchema,
  phone: z.string().regex(PHONE_PATTERN, 'phone'),
});
export const typedPhoneSchema = z
  .string()
  .overwrite(normalisePhone)
  .pipe(contactSchema.shape.phone);
export type Contact = z.infer<typeof contactSchema>;

/** In the order in which they are asked for at a check. */
export const DOCUMENT_KINDS = [
  'permit',
  'certificate',
  'exemption70',
  'transferRecord',
  'own',
] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const documentSchema = z.object({
  id: idSchema,
  permitId: z.string(),
  kind: z.enum(DOCUMENT_KINDS),
  fileName: z.string(),
  mimeType: z.string(),
  /** A path on the server, fetched with the caller's token. */
  remoteRef: z.string(),
  sizeBytes: z.int(),
  /** Hex. MD5 is what a phone's file system can compute without reading the file into memory. */
  md5: z.string(),
  protected: z.boolean(),
  /** Replaced by a later revision, or marked so by a person. */
  superseded: z.boolean(),
  /** The one that a certificate or transfer record is about. */
  revision: z.int().optional(),
  /** Of an own file: share holders get it too. */
  shared: z.boolean().optional(),
  /** A permit PDF that no revision holds. Only the owner's dispatchers are sent it. */
  unreleased: z.boolean().optional(),
  /** Added by a share holder, and seen by nobody else. */
  personal: z.boolean(),
  addedAt: instantSchema,
});
export type PermitDocument = z.infer<typeof documentSchema>;

/** The newest one that holds for the permit's present revision. */
export const certificateOf = (documents: readonly PermitDocument[]) =>
  documents.filter(({ kind, superseded }) => kind === 'certificate' && !superseded).at(-1);

export const documentMarkSchema = z.union([
  z.strictObject({ shared: z.boolean() }),
  z.strictObject({ superseded: z.boolean() }),
]);
export type DocumentMark = z.infer<typeof documentMarkSchema>;

/** The mark that a person can set on each kind. The others follow from the releases. */
export const DOCUMENT_MARKS: Partial<Record<DocumentKind, 'shared' | 'superseded'>> = {
  own: 'shared',
  exemption70: 'superseded',
  certificate: 'superseded',
};

/** Everything about a permit but its route: small, and open to change between revisions. */
export const permitDetailsSchema = z.object({
  permit: permitSchema,
  /** In the order of driving. */
  parts: z.array(permitPartSchema).min(1),
  /** The part that was asked for, by default the first loaded one. The vehicle is this part's. */
  partId: idSchema,
  ...permitPartSchema.pick({ vehicleProfile: true, vehicleEdit: true }).shape,
  contacts: z.array(contactSchema),
  documents: z.array(documentSchema),
});
export type PermitDetails = z.infer<typeof permitDetailsSchema>;

export const notesEditSchema = editOf(notesSchema);
export const vehicleEditSchema = editOf(vehicleProfileSchema.nullable());
/** A null `base` adds the contact, a null `value` deletes it. */
export const contactEditSchema = editOf(contactSchema.nullable());

export const revisionInfoSchema = z.object({
  revision: z.int(),
  releasedAt: instantSchema,
  releasedBy: z.string(),
  /** The draft has been saved since. For the newest revision, drivers have none of that. */
  editedSince: z.boolean(),
});
export type RevisionInfo = z.infer<typeof revisionInfoSchema>;

export const pushMessageSchema = z.object({
  type: z.literal('permitChanged'),
  permitId: z.string(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
