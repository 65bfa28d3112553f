import type { Manoeuvre } from '@bike/routing/cues/turn-cue';
import type { RouteProblem } from '@bike/routing/route-error';
import { centreOf } from '@bike/routing/tiles';
import { i18n } from './i18n.ts';

type Worded = Manoeuvre & { readonly street: string | null };

const ALONE: Record<Exclude<Manoeuvre['kind'], 'roundabout'>, () => string> = {
  left: () => i18n.t('Turn left'),
  'slight-left': () => i18n.t('Bear left'),
  'sharp-left': () => i18n.t('Turn sharp left'),
  'keep-left': () => i18n.t('Keep left'),
  right: () => i18n.t('Turn right'),
  'slight-right': () => i18n.t('Bear right'),
  'sharp-right': () => i18n.t('Turn sharp right'),
  'keep-right': () => i18n.t('Keep right'),
  straight: () => i18n.t('Go straight on'),
  'u-turn': () => i18n.t('Turn round'),
  cross: () => i18n.t('Cross the main road'),
};

/** Without its street. */
export function wordManoeuvre(manoeuvre: Manoeuvre): string {
  return manoeuvre.kind === 'roundabout'
    ? i18n.t('At the roundabout, take exit {exit}', { exit: manoeuvre.exit })
    : ALONE[manoeuvre.kind]();
}

export function wordTurn(turn: Worded & { readonly then?: Worded | null }): string {
  const { kind, street, then } = turn;
  const first =
    street === null || kind === 'u-turn'
      ? wordManoeuvre(turn)
      : kind === 'cross'
        ? i18n.t('Cross {street}', { street })
        : i18n.t('{manoeuvre} onto {street}', { manoeuvre: wordManoeuvre(turn), street });
  return then ? i18n.t('{first}. Then: {second}', { first, second: wordTurn(then) }) : first;
}

export function wordRouteProblem(problem: RouteProblem): string {
  if (problem.code === 'no-connection') return i18n.t('No way for a bicycle joins these points.');
  const { lat, lon } = problem.code === 'no-way-near' ? problem.position : centreOf(problem.tiles[0]);
  const place = `${lat.toFixed(4)},${lon.toFixed(4)}`;
  return problem.code === 'no-way-near'
    ? i18n.t('There is no way for a bicycle within a kilometre of {place}.', { place })
    : i18n.t('The map is missing around {place}.', { place });
}
