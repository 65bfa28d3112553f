import { getEncoding } from 'encoding-sniffer/sniffer';

/** A whole text file, in the encoding that it declares, or else as UTF-8. */
export function decodeTextFile(bytes: Uint8Array): string {
  return new TextDecoder(getEncoding(bytes, { defaultEncoding: 'UTF-8' })).decode(bytes);
}
