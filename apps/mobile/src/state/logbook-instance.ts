import { openLogbook } from '@bike/logbook/logbook';
import type { Logbook } from '@bike/logbook/logbook';
import { onDemand } from '@bike/logbook/on-demand';
import { openPorts } from '../platform/ports';
import { switchLanguage } from './language';

/** The one logbook that screens and the background task share. After a failure the next call tries again. */
export const getLogbook = onDemand(open);

/** The language is set before anything is worded, a failure to open included. Words that will not load stop nothing. */
async function open(): Promise<Logbook> {
  let logbook: Logbook | undefined;
  try {
    return (logbook = await openLogbook(await openPorts()));
  } finally {
    await switchLanguage(logbook?.settings.current().language ?? null).catch(() => {});
  }
}
