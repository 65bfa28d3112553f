/** At four bytes a character, this and an extension stay under the 255 bytes that file systems allow. */
const LONGEST_STEM = 56;
/** What Windows or a URI reserves, controls, lone surrogates, and the marks that reverse the reading direction. */
const UNSAFE = /[\\/:*?"<>|%#[\]\p{Cc}\p{Cs}\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=$|\.)/i;

/** A name that every system accepts as one visible file, as close to `title` as that allows, or else `untitled`. */
export function safeFileName(title: string, extension: string, untitled: string): string {
  return `${stemOf(title) || stemOf(untitled)}.${extension}`;
}

function stemOf(title: string): string {
  const cleaned = title
    .normalize('NFC')
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. -]+/, '');
  const stem = [...cleaned]
    .slice(0, LONGEST_STEM)
    .join('')
    .replace(/[. ]+$/, '');
  return stem.replace(WINDOWS_DEVICE, '$1_');
}
