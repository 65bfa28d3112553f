import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeFigures } from '@bike/core/figures/figures';
import { distanceBetweenM } from '@bike/core/geo/distance';
import { assertNear } from '@bike/core/testing/near';
import { Network } from '../src/network.ts';
import { planLegs } from '../src/plan.ts';
import { routeOf } from '../src/route.ts';
import { at, circle, drawnMap, ORIGIN, way } from './support/drawn-map.ts';

async function plan(ways, points, { profile = 'quiet', timeZone = 'Europe/Berlin', ...source } = {}) {
  const network = new Network({ ...drawnMap(ways), ...source });
  const options = { profile, timeZone };
  return routeOf(
    await planLegs(
      network,
      points.map((point) => at(...point)),
      options,
    ),
    network.source,
    options,
  );
}

/** Long enough to leave its tile, as a way must for a route to start on it. */
const street = (northM, tags) =>
  way(
    [
      [-3000, northM],
      [3000, northM],
    ],
    tags,
  );
const avenue = (eastM, tags) =>
  way(
    [
      [eastM, -3000],
      [eastM, 3000],
    ],
    tags,
  );
const said = ({ cues }) =>
  cues.map(({ kind, exit, street, then }) => [kind, exit, street, then?.kind].filter(Boolean).join(' '));

test('ways that only cross or touch are joined, across tiles, but not a bridge and the road under it', async () => {
  const across = await plan(
    [
      street(0),
      avenue(2000),
      way([
        [2000.3, 900],
        [2900, 900],
      ]),
    ],
    [
      [-2500, 0],
      [2500, 900],
    ],
  );
  assertNear(across.distanceM, 5900, 5);
  const bridged = [
    street(0),
    avenue(100, { brunnel: 'bridge', layer: 1 }),
    avenue(600),
    street(300, { brunnel: 'bridge', layer: 1 }),
    way([
      [600, 200],
      [650, 300],
    ]),
  ];
  assertNear(
    (
      await plan(bridged, [
        [0, 0],
        [100, 100],
      ])
    ).distanceM,
    600 + 200 + 112 + 550 + 200,
    5,
  );
});

test('a route within one edge, and one through its own points, are as long as the way', async () => {
  assertNear(
    (
      await plan(
        [street(0)],
        [
          [90, 20],
          [10, -20],
        ],
      )
    ).distanceM,
    80,
    1,
  );
  const outAndBack = await plan(
    [street(0)],
    [
      [0, 0],
      [200, 0],
      [100, 0],
    ],
  );
  assert.deepEqual([Math.round(outAndBack.distanceM), said(outAndBack)], [300, ['u-turn']]);
});

test('each profile takes its own way, and none a motorway or a forbidden way', async () => {
  const detour = (northM, tags) =>
    way(
      [
        [0, 0],
        [0, northM],
        [1000, northM],
        [1000, 0],
      ],
      tags,
    );
  const ways = [
    way([
      [-3000, 0],
      [0, 0],
    ]),
    way([
      [1000, 0],
      [3000, 0],
    ]),
    ...[{ class: 'motorway' }, { access: 'no' }, { class: 'primary', bicycle: 'no' }].map((tags) =>
      way(
        [
          [0, 0],
          [1000, 0],
        ],
        tags,
      ),
    ),
    way(
      [
        [0, 0],
        [500, 30],
        [1000, 0],
      ],
      { class: 'primary' },
    ),
    way(
      [
        [0, 0],
        [500, -150],
        [1000, 0],
      ],
      { class: 'tertiary' },
    ),
    detour(100, { class: 'path', subclass: 'cycleway' }),
    way(
      [
        [0, 0],
        [500, -400],
        [1000, 0],
      ],
      { class: 'track', surface: 'unpaved' },
    ),
  ];
  const taken = {};
  for (const profile of ['quiet', 'road', 'gravel', 'shortest'])
    taken[profile] = (
      await plan(
        ways,
        [
          [-100, 0],
          [1100, 0],
        ],
        { profile },
      )
    ).sections[1].kind;
  assert.deepEqual(taken, { quiet: 'cycleway', road: 'tertiary', gravel: 'track', shortest: 'primary' });
});

test('a one-way street and a footway are walked where that saves much, and that is marked', async () => {
  for (const tags of [{ oneway: -1 }, { class: 'path', subclass: 'footway' }]) {
    const ways = [street(0), street(50), avenue(0, tags), avenue(1000)];
    const route = await plan(ways, [
      [-100, 0],
      [-100, 50],
    ]);
    assertNear(route.walkM, 50, 1);
    assert.deepEqual(
      route.sections.map(({ isWalk }) => isWalk),
      [false, true, false],
    );
    assert.equal(
      (
        await plan(
          [...ways, avenue(40)],
          [
            [-100, 0],
            [-100, 50],
          ],
        )
      ).walkM,
      0,
    );
  }
});

test('a ring without a direction is ridden round as the country does, with its exit counted', async () => {
  const arm = (east, north, name) =>
    way(
      [
        [20 * east, 20 * north],
        [3000 * east, 3000 * north],
      ],
      { name },
    );
  const ways = [
    circle([0, 0], 20),
    arm(0, -1, 'South'),
    arm(1, 0, 'East'),
    arm(0, 1, 'North'),
    arm(-1, 0, 'West'),
  ];
  const toWest = (timeZone) =>
    plan(
      ways,
      [
        [0, -120],
        [-120, 0],
      ],
      { timeZone, profile: 'shortest' },
    );
  const [german, british] = [await toWest('Europe/Berlin'), await toWest('Europe/London')];
  assertNear(german.distanceM, 200 + 30 * Math.PI, 2);
  assertNear(british.distanceM, 200 + 10 * Math.PI, 2);
  assert.deepEqual([said(german), said(british)], [['roundabout 3 West'], ['roundabout 1 West']]);
});

test('a turn is a cue with its street, a bend without a choice is none, and two close turns are one', async () => {
  const bend = way(
    [
      [-3000, 0],
      [0, 0],
      [0, 400],
      [3000, 400],
    ],
    { name: 'Bend' },
  );
  const drive = way(
    [
      [0, 0],
      [60, 0],
    ],
    { class: 'service' },
  );
  assert.deepEqual(
    said(
      await plan(
        [bend, drive],
        [
          [-200, 0],
          [200, 400],
        ],
      ),
    ),
    [],
  );
  const grid = [street(0, { name: 'Low' }), street(25, { name: 'High' }), avenue(0, { name: 'Link' })];
  assert.deepEqual(
    said(
      await plan(grid, [
        [-200, 0],
        [0, 300],
      ]),
    ),
    ['left Link'],
  );
  const jog = await plan(grid, [
    [-200, 0],
    [200, 25],
  ]);
  assert.deepEqual(said(jog), ['left Link right']);
  assertNear(jog.cues[0].atM, 200, 1);
});

test('a fork says which side to keep, and a cycleway that crosses a main road is a cue', async () => {
  const fork = [
    way([
      [0, -3000],
      [0, 0],
      [-500, 3000],
    ]),
    way([
      [0, 0],
      [500, 3000],
    ]),
  ];
  assert.deepEqual(
    said(
      await plan(fork, [
        [0, -200],
        [50, 300],
      ]),
    ),
    ['keep-right'],
  );
  const cycleway = avenue(0, { class: 'path', subclass: 'cycleway' });
  const roads = [
    street(0, { class: 'primary', name: 'Ring' }),
    street(20, { class: 'primary', name: 'Ring' }),
    street(200),
  ];
  assert.deepEqual(
    said(
      await plan(
        [cycleway, ...roads],
        [
          [0, -200],
          [0, 400],
        ],
      ),
    ),
    ['cross Ring'],
  );
});

test('a hill is ridden round, and a tunnel under it has no climb', async () => {
  const heightsM = async (positions) =>
    Float64Array.from(positions, (position) => Math.max(80 - distanceBetweenM(position, ORIGIN) / 5, 0));
  const round = way([
    [-600, 0],
    [-600, 450],
    [600, 450],
    [600, 0],
  ]);
  const over = [street(0), avenue(0), round];
  assertNear(
    (
      await plan(
        over,
        [
          [-700, 0],
          [700, 0],
        ],
        { heightsM },
      )
    ).distanceM,
    2300,
    5,
  );
  const gainM = ({ track }) => computeFigures({ track, pauses: [] }).elevGainM;
  assertNear(
    gainM(
      await plan(
        over,
        [
          [-700, 0],
          [700, 0],
        ],
        { heightsM, profile: 'shortest' },
      ),
    ),
    70,
    12,
  );
  const under = [
    way([
      [-3000, 0],
      [-350, 0],
    ]),
    way(
      [
        [-350, 0],
        [350, 0],
      ],
      { brunnel: 'tunnel' },
    ),
    way([
      [350, 0],
      [3000, 0],
    ]),
    round,
  ];
  const tunnel = await plan(
    under,
    [
      [-700, 0],
      [700, 0],
    ],
    { heightsM },
  );
  assert.deepEqual([Math.round(tunnel.distanceM / 10), gainM(tunnel) < 8], [140, true]);
});

test('a missing or damaged tile, a point far from any way and an island each say so', async () => {
  const whole = drawnMap([street(0)]);
  const asked = [];
  await plan(
    [],
    [
      [-2500, 0],
      [2500, 0],
    ],
    { tile: (id) => (asked.push(id), whole.tile(id)) },
  );
  const hole = asked[2];
  for (const bytes of [null, new TextEncoder().encode('<html>Error</html>')]) {
    const tile = async (id) => (id.x === hole.x && id.y === hole.y ? bytes : whole.tile(id));
    await assert.rejects(
      plan(
        [],
        [
          [-2500, 0],
          [2500, 0],
        ],
        { tile },
      ),
      { problem: { code: 'missing-tiles', tiles: [hole] } },
    );
  }
  await assert.rejects(
    plan(
      [street(0)],
      [
        [0, 0],
        [0, 1500],
      ],
    ),
    { message: 'no-way-near' },
  );
  await assert.rejects(
    plan(
      [street(0), street(500)],
      [
        [0, 0],
        [0, 500],
      ],
    ),
    { message: 'no-connection' },
  );
});
