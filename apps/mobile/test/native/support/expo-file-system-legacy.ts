// Stands in for expo-file-system/legacy on iOS, where it has Photos write an asset to a file.
import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Asset } from './expo-media-library';

export async function copyAsync({ from, to }) {
  const { bytes, isOnlyInCloud } = new Asset(from).find();
  // It makes no folder, replaces no file, and does not clean up after a download that broke off.
  writeFileSync(fileURLToPath(to), isOnlyInCloud ? bytes.subarray(0, 10) : bytes, { flag: 'wx' });
  if (isOnlyInCloud) throw new Error(`Failed to copy photo library asset: ${from}`);
}
