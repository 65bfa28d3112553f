import assert from 'node:assert/strict';

export function assertNear(actual, expected, tolerance, label = '') {
  if (Math.abs(actual - expected) <= tolerance) return;
  assert.fail(`${actual} is not ${expected} ± ${tolerance} ${label}`);
}
