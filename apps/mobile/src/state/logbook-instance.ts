import { openLogbook } from '@bike/logbook/logbook';
import type { Logbook } from '@bike/logbook/logbook';
import { openPorts } from '../platform/ports';

let opening: Promise<Logbook> | undefined;

/** The one logbook that screens and the background task share. After a failure the next call tries again. */
export function getLogbook(): Promise<Logbook> {
  return (opening ??= openPorts()
    .then(openLogbook)
    .catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));
}
