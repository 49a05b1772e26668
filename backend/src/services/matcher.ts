import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { MINUTE_MS } from '../clock';
import type { Context } from '../context';
import { outcomeOf, valueOf } from '../workers/outcome';
import type { Matcher } from './task-router';

/** Matching gets two of Node's four I/O threads at most. Routes and files need the others. */
const inTurn = pLimit(2);

/**
 * The editor's check, the rehearsal and the release match the same line within minutes. Answers
 * lapse, since a routing service may be given a newer map.
 */
const answers = new LRUCache<string, string>({
  ttl: 30 * MINUTE_MS,
  maxSize: 48 * 2 ** 20,
  sizeCalculation: (json) => json.length,
});

/** The helper of a task that matches a line to the map. */
export const matcherOf = ({ region }: Context): Matcher => ({
  async askValhalla(action, query) {
    const key = createHash('sha256').update(`${region.id} ${action} ${query}`).digest('hex');
    const known = answers.get(key);
    // In a later turn of the event loop, or a small task would run to its end in one piece.
    if (known) return setImmediate(known);
    const outcome = await outcomeOf(() => inTurn(() => region.valhalla(action, JSON.parse(query))));
    // That a line follows no road is an answer too. That the router is away is none.
    if (!('refusal' in outcome && outcome.refusal.status < 500)) valueOf(outcome);
    const json = JSON.stringify(outcome);
    answers.set(key, json);
    return json;
  },
});
