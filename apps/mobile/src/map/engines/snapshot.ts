import type { Maps } from '@bike/logbook/maps/maps';
import { StaticMapImageManager } from '@maplibre/maplibre-react-native';
import type { StyleSpecification } from 'maplibre-gl';
import type { Viewport } from '../model';

export interface SnapshotRequest {
  readonly viewport: Viewport;
  /** Is told where this engine finds downloads. */
  readonly styleAt: (folderUri: string) => StyleSpecification;
  readonly maps: Maps;
  readonly signal: AbortSignal;
}

/** A map as a data URI. Rejects when tiles are missing, or when `signal` ends the wait. */
export function snapshotOf({ viewport, styleAt, maps, signal }: SnapshotRequest): Promise<string> {
  const { centre, zoom, width, height } = viewport;
  return new Promise((resolve, reject) => {
    // Android only logs a failure, and never answers.
    signal.addEventListener('abort', () => reject(new Error('The map was not drawn in time.')));
    StaticMapImageManager.createImage({
      ...{ center: [centre.lon, centre.lat], zoom, width, height },
      mapStyle: styleAt(maps.folderUri ?? ''),
      output: 'base64',
    }).then(resolve, reject);
  });
}
