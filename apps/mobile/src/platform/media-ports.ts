import type { MediaPorts } from '@bike/logbook/media/ports';
import { mediaLibrary } from './media-library';
import { thumbnailer } from './thumbnailer';

export const mediaPorts: MediaPorts = { mediaLibrary, thumbnailer };
