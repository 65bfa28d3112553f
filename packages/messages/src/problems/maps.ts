import type { MapProblem } from '@bike/logbook/maps/problems';
import { i18n } from '../i18n.ts';
import type { Wording } from '../wording.ts';

export const maps: Wording<MapProblem> = {
  'map-area-too-large': () => i18n.t('This area is too large. Zoom in, or split the route.'),
  'map-no-room': () =>
    i18n.t(
      'There is too little room for a map, as some is kept for your rides. Free some space and try again.',
    ),
  'map-files-lost': () => i18n.t('Some of this map is missing or damaged. Try again to fetch what it lacks.'),
  'map-provider-busy': () => i18n.t('The map provider is busy just now.'),
  'map-not-a-map': () =>
    i18n.t('What arrived is not a map. If this Wi-Fi has a sign-in page, sign in and try again.'),
  'map-not-found': () => i18n.t('The map provider does not have this map. Try again later.'),
  'map-refused': ({ status }) =>
    i18n.t('The map provider refused the download (error {status}). Try again later.', { status }),
  'map-tiles-bad': ({ count }) =>
    i18n.t(
      '{count, plural, one {# piece of the map was} other {# pieces of the map were}} missing or damaged at the provider. The rest is saved.',
      { count },
    ),
};
