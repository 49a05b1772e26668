import { sql, type Column } from 'drizzle-orm';

/** Where a page ended in a list that runs from newest to oldest. */
export interface Position {
  at: Date;
  id: string;
}

export interface PageRequest {
  limit: number;
  after?: Position | undefined;
}

export interface Page<Item> {
  items: Item[];
  next?: Position;
}

/** One row comparison, which an index answers however deep the page is. */
export const pastPosition = (at: Column, id: Column, after?: Position) =>
  after && sql`(${at}, ${id}) < (${after.at.toISOString()}, ${after.id})`;

/** @param items at least one more than `limit` if the list goes on */
export function pageOf<Item extends { id: string }>(
  items: Item[],
  limit: number,
  timeOf: (item: Item) => string,
): Page<Item> {
  const last = items.length > limit && items[limit - 1];
  if (!last) return { items };
  return { items: items.slice(0, limit), next: { at: new Date(timeOf(last)), id: last.id } };
}
