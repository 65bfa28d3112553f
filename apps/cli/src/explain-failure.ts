import { getSystemErrorMessage } from 'node:util';
import { FileError } from '@bike/core/formats/file-error';
import { RiderError } from '@bike/logbook/errors';
import { explain } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';

const REASONS: Readonly<Partial<Record<string, () => string>>> = {
  ENOENT: () => i18n.t('there is no such file or folder'),
  EISDIR: () => i18n.t('it is a folder'),
};

/** Words for a failure, without the codes and calls that Node puts in those of the file system. */
export function explainFailure(error: unknown, attempt: 'read' | 'written'): string {
  if (error instanceof FileError || error instanceof RiderError) return explain(error);
  if (!(error instanceof Error)) return String(error);
  const { errno, code = '', message }: NodeJS.ErrnoException = error;
  if (!errno) return message;
  const reason = REASONS[code]?.() ?? getSystemErrorMessage(errno);
  return attempt === 'read'
    ? i18n.t('The file cannot be read: {reason}.', { reason })
    : i18n.t('The file cannot be written: {reason}.', { reason });
}
