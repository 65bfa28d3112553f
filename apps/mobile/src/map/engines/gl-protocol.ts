import type { Maps } from '@bike/logbook/maps/maps';
import { addProtocol, AJAXError } from 'maplibre-gl';

const PROTOCOL = 'downloaded';
/** A browser's files have no address of their own. */
export const GL_FOLDER_URI = `${PROTOCOL}://maps`;

/** Lets maplibre-gl read the downloaded map. A file that cannot be read is one that is not there. */
export function serveDownloads(maps: Maps): void {
  addProtocol(PROTOCOL, async ({ url, type }) => {
    const path = decodeURIComponent(url.slice(GL_FOLDER_URI.length + 1));
    const bytes = await maps.read(path).catch(() => null);
    if (!bytes) throw new AJAXError(404, '', url, new Blob());
    // A copy, since the engine hands the whole buffer to its worker.
    return {
      data: type === 'json' ? (JSON.parse(new TextDecoder().decode(bytes)) as object) : bytes.slice().buffer,
    };
  });
}
