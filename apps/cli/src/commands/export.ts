import { mkdtemp, rm } from 'node:fs/promises';
import { RiderError } from '@bike/logbook/errors';
import { i18n } from '@bike/messages/i18n';
import { Command, Option } from 'commander';
import { explainFailure } from '../explain-failure.ts';

interface Flags {
  data: string;
  email: string;
  recoveryKey?: string;
}

export function exportCommand(): Command {
  return new Command('export')
    .description(i18n.t('write a rider’s backup from the server’s data as an archive that the app imports'))
    .argument('<out>', i18n.t('the ZIP to write'))
    .addOption(
      new Option('--data <dir>', i18n.t('folder for the database and the objects'))
        .env('BIKE_DATA')
        .default('bike-data'),
    )
    .addOption(new Option('--email <address>', i18n.t('the rider’s account')).makeOptionMandatory())
    .addOption(new Option('--recovery-key <key>', i18n.t('for an encrypted backup')).env('BIKE_RECOVERY_KEY'))
    .action(exportAccount);
}

async function exportAccount(outPath: string, { data, email, recoveryKey }: Flags): Promise<void> {
  const { writeArchive } = await import('../export/write-archive.ts');
  // Beside the archive, where there is room for it, and where its plain contents are meant to be.
  const scratchDir = await mkdtemp(`${outPath}.part-`).catch((error: unknown) => {
    throw new Error(`${outPath}: ${explainFailure(error, 'written')}`);
  });
  try {
    const { tripCount, mediaCount, leftOut } = await writeArchive({
      dataDir: data,
      email,
      recoveryKey,
      scratchDir,
      outPath,
    });
    console.log(
      i18n.t(
        '{outPath}: {tripCount, plural, one {# trip} other {# trips}}, {mediaCount, plural, one {# photo or video} other {# photos and videos}}',
        { outPath, tripCount, mediaCount },
      ),
    );
    for (const reason of leftOut) console.error(reason);
    if (leftOut.length > 0) process.exitCode = 1;
  } catch (cause) {
    const isLocked = cause instanceof RiderError && cause.code === 'backup-locked';
    throw new Error(
      isLocked
        ? i18n.t('This backup is encrypted. Give its --recovery-key.')
        : explainFailure(cause, 'written'),
      { cause },
    );
  } finally {
    await rm(scratchDir, { recursive: true, force: true });
  }
}
