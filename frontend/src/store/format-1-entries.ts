// Format 1 lay in AsyncStorage. An entry's JSON was cut into the parts `key`, `key#1` and so on,
// each with a first character that said whether it was the last.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { writeValues } from './key-values';

const ENTRY_KEY = /^(account|users\/[^#]+)$/;
const LAST = '.';

/** Null for an entry whose writing was cut short, which format 1 read as absent too. */
async function joinParts(key: string, index = 0, json = ''): Promise<string | null> {
  const part = await AsyncStorage.getItem(index === 0 ? key : `${key}#${index}`);
  if (part === null) return null;
  const joined = json + part.slice(1);
  return part.startsWith(LAST) ? joined : joinParts(key, index + 1, joined);
}

/**
 * Moves the entries to where they are read now. A kill at any point loses nothing, and one entry
 * moves at a time, since a browser may have no room for two copies of all.
 */
export async function moveFormat1Entries() {
  // An app of format 1 then finds a newer store, and leaves it alone.
  await AsyncStorage.multiSet([['format', `${LAST}2`]]);
  const keys = await AsyncStorage.getAllKeys();
  for (const key of keys.filter((each) => ENTRY_KEY.test(each))) {
    const json = await joinParts(key);
    if (json !== null) await writeValues([[key, json]]);
    await AsyncStorage.multiRemove([key, ...keys.filter((part) => part.startsWith(`${key}#`))]);
  }
}
