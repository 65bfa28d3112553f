import { access } from 'node:fs/promises';
import { createGazetteer } from '../places/gazetteer.ts';
import type { PlaceNamer } from '../places/ports.ts';
import { GAZETTEER_PATH } from './gazetteer-path.ts';
import { openNodeSqlite } from './sqlite.ts';

export function nodePlaceNamer(path = GAZETTEER_PATH, locale?: () => string): PlaceNamer {
  return createGazetteer(async () => {
    // SQLite would create a missing file.
    await access(path);
    return openNodeSqlite(path);
  }, locale);
}
