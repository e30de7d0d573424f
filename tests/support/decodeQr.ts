import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Returns the text of the QR code in a PNG, or `null` if it holds none. */
export function decodeQr(pngBuffer: Buffer): string | null {
  const { data, width, height } = PNG.sync.read(pngBuffer);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? null;
}
