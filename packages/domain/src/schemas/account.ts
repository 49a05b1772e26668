import * as z from 'zod';
import { daySchema, languageTagSchema, lineSchema } from './common';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email('email'));
export const newPasswordSchema = z.string().min(10, 'passwordShort').max(200, 'tooLong');

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  /** Null for an operator, who belongs to no company. */
  companyId: z.string().nullable(),
  /** Empty until the user chooses one, so that the device's language applies. */
  language: z.string(),
  role: z.enum(['driver', 'dispatcher', 'operator']),
});
export type User = z.infer<typeof userSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'required').max(200, 'tooLong'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signInSchema = tokensSchema.extend({ user: userSchema });
export type SignIn = z.infer<typeof signInSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password,
  newPassword: newPasswordSchema,
});
export const profileChangeSchema = z.object({ language: languageTagSchema });

export const subscriptionSchema = z.object({
  status: z.enum(['active', 'expired', 'none']),
  /** The last day that is included. */
  subscriptionEnd: daySchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const DEFAULT_STORAGE_GB = 100;
const storageGbSchema = z.number('number').positive('positive').max(1e6, 'tooLarge');

export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  subscriptionStatus: subscriptionSchema.shape.status,
  subscriptionEnd: daySchema.nullable(),
  /** Every permit of the company gets it as a contact. */
  dispatchPhone: z.string().nullable(),
  /** The most that its documents may take. */
  storageGb: storageGbSchema,
});
export type Company = z.infer<typeof companySchema>;

export const newUserSchema = z.object({
  email: emailSchema,
  name: lineSchema,
  role: z.enum(['driver', 'dispatcher']),
});
export type NewUser = z.infer<typeof newUserSchema>;

/** There is no mail service: a generated password is shown once, to whoever asked for it. */
export const issuedAccountSchema = z.object({ user: userSchema, password: z.string() });
export type IssuedAccount = z.infer<typeof issuedAccountSchema>;

export const companyChangeSchema = z.object({
  name: lineSchema.min(1, 'required'),
  subscriptionEnd: daySchema.nullable(),
  storageGb: storageGbSchema.optional(),
});
export const newCompanySchema = companyChangeSchema.extend({ dispatcherEmail: emailSchema });
export const createdCompanySchema = z.object({
  company: companySchema,
  account: issuedAccountSchema,
});

export const systemInfoSchema = z.object({
  database: z.enum(['embedded', 'postgres']),
  /** Whether a write is on the disk before it is acknowledged. */
  durableWrites: z.boolean(),
  region: z.string(),
});
export type SystemInfo = z.infer<typeof systemInfoSchema>;
