import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { generateJpeg } from '@bike/core/testing/media-files';
import { linkInfo, linksReply, MAX_SHARED_POINTS } from '@bike/protocol/links';
import { paths } from '@bike/protocol/paths';
import { assertRefused, type Deployment, QUOTA_BYTES, race } from '../support/deployment.ts';
import { HEAD, linksOf, stageOf } from '../support/links.ts';

const DAY_S = 86_400;

export function linkTests(deployment: Deployment) {
  const visit = (path: string, headers = {}) =>
    fetch(`${deployment.url()}${paths.shared}/${path}`, { headers });
  async function shared(link = {}, stage = stageOf()) {
    const rider = await deployment.signIn();
    const links = linksOf(rider);
    const { id } = linkInfo.parse(await (await links.create(link)).json());
    assert.equal((await links.put(id, 'trip', stage)).status, 204);
    return { rider, links, id };
  }
  async function addressesIn(id: string) {
    const page = await (await visit(id)).text();
    return [...new Set(page.match(new RegExp(`${id}/[\\w/.-]+`, 'g')))];
  }
  async function assertEnded(id: string, addresses: string[]) {
    const page = await visit(id);
    assert.equal(page.status, 404);
    assert.match(await page.text(), /no longer shared/);
    for (const address of addresses) await assertRefused(visit(address), 'not_found');
  }

  test('anyone opens a link, in a sandbox, without a cookie and unindexed', async () => {
    const { id } = await shared();
    const addresses = await addressesIn(id);
    assert.deepEqual(addresses.map((address) => address.split('.')[1]).sort(), ['gpx', 'json', 'png']);
    for (const address of [id, ...addresses]) {
      const { status, headers } = await visit(address);
      assert.equal(status, 200);
      assert.equal(headers.get('set-cookie'), null);
      assert.equal(headers.get('cache-control'), 'no-store');
      assert.match(String(headers.get('x-robots-tag')), /noindex/);
      assert.match(String(headers.get('content-security-policy')), /^sandbox (?!.*allow-same-origin)/);
    }
  });

  test('a revoked link gives nothing, frees its room, and cannot be written again', async () => {
    const before = await deployment.blobs();
    const { rider, links, id } = await shared({}, stageOf({ photos: [generateJpeg()] }));
    const addresses = await addressesIn(id);
    assert.ok((await rider.usage()).usedBytes > 500);
    assert.equal((await links.revoke(id)).status, 204);
    await assertEnded(id, addresses);
    await assertRefused(links.put(id, 'trip', stageOf()), 'not_found');
    assert.equal((await rider.usage()).usedBytes, 0);
    assert.deepEqual(await deployment.blobs(), before);
  });

  test('a link ends with its account', async () => {
    const before = await deployment.blobs();
    const { rider, id } = await shared();
    const addresses = await addressesIn(id);
    assert.equal((await rider.call('DELETE', paths.account)).status, 204);
    await assertEnded(id, addresses);
    assert.deepEqual(await deployment.blobs(), before);
  });

  test('a link ends when it expires', async () => {
    const { id } = await shared({ expiresInDays: 1 });
    deployment.pass(DAY_S - 1);
    const addresses = await addressesIn(id);
    assert.equal(addresses.length, 3);
    deployment.pass(1);
    await assertEnded(id, addresses);
  });

  test('sharing again brings a link’s expiry forward, and never puts it off', async () => {
    const { links, id } = await shared({ subjectId: 'one' });
    for (const expiresInDays of [1, 7, null]) await links.create({ subjectId: 'one', expiresInDays });
    deployment.pass(DAY_S);
    await assertEnded(id, []);
  });

  test('a body of countless values is refused before it is checked, and the largest ride is taken', async () => {
    const { links, id } = await shared();
    const pointsApart = (length: number) => Array.from({ length }, () => [[52, 13, 40, null]]);
    const countless = { ...stageOf(), photos: Array(1_000_000).fill(0) };
    await assertRefused(links.put(id, 'trip', countless), 'too_large');
    const largest = stageOf({ lines: pointsApart(MAX_SHARED_POINTS) });
    assert.equal((await links.put(id, 'trip', largest)).status, 204);
  });

  test('a trip has one link, and only its rider sees, changes or revokes it', async () => {
    const { rider, links, id } = await shared({ subjectId: 'one' });
    assert.equal(linkInfo.parse(await (await links.create({ subjectId: 'one' })).json()).id, id);
    const other = await deployment.signIn();
    await assertRefused(linksOf(other).put(id, 'trip', stageOf()), 'not_found');
    await assertRefused(other.call('DELETE', `${paths.links}/${id}/stages/trip`), 'not_found');
    await linksOf(other).revoke(id);
    const listOf = async (who = rider) =>
      linksReply.parse(await (await who.call('GET', paths.links)).json()).links;
    assert.deepEqual(await listOf(other), []);
    assert.equal((await listOf())[0].stages.length, 1);
    await assertRefused(fetch(deployment.url() + paths.links), 'unauthorized');
  });

  test('a withheld stage shows nothing, and still tells the rider’s devices what it obeys', async () => {
    const { rider, links, id } = await shared({}, stageOf({ photos: [generateJpeg()] }));
    const addresses = await addressesIn(id);
    const obeyed = { 'hiddenArea/home': 1000 };
    assert.equal((await links.put(id, 'trip', { ...stageOf(), obeyed, ride: null })).status, 204);
    await assertEnded(id, addresses);
    const [link] = linksReply.parse(await (await rider.call('GET', paths.links)).json()).links;
    assert.deepEqual(link.stages[0].obeyed, obeyed);
    assert.equal((await rider.usage()).usedBytes, JSON.stringify(obeyed).length);
  });

  test('only checked data and pictures are taken, and a picture loses its metadata', async () => {
    const { links, id } = await shared(
      {},
      stageOf({ photos: [generateJpeg({ position: { lat: 52, lon: 13 } })] }),
    );
    const photo = (await addressesIn(id)).find((address) => address.endsWith('.jpg')) ?? '';
    assert.doesNotMatch(await (await visit(photo)).text(), /Exif/);
    await assertRefused(links.put(id, 'trip', stageOf({ photos: [Buffer.from('<html>')] })), 'bad_request');
    await assertRefused(links.put(id, 'trip', stageOf({ lines: [[[91, 0, null, null]]] })), 'bad_request');
    await assertRefused(links.put(id, 'second', stageOf()), 'too_large');
    for (const wrong of [{ lineColor: 'red"><b>' }, { locale: '<b>' }])
      await assertRefused(links.create({ head: { ...HEAD, ...wrong } }), 'bad_request');
  });

  test('links count against the quota, and one can be replaced when it is full', async () => {
    const { rider, links, id } = await shared({ head: { ...HEAD, kind: 'tour' } });
    await rider.put(rider.newMediaKey(), Buffer.alloc(QUOTA_BYTES - (await rider.usage()).usedBytes));
    await assertRefused(links.put(id, randomUUID(), stageOf()), 'quota_full');
    assert.equal((await links.put(id, 'trip', stageOf())).status, 204);
    assert.equal((await rider.usage()).usedBytes, QUOTA_BYTES);
  });

  test('guessing at links is rate-limited', async () => {
    assert.deepEqual(await race(303, () => visit(`${'a'.repeat(22)}/lines.json`)), {
      not_found: 300,
      rate_limited: 3,
    });
  });
}
