import { outlineSteps } from '@bike/core/follow/same-route';
import { splitSteps } from '@bike/core/follow/splits';
import { finishPaced } from '@bike/core/track/steps';
import { fileUnderRoute, findRoute, forget, storeSplits } from '../../follow/known-routes.ts';
import { derivation } from '../derivation.ts';
import { survey } from './ride.ts';

/** Each trip is filed under its route, so that finding a route's rides is one lookup. */
export const route = derivation({
  name: 'route',
  version: 1,
  needs: {},
  async compute({ id, given, db, pace }) {
    const outline = await finishPaced(outlineSteps(given.track), pace);
    return { outline, known: await findRoute(db, id, outline) };
  },
  store: (tx, { outline, known }, { trip }) => fileUnderRoute(tx, trip.id, outline, known),
  async onChange(tx, { type, trip }) {
    if (type === 'erased') await forget(tx, trip.id);
  },
});

export const splits = derivation({
  name: 'splits',
  version: 1,
  needs: { route, survey },
  async compute({ pace }, { route: found, survey: { track, movingS } }) {
    const { outline } = found.known ?? found;
    return { outline, timesS: await finishPaced(splitSteps(outline, track, movingS), pace) };
  },
  store: (tx, { outline, timesS }, { trip }) => storeSplits(tx, trip.id, outline, timesS),
});
