/** Phones decode with the operating system's own scanner, which needs no preparation. */
export async function prepareQrDecoder(): Promise<void> {}
