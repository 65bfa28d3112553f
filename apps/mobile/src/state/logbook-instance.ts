import { openLogbook } from '@bike/logbook/logbook';
import type { Logbook } from '@bike/logbook/logbook';
import { openPorts } from '../platform/ports';
import { switchLanguage } from './language';

let opening: Promise<Logbook> | undefined;

/** The one logbook that screens and the background task share. After a failure the next call tries again. */
export function getLogbook(): Promise<Logbook> {
  return (opening ??= open().catch((error: unknown) => {
    opening = undefined;
    throw error;
  }));
}

/** The language is set before anything is worded, a failure to open included. Words that will not load stop nothing. */
async function open(): Promise<Logbook> {
  let logbook: Logbook | undefined;
  try {
    return (logbook = await openLogbook(await openPorts()));
  } finally {
    await switchLanguage(logbook?.settings.current().language ?? null).catch(() => {});
  }
}
