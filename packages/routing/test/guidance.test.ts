import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceBetweenM, offsetByM } from '@bike/core/geo/distance';
import { assertNear } from '@bike/core/testing/near';
import { seededRandom } from '@bike/core/testing/random';
import { TrackBuilder } from '@bike/core/track/builder';
import { fractionalIndexOf, interpolate } from '@bike/core/track/interpolation';
import { cumulativeDistancesM } from '@bike/core/track/survey';
import { positionOf } from '@bike/core/track/track';
import { Announcer } from '../src/cues/announcer.ts';
import { matchLine } from '../src/match.ts';
import { Network } from '../src/network.ts';
import { planLegs } from '../src/plan.ts';
import { wayBack } from '../src/rejoin.ts';
import { roundTrips } from '../src/round-trips.ts';
import { routeOf } from '../src/route.ts';
import { at, drawnMap, endlessTown, way } from './support/drawn-map.ts';
import { mapSourceOf, peerRoutes, skipWithoutMaps } from './support/maps.ts';

const OPTIONS = { profile: 'quiet', timeZone: 'Europe/Berlin' };
const town = new Network(endlessTown());
const plan = async (network, ...points) => routeOf(await planLegs(network, points, OPTIONS), {}, OPTIONS);
const measured = (track) => ({ track, distancesM: cumulativeDistancesM(track) });

/** The line as a receiver would record it, a point every 6 m, wandering by 3 m. */
function ridden(track, seed) {
  const [random, distancesM, builder] = [seededRandom(seed), cumulativeDistancesM(track), new TrackBuilder()];
  let error = [0, 0];
  for (let metres = 0; metres <= distancesM.at(-1); metres += 6) {
    const index = fractionalIndexOf(distancesM, metres);
    error = error.map((value) => 0.97 * value + 2.5 * (random() - 0.5));
    builder.addPoint(
      offsetByM({ lat: interpolate(track.lat, index), lon: interpolate(track.lon, index) }, ...error),
    );
  }
  return measured(builder.build());
}

const shareFound = (wanted, found) =>
  wanted.filter((cue) => found.some((other) => other.kind === cue.kind && distanceBetweenM(cue, other) < 15))
    .length / wanted.length;

test('each cue is said once, in order, 5 to 20 s ahead, at any speed and under jitter', async () => {
  const { cues, distanceM } = await plan(town, at(0, 0), at(4000, 3000));
  assert.ok(cues.length > 10);
  for (const speedMps of [2, 6, 14]) {
    const [announcer, random, heard] = [new Announcer(cues), seededRandom(speedMps), []];
    for (let atM = -25 * speedMps; atM < distanceM; atM += speedMps) {
      const cue = announcer.advance(atM + 8 * (random() - 0.5), speedMps * (0.9 + 0.2 * random()));
      if (cue) assertNear((cue.atM - atM) / speedMps, 12.5, 7.5);
      if (cue) heard.push(cue);
    }
    assert.deepEqual(heard, cues);
  }
});

test('a recorded loop gets the cues of the route that it rode, at its own distances', async () => {
  const route = await plan(town, at(0, 0), at(2000, 1500), at(3000, -500), at(0, -200));
  const line = ridden(route.track, 1);
  const { cues } = await matchLine(town, line, OPTIONS);
  const turns = route.cues.filter(({ kind }) => kind !== 'u-turn');
  assert.ok(
    shareFound(turns, cues) > 0.85 && shareFound(cues, route.cues) > 0.85,
    `${shareFound(turns, cues)} ${shareFound(cues, route.cues)}`,
  );
  for (const cue of cues)
    assert.ok(distanceBetweenM(cue, positionOf(line.track, line.distancesM.indexOf(cue.atM))) < 15);
});

test('a line across a field, or off the map, gets cues only where it follows a way', async () => {
  const roads = [
    way([
      [-3000, 0],
      [3000, 0],
    ]),
    way(
      [
        [0, -3000],
        [0, 3000],
      ],
      { name: 'North' },
    ),
  ];
  const builder = new TrackBuilder();
  for (const point of [
    [-2000, 900],
    [-1000, 0],
    [0, 0],
    [0, 800],
  ])
    builder.addPoint(at(...point));
  const line = ridden(builder.build(), 2);
  const { cues } = await matchLine(new Network(drawnMap(roads)), line, OPTIONS);
  assert.deepEqual(
    cues.map(({ kind, street }) => [kind, street]),
    [['left', 'North']],
  );
  assert.deepEqual(await matchLine(new Network({ tile: async () => null }), line, OPTIONS), {
    cues: [],
    sections: [],
    isWhole: false,
  });
});

test(
  'on real files of maps, a recorded ride gets over 85% of its route’s cues',
  { skip: skipWithoutMaps },
  async (t) => {
    const [planned, matched] = [[], []];
    for (const [i, { area, from, to }] of peerRoutes().entries()) {
      if (i % 10 > 0) continue;
      const network = new Network(mapSourceOf(area));
      const route = await plan(network, from, to);
      planned.push(...route.cues);
      matched.push(...(await matchLine(network, ridden(route.track, i), OPTIONS)).cues);
    }
    t.diagnostic(
      `${planned.length} cues: ${shareFound(planned, matched)} found, ${shareFound(matched, planned)} right`,
    );
    assert.ok(Math.min(shareFound(planned, matched), shareFound(matched, planned)) > 0.85);
  },
);

test('a rider who has left the route is led to a point ahead', async () => {
  const route = await plan(town, at(0, 0), at(5000, 0));
  const back = await wayBack(town, at(1500, 600), measured(route.track), 1000, OPTIONS);
  assert.ok(back.rejoinsAtM > 1700 && back.distanceM < 1800, `${back.rejoinsAtM} ${back.distanceM}`);
});

test('a rider who missed a turn rides on to the next, and is told to turn round only where that is far shorter', async () => {
  const cuesWith = async (nextStreetM) => {
    const map = new Network(
      drawnMap([
        way([
          [0, 0],
          [3000, 0],
        ]),
        way(
          [
            [800, 0],
            [800, 2000],
          ],
          { name: 'Missed' },
        ),
        way(
          [
            [nextStreetM, 0],
            [nextStreetM, 400],
            [800, 400],
          ],
          { name: 'Next' },
        ),
      ]),
    );
    const route = await plan(map, at(0, 0), at(800, 2000));
    const { cues } = await wayBack(
      map,
      { ...at(1080, 0), headingDeg: 90 },
      measured(route.track),
      800,
      OPTIONS,
    );
    return cues.map(({ kind, street }) => `${kind} ${street}`);
  };
  assert.deepEqual(await cuesWith(1200), ['left Next', 'right Missed']);
  assert.deepEqual(await cuesWith(2500), ['u-turn null', 'right Missed']);
});

test('three round trips are near the wanted length, end where they start, and ride little twice', async () => {
  const trips = await roundTrips(town, at(0, 0), 12_000, OPTIONS);
  assert.equal(trips.length, 3);
  for (const { steps, distanceM } of trips) {
    const { track } = await routeOf([{ steps }], {}, OPTIONS);
    assertNear(distanceM, 12_000, 1200);
    assert.ok(distanceBetweenM(positionOf(track, 0), positionOf(track, track.length - 1)) < 1);
    assert.ok(
      new Set(steps.map(({ tile, half }) => `${tile.graph.x} ${tile.graph.y} ${half >> 1}`)).size >
        0.95 * steps.length,
    );
  }
});
