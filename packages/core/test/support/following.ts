import { Follower } from '../../src/follow/follower.ts';
import { routeOf } from '../../src/follow/route.ts';
import { corners, pointsThrough, rideOf } from './journeys.ts';

export const SHAPES = {
  straight: '0,0 3000,0',
  loop: '0,0 1000,0 1000,800 0,800 0,0',
  'figure-eight': '0,0 500,500 1000,0 500,-500 -500,500 -1000,0 -500,-500 0,0',
  'out-and-back': '0,0 1500,0 1500,500 1500,0 0,0',
  lollipop: '0,0 800,0 1200,300 1200,-300 800,0 0,0',
  'three laps': '0,0 400,0 400,300 0,300 0,0 400,0 400,300 0,300 0,0 400,0 400,300 0,300 0,0',
  switchbacks: '0,0 300,10 0,25 300,40 0,55 300,70 0,85',
};

export const along = (shape, options) => pointsThrough(corners(shape), options);
export const routeAlong = (shape, direction = 'forward', options) =>
  routeOf(rideOf(along(shape, options)), direction);

export function follow(route, points, movingS = points.map((_, i) => i), passesSkipped = 0) {
  const follower = new Follower(route, passesSkipped);
  const statuses = points.map((point, i) => {
    follower.advance(point, movingS[i]);
    return follower.status();
  });
  const phases = statuses.map(({ phase }) => phase).filter((phase, i, all) => phase !== all[i - 1]);
  return { statuses, phases, last: statuses.at(-1) };
}
