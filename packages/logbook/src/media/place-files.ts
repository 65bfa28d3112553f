import type { Capture } from '@bike/core/media/capture';
import { contentIdOf, mediaFormatOf, readCapture } from '@bike/core/media/media-file';
import { nearestPointIndex } from '@bike/core/geo/positions';
import { createPlacer, isFromElsewhere } from '@bike/core/media/placement';
import type { Ride } from '@bike/core/track/ride';
import { valueAt } from '@bike/core/track/track';
import type { LocalFile } from '../files/ports.ts';
import { throwIfCancelled } from '../pace.ts';
import type { Job } from '../pace.ts';
import type { MediaItem } from '../trips/media-item.ts';
import { copyPathOf } from './copies.ts';

export interface MediaSource {
  readonly file: LocalFile;
  /** Used where the file itself tells nothing. */
  readonly fallback?: Partial<Capture>;
}

export interface PlacementTarget {
  readonly ride: Ride;
  readonly timeZone: string;
  readonly startedAtMs: number;
}

export interface SkippedFile {
  readonly name: string;
  /**
   * `outside`: no location, and a time that is not on the track. `elsewhere`: neither its location nor its time is.
   * `unknown`: neither a location nor a time.
   */
  readonly reason: 'unreadable' | 'not-media' | 'outside' | 'elsewhere' | 'unknown' | 'duplicate';
}

export interface PlacedFile {
  readonly item: MediaItem & { readonly filePath: string };
  readonly file: LocalFile;
  readonly isFromElsewhere: boolean;
}

/** Reads and places each file, and copies nothing. An item's id comes from its file's content. */
export async function placeFiles(
  { ride, timeZone, startedAtMs }: PlacementTarget,
  sources: readonly MediaSource[],
  job: Job = {},
): Promise<{ placed: PlacedFile[]; skipped: SkippedFile[] }> {
  const place = createPlacer(ride);
  const placed = new Map<string, PlacedFile>();
  const skipped: SkippedFile[] = [];

  async function placeFile({ file, fallback }: MediaSource): Promise<PlacedFile | SkippedFile['reason']> {
    const format = await mediaFormatOf(file);
    if (!format) return 'not-media';
    const own = await readCapture(file, format, timeZone);
    const time = own.takenAtMs ?? fallback?.takenAtMs ?? null;
    const placement = place({ takenAtMs: time, position: own.position ?? fallback?.position ?? null });
    if (!placement) return time === null ? 'unknown' : 'outside';
    const id = await contentIdOf(file);
    if (placed.has(id)) return 'duplicate';
    const takenAtMs =
      time ?? valueAt(ride.track.timeMs, nearestPointIndex(ride.track, placement)) ?? startedAtMs;
    const item = {
      id,
      kind: format.kind,
      takenAtMs,
      ...placement,
      assetId: null,
      filePath: copyPathOf(id, format),
    };
    return { item, file, isFromElsewhere: isFromElsewhere(ride, placement, time) };
  }

  for (const source of sources) {
    throwIfCancelled(job);
    const outcome = await placeFile(source).catch(() => 'unreadable' as const);
    if (typeof outcome === 'string') skipped.push({ name: source.file.name, reason: outcome });
    else placed.set(outcome.item.id, outcome);
  }
  return { placed: [...placed.values()], skipped };
}
