import { defaultTripName } from '../places/default-name.ts';
import { checksumOf } from '../trips/checksum.ts';
import { historyOf } from '../trips/edits.ts';
import { differIn } from '../trips/field-values.ts';
import { followedBy, latest } from '../trips/history.ts';
import { isSameLabel } from '../trips/labels.ts';
import { changedTags } from '../trips/tags.ts';
import type { Trip } from '../trips/trip.ts';
import type { TripChange } from '../trips/writer.ts';
import type { NamedPlace } from './places.ts';

const FILED_FIELDS = ['name', 'tags', 'filing'] as const;
type Filed = Pick<Trip, (typeof FILED_FIELDS)[number]>;

/** What Strava and Garmin call a ride that nobody has named. */
const STOCK_NAME = /^((Morning|Lunch|Afternoon|Evening|Night) (E-Bike )?Ride|(Road )?Cycling|Untitled)$/;
/** Besides the device's, since an old ride may have been named in another. */
const COMMON_LOCALES = ['en-GB', 'en-US'];

/** What files a trip as a ride to `destination`, or with null takes that back. Null when it is so already. */
export function filingChange(trip: Trip, destination: NamedPlace | null, locale: string): TripChange | null {
  if (trip.filing?.name === destination?.rideName) return null;
  const filed = filedAs(trip, destination, locale);
  const changed = FILED_FIELDS.filter((name) => differIn(name, trip, filed));
  if (changed.length === 0) return null;
  // Dated just after the value that it replaces, it loses to whatever the rider has typed on another device.
  const history = historyOf(trip);
  const { fields } = history;
  for (const name of changed)
    fields[name] = followedBy(fields[name], [latest(fields[name])[0] + 1, checksumOf(filed[name])]);
  return { ...filed, merged: { history } };
}

function filedAs(trip: Trip, destination: NamedPlace | null, locale: string): Filed {
  const { filing, startPlace, startedAtMs, timeZone } = trip;
  const defaultNames = [locale, ...COMMON_LOCALES].map((each) =>
    defaultTripName(startPlace, startedAtMs, timeZone, each),
  );
  const ownName = trip.name === filing?.name ? filing.formerName : trip.name;
  const isTyped = trip.name !== filing?.name && !defaultNames.includes(ownName) && !STOCK_NAME.test(ownName);
  const tags = changedTags(trip.tags, { remove: filing?.tag ? [filing.tag] : [] });
  // "To work (1)" still names the place, so shares must go on hiding it.
  if (filing && isTyped && ownName.includes(filing.name))
    return destination ? trip : { name: ownName, tags, filing: { ...filing, tag: null } };
  if (!destination) return { name: ownName, tags, filing: null };
  const { rideName, tag } = destination;
  return {
    name: isTyped ? ownName : rideName,
    tags: changedTags(tags, { add: [tag] }),
    filing: {
      name: rideName,
      formerName: isTyped ? defaultNames[0] : ownName,
      tag: tags.some((own) => isSameLabel(own, tag)) ? null : tag,
    },
  };
}
