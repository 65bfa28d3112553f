import assert from 'node:assert/strict';

export function assertNear(actual, expected, tolerance, label = '') {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not ${expected} ± ${tolerance} ${label}`);
}
