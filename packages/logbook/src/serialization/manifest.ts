import { z } from 'zod';
import { RiderError } from '../errors.ts';
import { portableEntries, settingEntriesSchema } from './portable-settings.ts';
import { decodeVersioned, encodeVersioned, UnreadableObject } from './versioned.ts';

export const MANIFEST_NAME = 'manifest.json';

const FORMAT = 'bike-trip-recorder-archive';
const FORMAT_VERSION = 2;

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  exportedAt: z.string(),
  settings: settingEntriesSchema.transform(portableEntries),
  /** Paths are relative to the manifest. */
  trips: z.array(z.object({ id: z.guid(), name: z.string(), gpx: z.string(), record: z.string() })),
  media: z.array(z.object({ id: z.guid(), file: z.string() })),
});

export type Manifest = Omit<z.infer<typeof manifestSchema>, 'format'>;

export function encodeManifest(manifest: Manifest): Uint8Array {
  return encodeVersioned(FORMAT_VERSION, manifestSchema.parse({ format: FORMAT, ...manifest }));
}

/** Null for another program's manifest. Throws for one of the app's own that it cannot use. */
export function decodeManifest(bytes: Uint8Array): Manifest | null {
  const text = new TextDecoder().decode(bytes);
  if (!text.includes(FORMAT)) return null;
  const manifest = decodeVersioned(text, FORMAT_VERSION, (json) => manifestSchema.parse(json));
  if (!(manifest instanceof UnreadableObject)) return manifest;
  throw new RiderError({ code: `manifest-${manifest.reason}` });
}
