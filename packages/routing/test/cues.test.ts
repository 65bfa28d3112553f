import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TrackBuilder } from '@bike/core/track/builder';
import { reverseTrack } from '@bike/core/track/edit';
import { cumulativeDistancesM } from '@bike/core/track/survey';
import { Announcer } from '../src/cues/announcer.ts';
import { withCourseCues } from '../src/cues/course-points.ts';
import { legsAlong, matchLine } from '../src/match.ts';
import { Network } from '../src/network.ts';
import { planLegs } from '../src/plan.ts';
import { routeOf } from '../src/route.ts';
import { wayBack } from '../src/rejoin.ts';
import { at, drawnMap, way } from './support/drawn-map.ts';

const cue = (kind, atM, then = null) => ({ kind, atM, then, street: null, lat: 0, lon: 0 });

test('a cue does not replace that of a turn still to be ridden while there is time', () => {
  const announcer = new Announcer([cue('left', 300), cue('right', 348)]);
  const saidAtM = Array.from({ length: 60 }, (_, s) => 6 * s).filter((atM) => announcer.advance(atM, 6));
  assert.deepEqual(saidAtM, [228, 300]);
});

test('a course with one point for two close turns gets the second from the map', () => {
  const mapped = [cue('left', 300, { kind: 'right', street: 'Lane' })];
  assert.deepEqual(withCourseCues(mapped, [cue('left', 302)])[0].then, mapped[0].then);
  assert.equal(withCourseCues(mapped, [cue('left', 302), cue('right', 325)])[0].then, null);
  assert.equal(withCourseCues(mapped, [cue('right', 325)])[0].then, null);
});

test('a way back ends with the turn on to the route, in the route’s direction', async () => {
  const network = new Network(
    drawnMap([
      way(
        [
          [-2000, 0],
          [3000, 0],
        ],
        { name: 'Route' },
      ),
      way([
        [600, 900],
        [600, 0],
      ]),
    ]),
  );
  const builder = new TrackBuilder();
  for (let east = 0; east <= 2000; east += 10) builder.addPoint(at(east, 0));
  const track = builder.build();
  const route = { track, distancesM: cumulativeDistancesM(track) };
  for (const from of [at(600, 400), at(470, 160)]) {
    const { cues } = await wayBack(network, from, route, 100, {
      profile: 'quiet',
      timeZone: 'Europe/Berlin',
    });
    assert.deepEqual(
      cues.map(({ kind, street }) => `${kind} ${street}`),
      ['left Route'],
    );
  }
});

test('a line in reverse, followed or in the planner, takes a roundabout the way that traffic does', async () => {
  const rim = (turns, radiusM) =>
    [Math.cos, Math.sin].map((part) => 300 + radiusM * part(2 * Math.PI * turns));
  const arms = [0, 0.25, 0.5, 0.75];
  const ring = way(Array.from({ length: 17 }, (_, i) => rim((i % 16) / 16, 18)));
  const network = new Network(drawnMap([ring, ...arms.map((arm) => way([rim(arm, 18), rim(arm, 400)]))]));
  for (const timeZone of ['Europe/Berlin', 'Europe/London'])
    for (const arm of arms.slice(1)) {
      const options = { profile: 'quiet', timeZone };
      const plan = async (...ends) =>
        routeOf(
          await planLegs(
            network,
            ends.map((end) => at(...rim(end, 300))),
            options,
          ),
          {},
          options,
        );
      const track = reverseTrack((await plan(0, arm)).track);
      const { cues } = await matchLine(network, { track, distancesM: cumulativeDistancesM(track) }, options);
      const line = { track, distancesM: cumulativeDistancesM(track) };
      const replanned = await routeOf(await legsAlong(network, line, options), {}, options);
      assert.equal(replanned.walkM, 0);
      assert.deepEqual(replanned.cues[0].exit, cues[0].exit);
      const exit = 4 * (timeZone === 'Europe/Berlin' ? 1 - arm : arm);
      assert.deepEqual(
        cues.map((each) => [each.kind, each.exit]),
        [['roundabout', exit]],
        `${timeZone} ${arm}`,
      );
    }
});
