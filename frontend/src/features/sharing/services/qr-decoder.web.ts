/**
 * Where the browser has no barcode detector, expo-camera uses this package, which would fetch its
 * WebAssembly from a public CDN. The website contacts no host but its own.
 */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: (file: string) => `/vendor/${file}` } });
}
