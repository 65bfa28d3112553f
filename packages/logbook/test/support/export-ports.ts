import type { ExportPorts } from '../../src/export/ports.ts';

export const exportTestPorts = (): ExportPorts => ({
  fileWords: {
    pin: (kind, number) => `${kind === 'photo' ? 'Photo' : 'Video'} ${number}`,
    turn: ({ kind, street }) => `${kind} ${street}`,
    untitledFile: () => 'Trip',
    untitledRide: () => 'Ride',
    archive: (localDate) => `Bike trips ${localDate}`,
  },
});
