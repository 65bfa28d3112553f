import { fileURLToPath } from 'node:url';

/** Written by scripts/build-gazetteer.ts. */
export const GAZETTEER_PATH = fileURLToPath(new URL('../../generated/gazetteer.db', import.meta.url));
