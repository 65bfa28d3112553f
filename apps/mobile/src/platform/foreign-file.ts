import { SCRATCH_FOLDER } from '@bike/logbook/files/ports';
import type { LocalFile } from '@bike/logbook/files/ports';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { fileAt } from './files';
import { localFileOf } from './local-file';
import type { OfferedFile } from './offered-file';

/** iOS hands over a copy in Documents/Inbox or tmp/<app>-Inbox, which the app has to clear away. */
const IOS_INBOX = /^file:\/\/.*\/(Documents\/|tmp\/[^/]+-)Inbox\//;

/** Another app's file. A content URI may neither seek nor know its size, so it is read from the scratch folder. */
export function foreignFile(uri: string, displayName?: string): OfferedFile {
  const source = new File(uri);
  const name = displayName ?? source.name;
  let opened: Promise<LocalFile> | undefined;
  async function takeIn(): Promise<LocalFile> {
    const target = fileAt(`${SCRATCH_FOLDER}/incoming/${randomUUID()}`);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await (IOS_INBOX.test(uri) ? source.move(target) : source.copy(target));
    return localFileOf(target, name);
  }
  return { name, open: () => (opened ??= takeIn()) };
}
