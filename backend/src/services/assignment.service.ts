import type { Context } from '../context';
import { notFound } from '../errors';
import { toPermit } from './permit-mapper';
import { requireOwner, updatePermit, withPermit } from './permit.service';
import type { Caller } from './session.service';
import { listUsers } from './user.service';

/** One driver at a time, so that two dispatchers do not undo each other's choice. */
export const setAssigned = (
  context: Context,
  caller: Caller,
  { id, userId }: { id: string; userId: string },
  assigned: boolean,
) =>
  withPermit(context, caller, id, async (tx, permit) => {
    requireOwner(permit);
    const colleagueIds = (await listUsers(tx, caller)).map((user) => user.id);
    if (!colleagueIds.includes(userId)) throw notFound('user');
    const assignedTo = colleagueIds.filter((each) =>
      each === userId ? assigned : permit.assignedTo.includes(each),
    );
    return toPermit(await updatePermit(tx, permit.id, { assignedTo }), tx.clock.now());
  });
