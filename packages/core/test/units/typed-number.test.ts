import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asTypedNumber, parseTypedNumber } from '../../src/units/typed-number.ts';

test('a typed number may have either decimal mark, and any grouping', () => {
  const typed = ['12,5', '12.5', '3,000', '3.000', '3 000', '1.200.000', '0.125', asTypedNumber(1.2345)];
  assert.deepEqual(typed.map(parseTypedNumber), [12.5, 12.5, 3000, 3000, 3000, 1_200_000, 0.125, 1.23]);
  for (const text of ['', '-3', '1e9', '5 km', '1.2.3', '9'.repeat(400)])
    assert.equal(parseTypedNumber(text), null);
});
