import { Map as GlMap } from 'maplibre-gl';
import { GL_FOLDER_URI, serveDownloads } from './gl-protocol';
import type * as Phone from './snapshot';
import { installGlFiles } from './use-gl-files';

const PIXEL_RATIO = 2;

export const snapshotOf: typeof Phone.snapshotOf = async ({ viewport, styleAt, maps, signal }) => {
  await installGlFiles();
  signal.throwIfAborted();
  serveDownloads(maps);
  const { centre, zoom, width, height } = viewport;
  const container = document.body.appendChild(document.createElement('div'));
  Object.assign(container.style, {
    ...{ position: 'fixed', top: 0, visibility: 'hidden' },
    ...{ width: `${width}px`, height: `${height}px` },
  });
  let map: GlMap | undefined;
  try {
    const opened = (map = new GlMap({
      ...{ container, center: [centre.lon, centre.lat], zoom, style: styleAt(GL_FOLDER_URI) },
      ...{ interactive: false, attributionControl: false, fadeDuration: 0, pixelRatio: PIXEL_RATIO },
      // Left to itself, it would move a view that reaches past the poles, and the map would not fit the route.
      transformConstrain: (center, wanted) => ({ center, zoom: wanted }),
      canvasContextAttributes: { preserveDrawingBuffer: true },
    }));
    await new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('The map was not drawn in time.')));
      opened.on('error', (event) => 'sourceId' in event && reject(new Error(event.error.message)));
      opened.on('idle', resolve);
    });
    return opened.getCanvas().toDataURL();
  } finally {
    map?.remove();
    container.remove();
  }
};
