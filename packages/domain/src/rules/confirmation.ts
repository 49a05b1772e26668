const plain = (name: string) => name.normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();

/** Whether a typed name confirms a deletion. Case and spacing do not matter. */
export const confirmsName = (typed: string, name: string) => plain(typed) === plain(name);
