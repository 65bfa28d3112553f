import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantOfWallClockMs, isTimeZone, localDateOf } from '../../src/time/local-time.ts';

const at = (text) => Date.parse(`${text}Z`);

test('the local date follows the zone across midnight and New Year', () => {
  assert.equal(localDateOf(at('2026-12-31T23:00'), 'Europe/Berlin'), '2027-01-01');
  assert.equal(localDateOf(at('2027-01-01T07:59'), 'America/Los_Angeles'), '2026-12-31');
  assert.equal(localDateOf(at('1901-12-13T20:45:52.207'), 'UTC'), '1901-12-13');
});

test('a clock reading becomes an instant on both sides of a daylight-saving change', () => {
  const instant = (reading) => instantOfWallClockMs(at(reading), 'Europe/Berlin');
  assert.equal(instant('2026-03-29T01:30'), at('2026-03-29T00:30'));
  assert.equal(instant('2026-03-29T03:30'), at('2026-03-29T01:30'));
  assert.equal(instant('2026-10-25T02:30'), at('2026-10-25T00:30'));
  assert.equal(instant('2026-10-25T03:30:00.250'), at('2026-10-25T02:30:00.250'));
});

test('an unknown zone is told from a real one', () => {
  assert.deepEqual(['Asia/Kathmandu', 'Nowhere/Land'].map(isTimeZone), [true, false]);
});

test('a zone that the device lacks gives the date in the device’s own', () => {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const instantMs = at('2026-06-01T23:30');
  assert.equal(localDateOf(instantMs, 'Europe/Renamed'), localDateOf(instantMs, timeZone));
});

test('the local date does without formatToParts, which is unreliable on iOS', (t) => {
  t.mock.method(Intl.DateTimeFormat.prototype, 'formatToParts', () => []);
  assert.equal(localDateOf(at('2026-03-04T18:15'), 'Asia/Kathmandu'), '2026-03-05');
});
