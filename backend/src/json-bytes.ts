export const toJson = (value: unknown): Uint8Array => Buffer.from(JSON.stringify(value));

/** A `Buffer` arrives from another thread as a plain `Uint8Array`. */
export const textOf = ({ buffer, byteOffset, length }: Uint8Array) =>
  Buffer.from(buffer, byteOffset, length).toString();

export const fromJson = (bytes: Uint8Array): unknown => JSON.parse(textOf(bytes));
