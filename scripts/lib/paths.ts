import { join } from 'node:path';

export const ROOT: string = join(import.meta.dirname, '../..');
export const MOBILE: string = join(ROOT, 'apps/mobile');
export const CLI: string = join(ROOT, 'apps/cli/src/main.ts');
export const WEB_APP: string = join(MOBILE, 'dist');
/** Tools, stamps and scratch builds. Deleting it is always safe. */
export const CACHE: string = join(ROOT, '.cache');
export const PHONE_BUNDLES: string = join(MOBILE, '.cache/phones');
