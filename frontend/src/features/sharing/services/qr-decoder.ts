/** Phones decode QR codes with the system's own scanner, which needs no preparation. */
export async function prepareQrDecoder(): Promise<void> {}
