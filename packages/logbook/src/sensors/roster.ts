import type { Context } from '../context.ts';
import type { Transaction } from '../db/database.ts';
import type { Settings } from '../settings/settings.ts';
import { isSameLabel } from '../trips/labels.ts';
import type { PairedSensor } from './paired-sensor.ts';

/** The paired sensors. They stay on this device, since their ids are its own. */
export interface Roster {
  readonly list: () => readonly PairedSensor[];
  readonly find: (id: string) => PairedSensor | undefined;
  readonly add: (sensor: Pick<PairedSensor, 'id' | 'name' | 'kinds'>) => Promise<void>;
  readonly change: (id: string, change: Partial<PairedSensor>) => Promise<void>;
  readonly forget: (id: string) => Promise<void>;
}

type Rewrite = (all: readonly PairedSensor[]) => PairedSensor[];

/** The list is read within the transaction, so that no change overwrites another. */
const rewriteIn = (tx: Transaction, settings: Settings, change: Rewrite): Promise<void> =>
  settings.write([['sensors', change(settings.current().sensors)]], tx);

export function createRoster({ db, settings }: Pick<Context, 'db' | 'settings'>): Roster {
  const list = (): readonly PairedSensor[] => settings.current().sensors;
  const rewrite = (change: Rewrite): Promise<void> => db.write((tx) => rewriteIn(tx, settings, change));
  return {
    list,
    find: (id) => list().find((sensor) => sensor.id === id),
    add: ({ id, name, kinds }) =>
      rewrite((all) => [
        ...all.filter((other) => other.id !== id),
        { id, name, kinds, bike: null, wheel: null },
      ]),
    change: (id, change) =>
      rewrite((all) => all.map((sensor) => (sensor.id === id ? { ...sensor, ...change } : sensor))),
    forget: (id) => rewrite((all) => all.filter((sensor) => sensor.id !== id)),
  };
}

/** For a bike that is renamed, or with null removed. */
export async function moveSensors(
  tx: Transaction,
  settings: Settings,
  from: string,
  to: string | null,
): Promise<void> {
  const isOnIt = ({ bike }: PairedSensor): boolean => bike !== null && isSameLabel(bike, from);
  if (settings.current().sensors.some(isOnIt))
    await rewriteIn(tx, settings, (all) =>
      all.map((sensor) => (isOnIt(sensor) ? { ...sensor, bike: to } : sensor)),
    );
}
