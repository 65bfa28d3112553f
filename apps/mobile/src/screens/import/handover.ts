import type { OfferedFile } from '../../platform/offered-file';

// Route params have to be plain text, so files go from screen to screen by a key.
const handedOver = new Map<string, readonly OfferedFile[]>();

export function handOver(files: readonly OfferedFile[]): string {
  const key = `${Date.now().toString(36)}${handedOver.size}`;
  handedOver.set(key, files);
  return key;
}

/** None after a reload, which keeps the key in the address but loses the files. */
export function filesOf(key: string | undefined): readonly OfferedFile[] {
  return handedOver.get(key ?? '') ?? [];
}
