import { Mutex } from 'async-mutex';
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

export function createRoster(settings: Settings): Roster {
  const mutex = new Mutex();
  const list = (): readonly PairedSensor[] => settings.current().sensors;
  const rewrite = (change: (all: readonly PairedSensor[]) => PairedSensor[]): Promise<void> =>
    mutex.runExclusive(() => settings.update({ sensors: change(list()) }));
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
export async function moveSensors(settings: Settings, from: string, to: string | null): Promise<void> {
  const { list, change } = createRoster(settings);
  for (const { id, bike } of list())
    if (bike !== null && isSameLabel(bike, from)) await change(id, { bike: to });
}
