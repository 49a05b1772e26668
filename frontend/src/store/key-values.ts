import Storage from 'expo-sqlite/kv-store';
import { oneAtATime } from '@/lib/one-at-a-time';

/** A write has a connection of its own, and a read beside it would find the database locked. */
const inTurn = oneAtATime();

export const readValue = (key: string) => inTurn(() => Storage.getItem(key));

/** All or none. */
export const writeValues = (values: [key: string, text: string][]) =>
  inTurn(() => Storage.multiSet(values));

/** A phone runs one copy of the app, so nothing else writes to its store. */
export function onWriteByOtherWindow(_listener: (key: string) => void) {}
