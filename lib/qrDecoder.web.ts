import { Asset } from 'expo-asset';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => Asset.fromModule(readerWasm).uri };

/** Points expo-camera's decoder at our own copy of its WebAssembly module; its default is a CDN. */
export async function prepareQrDecoder(): Promise<void> {
  // expo-camera imports this package dynamically; a static import would move it into the entry chunk.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
