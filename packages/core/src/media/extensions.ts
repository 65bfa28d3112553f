export const PHOTO_EXTENSIONS = ['jpg', 'png', 'apng', 'heic', 'avif', 'webp', 'gif', 'tif', 'dng'];
export const VIDEO_EXTENSIONS = ['mp4', 'm4v', 'mov', 'webm', 'mkv', '3gp'];
const OTHER_SPELLINGS = ['jpeg', 'heif', 'tiff'];

/** For a file that is not to be opened. */
export function hasMediaName(name: string): boolean {
  return [...PHOTO_EXTENSIONS, ...VIDEO_EXTENSIONS, ...OTHER_SPELLINGS].some((extension) =>
    name.toLowerCase().endsWith(`.${extension}`),
  );
}
