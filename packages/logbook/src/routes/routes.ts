import type { Context } from '../context.ts';
import type { Maps } from '../maps/maps.ts';
import type { Guide } from './guide.ts';
import { ownPace } from './own-pace.ts';
import type { OwnPace } from './own-pace.ts';
import type { Planner } from './planner.ts';

/** The router loads on first use. */
export interface Routes {
  openPlanner(tripId?: string): Promise<Planner>;
  /** A route's turns and surfaces. Without `mayFetch`, which is for the rider's tap, only from what is on the device. */
  guide(tripId: string, options: { mayFetch: boolean }): Promise<Guide>;
  ownPace(): Promise<OwnPace>;
}

export function createRoutes(context: Context, maps: Maps): Routes {
  return {
    openPlanner: async (tripId) => (await import('./planner.ts')).openPlanner(context, maps, tripId),
    guide: async (tripId, { mayFetch }) =>
      (await import('./guide.ts')).guideOf(context, maps, tripId, mayFetch),
    ownPace: () => ownPace(context.db.read),
  };
}
