import { canBeArchived } from '@otn/domain';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { audit } from './audit.service';
import { toPermit } from './permit-mapper';
import { requireOwner, updatePermit, withPermit } from './permit.service';
import type { Caller } from './session.service';

/** An archived permit leaves its company's lists, and keeps all that it has. */
export const setArchived = (context: Context, caller: Caller, id: string, archived: boolean) =>
  withPermit(context, caller, id, async (tx, permit) => {
    if (archived && !canBeArchived(toPermit(requireOwner(permit), tx.clock.now()))) {
      throw new ApiError(
        409,
        'inUse',
        'Only a completed, expired or withdrawn permit is archived.',
      );
    }
    await audit(tx, caller, 'permitArchived', { permitId: requireOwner(permit).id, archived });
    return toPermit(await updatePermit(tx, permit.id, { archived }), tx.clock.now());
  });
