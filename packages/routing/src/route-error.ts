import type { LatLon } from '@bike/core/geo/distance';
import type { TileId } from './tiles.ts';

export type RouteProblem =
  | { readonly code: 'no-way-near'; readonly position: LatLon }
  | { readonly code: 'no-connection' }
  /** The route would have to cross these, the nearest to its goal first. */
  | { readonly code: 'missing-tiles'; readonly tiles: readonly TileId[] };

export class RouteError extends Error {
  override readonly name = 'RouteError';
  readonly problem: RouteProblem;

  constructor(problem: RouteProblem) {
    super(problem.code);
    this.problem = problem;
  }
}

export function nullIfNoRoute(error: unknown): null {
  if (error instanceof RouteError) return null;
  throw error;
}
