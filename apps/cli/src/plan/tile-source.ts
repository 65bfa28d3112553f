import { gunzipSync } from 'node:zlib';
import { isGzip } from '@bike/core/formats/packing/inflate';
import { i18n } from '@bike/messages/i18n';
import type { TileId } from '@bike/routing/tiles';
import Database from 'better-sqlite3';
import manifest from '../../../../package.json' with { type: 'json' };

const TIMEOUT_MS = 30_000;

type Tiles = (id: TileId) => Promise<Uint8Array | null>;

/** The unpacked tiles of one zoom, from an MBTiles file, a `{z}/{x}/{y}` address or a TileJSON's. Null for one that is not there. */
export async function openTiles(source: string, zoom: number): Promise<Tiles> {
  const tiles = /^https?:\/\//i.test(source) ? await fromAddress(source, zoom) : fromFile(source, zoom);
  return async (id) => {
    const bytes = await tiles(id);
    return bytes && isGzip(bytes) ? gunzipSync(bytes) : bytes;
  };
}

function fromFile(path: string, zoom: number): Tiles {
  try {
    const select = new Database(path, { readonly: true, fileMustExist: true })
      .prepare<number[], Uint8Array>(
        'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
      )
      .pluck();
    // MBTiles counts rows from the south.
    return ({ x, y }) => Promise.resolve(select.get(zoom, x, 2 ** zoom - 1 - y) ?? null);
  } catch (cause) {
    throw new Error(i18n.t('{path} is missing, or is no MBTiles file.', { path }), { cause });
  }
}

async function fromAddress(address: string, zoom: number): Promise<Tiles> {
  const template = address.includes('{z}') ? address : await templateIn(address);
  return async ({ x, y }) => {
    const reply = await get(
      template.replace('{z}', String(zoom)).replace('{x}', String(x)).replace('{y}', String(y)),
    );
    return reply && new Uint8Array(await reply.arrayBuffer());
  };
}

async function templateIn(address: string): Promise<string> {
  const tileJson = (await (await get(address))?.json().catch(() => null)) as { tiles?: unknown[] } | null;
  const template = tileJson?.tiles?.[0];
  if (typeof template !== 'string')
    throw new Error(i18n.t('{address} is neither a TileJSON nor an address of tiles.', { address }));
  return template;
}

async function get(url: string): Promise<Response | null> {
  const headers = { 'user-agent': `${manifest.name}/${manifest.version}` };
  const reply = await fetch(url, { headers, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    (cause: unknown) => {
      throw new Error(i18n.t('{url} cannot be reached.', { url }), { cause });
    },
  );
  if (reply.ok || reply.status === 404) return reply.ok ? reply : null;
  throw new Error(i18n.t('{url} answered with status {status}.', { url, status: String(reply.status) }));
}
