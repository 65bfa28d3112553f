import { FileError } from '@bike/core/formats/file-error';
import type { FileProblem } from '@bike/core/formats/file-error';
import { explain } from '../errors.ts';
import { HttpError } from '../http/request.ts';

/** What happened, and what the rider can do about it. */
export interface Explanation {
  readonly title: string;
  readonly advice: string;
}

const DOWNLOAD_PROBLEMS = {
  unreachable: {
    title: 'Can’t reach this address',
    advice: 'Check the link and your connection, then try again.',
  },
  blocked: {
    title: 'The site blocks this download',
    advice:
      'It does not let other pages read its files (CORS). Open the link, save the file, and choose it here.',
  },
  refused: {
    title: 'The site did not send the file',
    advice:
      'The link may have expired or need a sign-in. Open it in a browser, save the file, and choose it here.',
  },
  'broken-off': {
    title: 'The download broke off',
    advice: 'Check your connection, then try again.',
  },
} satisfies Record<string, Explanation>;

export class DownloadRefused extends Error {
  override name = 'DownloadRefused';
  readonly status: number;

  constructor(status: number) {
    super(`HTTP ${status}`);
    this.status = status;
  }
}

const FILE_ADVICE: Record<FileProblem, string> = {
  'no-route': 'It has no line and no positions. It may be an indoor ride, or hold only places.',
  'too-large': 'Export a shorter part of the ride, or export it as FIT, which is much smaller.',
  empty: 'Download or export it again.',
  'cut-off': 'It ends part-way. Download or export it again.',
  malformed: 'Export it again from the app that made it.',
  'web-page': 'Look for “Export GPX” or “Download” on that page, and import the file that it gives you.',
  'unknown-format': 'Export the ride in one of these formats and try again.',
  archive: 'Unpack it, and import the files in it.',
};

export function explainImportFailure(error: unknown): Explanation {
  if (error instanceof FileError) return { title: error.message, advice: FILE_ADVICE[error.problem] };
  if (error instanceof HttpError) return DOWNLOAD_PROBLEMS[error.problem];
  if (error instanceof DownloadRefused) {
    const { title, advice } = DOWNLOAD_PROBLEMS.refused;
    return { title: `${title} (HTTP ${error.status})`, advice };
  }
  return { title: 'The file could not be read', advice: explain(error) };
}
