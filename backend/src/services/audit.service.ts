import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { auditEvents } from '../db/schema/accounts';

type AuditType =
  | 'signedIn'
  | 'signInFailed'
  | 'signedOut'
  | 'refreshTokenReused'
  | 'passwordChanged'
  | 'passwordReset'
  | 'userCreated'
  | 'userChanged'
  | 'userRemoved'
  | 'companyCreated'
  | 'companyChanged'
  | 'permitReleased'
  | 'permitWithdrawn'
  | 'permitArchived'
  | 'draftDeleted'
  | 'documentDeleted'
  | 'documentMarked'
  | 'codeCreated'
  | 'codeRevoked'
  | 'codeRedeemed'
  | 'redeemFailed'
  | 'holderRevoked';

/** Who acted, and from which network address. The command line has neither. */
export interface Actor {
  id?: string;
  address?: string;
}

export async function audit(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  actor: Actor,
  type: AuditType,
  details: Record<string, unknown> = {},
) {
  await db.insert(auditEvents).values({
    id: randomUUID(),
    at: clock.now(),
    type,
    actorId: actor.id,
    address: actor.address,
    details,
  });
}
