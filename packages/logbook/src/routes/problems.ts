import type { RouteProblem } from '@bike/routing/route-error';

export type PlanningProblem =
  | { readonly code: 'no-route'; readonly why: RouteProblem }
  | { readonly code: 'route-unfinished' | 'nowhere-to-return' };
