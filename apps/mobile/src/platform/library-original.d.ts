import type { Original } from '@bike/logbook/media/ports';

export function openLibraryOriginal(assetId: string): Promise<Original>;
