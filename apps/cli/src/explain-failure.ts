import { getSystemErrorMessage } from 'node:util';

const REASONS: Readonly<Record<string, string | undefined>> = {
  ENOENT: 'there is no such file or folder',
  EISDIR: 'it is a folder',
};

/** Words for a failure, without the codes and calls that Node puts in those of the file system. */
export function explainFailure(error: unknown, attempt: 'read' | 'written'): string {
  if (!(error instanceof Error)) return String(error);
  const { errno, code = '', message }: NodeJS.ErrnoException = error;
  return errno ? `The file cannot be ${attempt}: ${REASONS[code] ?? getSystemErrorMessage(errno)}.` : message;
}
