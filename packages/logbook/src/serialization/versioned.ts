import { z } from 'zod';
import { RiderError } from '../errors.ts';

/** An object that this release cannot use. */
export class UnreadableObject extends RiderError {
  readonly reason: 'damaged' | 'newer';

  constructor(reason: 'damaged' | 'newer') {
    super({ code: `object-${reason}` });
    this.reason = reason;
  }
}

const header = z.object({ version: z.int().min(1) });

export function encodeVersioned(version: number, content: object): Uint8Array {
  return new TextEncoder().encode(JSON.stringify({ version, ...content }));
}

/** Whatever `read` throws means damage. */
export function decodeVersioned<Content>(
  text: string,
  newestVersion: number,
  read: (json: unknown, version: number) => Content,
): Content | UnreadableObject {
  try {
    const json: unknown = JSON.parse(text);
    const { version } = header.parse(json);
    return version > newestVersion ? new UnreadableObject('newer') : read(json, version);
  } catch {
    return new UnreadableObject('damaged');
  }
}
