export { noMediaLibrary as mediaLibrary } from '@bike/logbook/media/no-media-library';
