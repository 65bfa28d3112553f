import type { PlanningProblem } from '@bike/logbook/routes/problems';
import { i18n } from '../i18n.ts';
import type { Wording } from '../wording.ts';

export const routes: Wording<PlanningProblem> = {
  'no-route': ({ why }) =>
    ({
      'no-connection': i18n.t(
        'No way for a bicycle joins these points. Move one, or draw that stretch straight.',
      ),
      'no-way-near': i18n.t(
        'A point is over a kilometre from any way for a bicycle. Move it, or draw that stretch straight.',
      ),
      'missing-tiles': i18n.t(
        'A part of the map is not on this device and could not be fetched. Try again with a connection.',
      ),
    })[why.code],
  'route-unfinished': () => i18n.t('The route is not finished. Add points until it has a length.'),
  'nowhere-to-return': () => i18n.t('You have not left the start yet.'),
};
