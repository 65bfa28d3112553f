import { randomUUID } from 'node:crypto';
import { paths } from '@bike/protocol/paths';
import type { riderOf } from './deployment.ts';

export const HEAD = {
  kind: 'ride',
  title: 'Lakes',
  language: 'en',
  locale: 'en-GB',
  units: 'metric',
  lineColor: '#e6197a',
};

export const stageOf = ({
  photos = [] as Uint8Array[],
  lines = [
    [
      [52, 13, 40, null],
      [52.1, 13.1, 50, null],
    ],
  ],
} = {}) => ({
  ...{ version: '1', obeyed: {}, place: 0 },
  photos: photos.map((photo) => Buffer.from(photo).toString('base64')),
  ride: {
    ...{ name: 'Lakes', date: '2026-06-13', sport: 'cycling', isIndoor: false, lines },
    totals: { distanceM: 13_000, movingS: 2000, elevGainM: 10 },
    profile: { elevM: [40, 50], speedMps: null },
  },
});

export function linksOf({ call }: ReturnType<typeof riderOf>) {
  const send = (method: string, path: string, body: unknown) =>
    call(method, paths.links + path, { 'content-type': 'application/json' }, JSON.stringify(body));
  return {
    create: (link = {}) =>
      send('POST', '', { subjectId: randomUUID(), head: HEAD, expiresInDays: null, ...link }),
    put: (id: string, tripId: string, stage: unknown) => send('PUT', `/${id}/stages/${tripId}`, stage),
    revoke: (id: string) => call('DELETE', `${paths.links}/${id}`),
  };
}
