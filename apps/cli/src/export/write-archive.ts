import { chmod, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { CloudStore } from '@bike/logbook/backup/client/cloud-store';
import { readAccount } from '@bike/logbook/backup/encryption/read-account';
import { webCipher } from '@bike/logbook/backup/encryption/web-cipher';
import { openSync } from '@bike/logbook/backup/sync/sync';
import { openContext } from '@bike/logbook/context';
import { createExports } from '@bike/logbook/export/exports';
import { createMedia } from '@bike/logbook/media/media';
import { noMediaLibrary } from '@bike/logbook/media/no-media-library';
import { nodePorts } from '@bike/logbook/node/ports';
import { wordProblem } from '@bike/messages/explain';
import { fileWords } from '@bike/messages/file-words';
import { i18n } from '@bike/messages/i18n';
import { readSettings } from '@bike/server/settings';
import { openStoredAccount } from '@bike/server/stored-account';
import { withPrivateWrites } from './private-writes.ts';

interface ArchiveOrder {
  dataDir: string;
  email: string;
  recoveryKey?: string;
  scratchDir: string;
  outPath: string;
}

interface WrittenArchive {
  tripCount: number;
  mediaCount: number;
  /** A sentence for each kind of thing that the archive lacks. */
  leftOut: string[];
}

const noThumbnail = (): Promise<never> => Promise.reject(new Error('An archive holds no thumbnails.'));

/** Changes nothing in the server's data. */
export async function writeArchive(order: ArchiveOrder): Promise<WrittenArchive> {
  const account = await openStoredAccount(readSettings(process.env), order);
  try {
    const reader = await readAccount(webCipher(crypto), account, order.recoveryKey);
    return await restoreAndExport(withPrivateWrites(reader), account.userId, order);
  } finally {
    await account.close();
  }
}

/** Does what the rider would on a new phone, so that the archive is the app's own. */
async function restoreAndExport(
  store: CloudStore,
  userId: string,
  { email, scratchDir, outPath }: ArchiveOrder,
): Promise<WrittenArchive> {
  const context = await openContext(nodePorts(join(scratchDir, 'logbook.db'), join(scratchDir, 'files')));
  try {
    const media = createMedia(context, { mediaLibrary: noMediaLibrary, thumbnailer: noThumbnail });
    const sync = await openSync(context, {
      media,
      network: { connection: () => Promise.resolve('unmetered'), subscribe: () => () => undefined },
      openStore: () => Promise.resolve(store),
    });
    await sync.begin({ userId, email });
    await sync.restore();
    await context.outbox.idle();
    await context.outbox.stop();
    const { report, problem } = sync.activity();

    const archive = await createExports(context, { fileWords }, media).exportEverything();
    const path = fileURLToPath(archive.file.uri);
    await chmod(path, 0o600);
    await rename(path, outPath);

    const trips = (report ? report.damaged + report.newer : 0) + archive.unreadableTripNames.length;
    const items = archive.missingMediaCount;
    const leftOut = [
      trips > 0 && i18n.t('{trips, plural, one {# trip} other {# trips}} could not be read.', { trips }),
      items > 0 &&
        i18n.t('{items, plural, one {# photo or video} other {# photos and videos}} could not be read.', {
          items,
        }),
      problem && wordProblem(problem),
    ];
    return { ...archive, leftOut: leftOut.filter((reason) => typeof reason === 'string') };
  } finally {
    await context.outbox.stop();
    await context.close();
  }
}
