import assert from 'node:assert/strict';
import { generateRide } from '@bike/core/testing/rides';
import { DAY_MS } from '@bike/core/time/durations';
import { TEST_NOW_MS } from '../clock.ts';
import { allTrips } from '../riders.ts';

export const FIELDS = ['name', 'notes', 'bike'];
const FIRST_RIDE_MS = TEST_NOW_MS - 100 * DAY_MS;

/** Each ride has a day to itself, so a point's time tells which ride it is from. */
export const rideNumbered = (number) =>
  generateRide({ seed: number, points: 60, startMs: FIRST_RIDE_MS + number * DAY_MS });
const rideAt = (timeMs) => Math.floor((timeMs - FIRST_RIDE_MS) / DAY_MS);

/** The steps between a track's points, each by the time at which it begins. */
export function stepsOf({ timeMs, segmentStarts }) {
  return [...timeMs].filter((_, i) => i + 1 < timeMs.length && !segmentStarts.includes(i + 1));
}

/** Every edit writes a mark of its own, such as "notes#12", which stays recognisable when values are combined. */
const marksIn = (trip) => FIELDS.flatMap((field) => trip[field]?.match(/\w+#\d+/g) ?? []);

/** A trip as its rider sees it. `things` are its marks and the ids of its photos. */
export async function viewOf({ logbook }, trip) {
  const steps = stepsOf((await logbook.trips.ride(trip.id)).track);
  const media = await logbook.trips.media(trip.id);
  const things = [...marksIn(trip), ...media.map(({ id }) => id)];
  return { ...trip, steps, media, things, rides: [...new Set(steps.map(rideAt))] };
}

export async function viewsOn(device) {
  return Promise.all((await allTrips(device)).map((trip) => viewOf(device, trip)));
}

/** What the riders did, and so what they may expect to find. It knows nothing of how sync works. */
export function createModel() {
  /** By number: `{ owner, steps, family }`. Rides that were merged share a family. */
  const rides = new Map();
  /** Marks and photos: `{ ride, field, isGivenUp, isOverwritten }`. */
  const things = new Map();
  const deleted = new Set();
  /** Deleted on a device that was not signed in to them, after it had shown them as synced. */
  const leftToCloud = new Set();
  const areas = new Map();
  let hasCloudLostAny = false;
  const familyOf = (ride) => rides.get(ride).family;
  const anyOfFamily = (set, ride) => [...set].some((other) => familyOf(other) === familyOf(ride));
  const isDue = (ride) => !anyOfFamily(deleted, ride) && !(hasCloudLostAny && anyOfFamily(leftToCloud, ride));

  /** Only an edit that had a rival for the same field may be in Recently deleted instead. */
  function hasRival(id, { ride, field }) {
    return [...things].some(
      ([otherId, other]) =>
        otherId !== id &&
        other.field === field &&
        !other.isOverwritten &&
        familyOf(other.ride) === familyOf(ride),
    );
  }

  return {
    ownerOf: (view) => view.rides.map((ride) => rides.get(ride).owner).find(Boolean),
    rode(ride, owner) {
      if (!rides.has(ride))
        rides.set(ride, { owner, steps: new Set(stepsOf(rideNumbered(ride).track)), family: ride });
    },
    added: (id, view, field = null) => void things.set(id, { ride: view.rides[0], field }),
    /** What was in the trips before and is not in those after, the rider gave up. */
    changed(before, after, { isEdit = false } = {}) {
      const left = new Set(after.flatMap((view) => [...view.things, ...view.steps]));
      for (const id of before.flatMap((view) => view.things).filter((each) => !left.has(each)))
        Object.assign(things.get(id), { isGivenUp: true, isOverwritten: isEdit });
      for (const step of before.flatMap((view) => view.steps).filter((each) => !left.has(each)))
        rides.get(rideAt(step)).steps.delete(step);
      const families = before.flatMap((view) => view.rides.map(familyOf));
      for (const ride of rides.values()) if (families.includes(ride.family)) ride.family = families[0];
    },
    deleted: (view) => view.rides.forEach((ride) => deleted.add(ride)),
    leftToCloud: (view) => view.rides.forEach((ride) => leftToCloud.add(ride)),
    cloudLostSome: () => void (hasCloudLostAny = true),
    hid: (id, owner) => void areas.set(id, owner),

    /** `restored` has, for each account, what a new phone gets. `everywhere` is all that any old one holds. */
    async check(restored, everywhere) {
      const live = restored.flatMap(({ views }) => views);
      const steps = live.flatMap((view) => view.steps);
      assert.deepEqual(
        steps.filter((step, i) => steps.indexOf(step) !== i).map(rideAt),
        [],
        'rides are doubled',
      );
      for (const [number, ride] of rides) {
        const lost = [...ride.steps].filter((step) => !steps.includes(step));
        if (isDue(number)) assert.equal(lost.length, 0, `steps of ride ${number} are lost`);
      }
      for (const [id, thing] of things) {
        if (thing.isGivenUp || !isDue(thing.ride)) continue;
        const places = thing.field && hasRival(id, thing) ? [...live, ...everywhere] : live;
        assert.ok(
          places.some((view) => view.things.includes(id)),
          `${id} of ride ${thing.ride} is lost`,
        );
      }
      for (const { account, views, device } of restored) {
        for (const view of views) {
          assert.ok(
            view.rides.every((ride) => (rides.get(ride).owner ?? account) === account),
            `ride ${view.rides} has crossed accounts`,
          );
          for (const item of view.rides.every(isDue) ? view.media : [])
            assert.ok(await device.logbook.media.openOriginal(item), `the file of ${item.id} is lost`);
        }
        assert.deepEqual(
          device.logbook.settings.current().hiddenAreas.map(({ id }) => id),
          [...areas]
            .filter(([, owner]) => owner === account)
            .map(([id]) => id)
            .sort(),
          'hidden areas',
        );
      }
    },
  };
}
