import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drivesOnLeftIn } from '@bike/routing/driving-side';
import { trafficZoneAt } from '../../src/routes/traffic-zone.ts';

const KEEP_LEFT = {
  Bangkok: [13.75, 100.5],
  'Chiang Rai': [19.91, 99.83],
  Ubon: [15.24, 104.85],
  Belfast: [54.6, -5.93],
  Nicosia: [35.15, 33.36],
  Tokyo: [35.68, 139.7],
  Perth: [-31.95, 115.86],
  Delhi: [28.6, 77.2],
  Nairobi: [-1.29, 36.82],
};
const KEEP_RIGHT = {
  Hanoi: [21.03, 105.85],
  'Dien Bien': [21.39, 103.02],
  'Ha Tinh': [18.34, 105.9],
  Luang: [19.89, 102.14],
  Gibraltar: [36.14, -5.35],
  Reykjavik: [64.14, -21.9],
  Addis: [9.03, 38.7],
  Kigali: [-1.95, 30.06],
};

test('the side of the road is the country’s, also where two share a time zone', () => {
  for (const [town, [lat, lon]] of Object.entries({ ...KEEP_LEFT, ...KEEP_RIGHT }))
    assert.equal(drivesOnLeftIn(trafficZoneAt({ lat, lon })), town in KEEP_LEFT, town);
});
