import type { PocketPorts } from '@bike/logbook/pocket/ports';

export const pocketPorts: PocketPorts = { loadSpeaker: async () => (await import('./speech')).speaker };
