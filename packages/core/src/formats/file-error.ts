export const MAX_FILE_MB = 20;
export const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;

export type FileFault =
  | 'no-route'
  | 'too-large'
  | 'empty'
  | 'cut-off'
  | 'malformed'
  | 'encoding'
  | 'web-page'
  | 'unknown-format'
  /** A ZIP that is not a KMZ. It is read entry by entry instead. */
  | 'archive';

/** The place or the limit. */
export type FileDetail =
  | { readonly code: 'over-size'; readonly megabytes: number }
  | { readonly code: 'over-rows'; readonly rows: number }
  | { readonly code: 'undefined-fit-message'; readonly offset: number }
  | { readonly code: 'unknown-compression'; readonly method: number }
  | { readonly code: 'unknown-encoding'; readonly encoding: string }
  | ({ readonly line: number } & XmlFault)
  | {
      readonly code:
        | 'over-points'
        | 'over-cells'
        | 'over-packed'
        | 'no-track-in-zip'
        | 'password'
        | 'bad-compression'
        | 'bad-checksum'
        | 'bad-zip-directory'
        | 'longer-than-stated';
    };

export type XmlFault =
  | { readonly code: 'xml-too-deep' | 'xml-after-end' }
  | { readonly code: 'bad-xml'; readonly parserSays: string };

/** Why a file gives no track. Readers throw nothing else on account of a file's content. */
export class FileError extends Error {
  override readonly name = 'FileError';
  readonly fault: FileFault;
  readonly detail: FileDetail | null;

  /** Reading it again with `rescue` gives a track. */
  readonly canRescue: boolean;
  /** Reading it again with `workout` gives a ride without places. */
  readonly holdsWorkout: boolean;

  constructor(
    fault: FileFault,
    detail: FileDetail | null = null,
    { canRescue = false, holdsWorkout = false } = {},
  ) {
    super(fault);
    this.canRescue = canRescue;
    this.holdsWorkout = holdsWorkout;
    this.fault = fault;
    this.detail = detail;
  }
}

export function refuseOver(maxBytes: number, sizeBytes: number): void {
  if (sizeBytes > maxBytes)
    throw new FileError('too-large', { code: 'over-size', megabytes: Math.round(maxBytes / 2 ** 20) });
}
