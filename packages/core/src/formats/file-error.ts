export const MAX_FILE_MB = 20;
export const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;

export type FileProblem =
  | 'no-route'
  | 'too-large'
  | 'empty'
  | 'cut-off'
  | 'malformed'
  | 'web-page'
  | 'unknown-format'
  /** A ZIP that is not a KMZ. It is read entry by entry instead. */
  | 'archive';

const MESSAGES: Record<FileProblem, string> = {
  'no-route': 'No route found in file',
  'too-large': 'The file is too large',
  empty: 'The file is empty',
  'cut-off': 'The file is cut off',
  malformed: 'The file is malformed',
  'web-page': 'This is a web page, not a route file',
  'unknown-format': 'This is not a GPX, KML, KMZ, FIT or TCX file',
  archive: 'This is a ZIP archive, not a single route file',
};

/** Why a file gives no track. Readers throw nothing else on account of a file's content. */
export class FileError extends Error {
  override readonly name = 'FileError';
  readonly problem: FileProblem;
  /** The place or the limit, such as "line 12: closing tag mismatch". */
  readonly detail: string | null;

  constructor(problem: FileProblem, detail: string | null = null) {
    super(detail ? `${MESSAGES[problem]} (${detail})` : MESSAGES[problem]);
    this.problem = problem;
    this.detail = detail;
  }
}

export function refuseOver(maxBytes: number, sizeBytes: number): void {
  if (sizeBytes > maxBytes) throw new FileError('too-large', `over ${Math.round(maxBytes / 2 ** 20)} MB`);
}
