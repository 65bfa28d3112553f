import { utcMsOf } from '@bike/core/calendar/days';
import type { Day } from '@bike/core/calendar/days';
import { HOUR_MS } from '@bike/core/time/durations';
import { localDateOf } from '@bike/core/time/local-time';
import type { Context } from '../context.ts';
import type { DuePart } from '../cues/cue.ts';
import { isSameLabel } from '../trips/labels.ts';
import { tallyOf } from '../overview/counting.ts';
import type { Trip } from '../trips/trip.ts';
import type { Garage } from './garage.ts';
import { openBikeShelf, openPartShelf } from './shelves.ts';
import type { Part } from './shelves.ts';
import type { Wear } from './wear.ts';

const REMINDER_HOUR = 9;

export interface ServiceReminders {
  /** Whether the rider keeps any parts. It costs nothing, so start-up may ask. */
  hasParts(): boolean;
  /** Has the system announce the next part that falls due by date, even if the app stays closed until then. */
  schedule(): Promise<void>;
  /** Resolves once the reminders that changes have set off are out. */
  idle(): Promise<void>;
}

/** Tells the rider when a ride or the calendar makes a part due. A rider without parts never loads the garage. */
export function watchServices(context: Context, garage: () => Promise<Garage>): ServiceReminders {
  const { trips, settings, changes, cues, clock } = context;
  const [bikeShelf, partShelf] = [openBikeShelf(settings), openPartShelf(settings)];
  const hasParts = (): boolean => partShelf.list().length > 0;
  const partsInUse = async (): Promise<Wear[]> => (hasParts() ? (await garage()).partsInUse() : []);
  const named = (due: readonly Wear[]): DuePart[] => due.map(({ part: { name, bike } }) => ({ name, bike }));

  let queue = Promise.resolve();
  // A reminder that fails here still shows in the app.
  const enqueue = (work: () => Promise<void>): Promise<void> =>
    (queue = queue.then(work).catch(() => undefined));

  /** An import adds many rides at once, which may wear a part out only together. */
  const newRides: Trip[] = [];

  async function announceWorn(): Promise<void> {
    const count = newRides.length;
    if (count === 0) return;
    const parts = await partsInUse();
    // The wear may or may not hold a ride that came meanwhile, whose own turn then judges them all.
    if (newRides.length > count) return;
    const rides = newRides.splice(0);
    const worn = parts.filter(({ part, wornM }) => {
      const addedM = rides.reduce((sum, ride) => sum + (wears(ride, part) ? ride.distanceM : 0), 0);
      return part.everyM !== null && wornM >= part.everyM && wornM - addedM < part.everyM;
    });
    if (worn.length > 0) await cues.present({ kind: 'part-worn', parts: named(worn) });
  }

  async function schedule(): Promise<void> {
    const waitS = (day: Day): number => (morningOf(day, clock.timeZone()) - clock.nowMs()) / 1000;
    const parts = await partsInUse();
    const [next] = parts.flatMap(({ dueOn }) => (dueOn && waitS(dueOn) >= 1 ? [dueOn] : [])).sort();
    if (!next) return cues.withdraw('service-date');
    const due = parts.filter(({ dueOn }) => dueOn === next);
    await cues.schedule({ kind: 'service-date', parts: named(due) }, Math.round(waitS(next)));
  }

  trips.observe(async (tx, event) => {
    const { trip, origin } = event;
    const isNewRide = event.type === 'added' && event.replaces.length === 0;
    // Renaming a bike moves all its rides, and wears nothing.
    const isRecent = clock.nowMs() - trip.endedAtMs < 24 * HOUR_MS;
    const isMoved = event.type === 'edited' && event.before.bike !== trip.bike && isRecent;
    if (origin === 'rider' && (isNewRide || isMoved) && tallyOf(trip))
      tx.afterCommit(() => {
        newRides.push(trip);
        void enqueue(announceWorn);
      });
  });

  let seen = [bikeShelf.list(), partShelf.list()];
  changes.subscribe((topic) => {
    if (topic !== 'settings' || (seen[0] === bikeShelf.list() && seen[1] === partShelf.list())) return;
    seen = [bikeShelf.list(), partShelf.list()];
    void enqueue(schedule);
  });

  return { hasParts, schedule: () => (hasParts() ? enqueue(schedule) : queue), idle: () => queue };
}

/** As `wearOf` has it. */
function wears({ bike, localDate, startedAtMs }: Trip, part: Part): boolean {
  const isSince = part.sinceMs === null ? localDate >= part.sinceDay : startedAtMs >= part.sinceMs;
  return isSince && isSameLabel(part.bike, bike ?? '');
}

/** To the hour. No zone is more than 14 hours ahead of UTC. */
function morningOf(day: Day, timeZone: string): number {
  let startMs = utcMsOf(day) - 14 * HOUR_MS;
  while (localDateOf(startMs, timeZone) < day) startMs += HOUR_MS;
  return startMs + REMINDER_HOUR * HOUR_MS;
}
