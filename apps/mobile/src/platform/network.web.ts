import type { Connection, Network } from '@bike/logbook/backup/client/ports';

const EVENTS = ['online', 'offline'];

function connection(): Connection {
  if (!navigator.onLine) return 'offline';
  // Only browsers on Android tell the kind of connection.
  return (navigator as { connection?: { type?: string } }).connection?.type === 'cellular'
    ? 'metered'
    : 'unmetered';
}

export const network: Network = {
  connection: async () => connection(),
  subscribe(listener) {
    const notify = (): void => listener(connection());
    for (const event of EVENTS) window.addEventListener(event, notify);
    return () => EVENTS.forEach((event) => window.removeEventListener(event, notify));
  },
};
