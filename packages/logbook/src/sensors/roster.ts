import { foldText } from '@bike/core/text/fold';
import { Mutex } from 'async-mutex';
import type { Settings } from '../settings/settings.ts';
import type { PairedSensor } from './paired-sensor.ts';

/** The paired sensors. They stay on this device, since their ids are its own. */
export interface Roster {
  readonly list: () => readonly PairedSensor[];
  readonly find: (id: string) => PairedSensor | undefined;
  readonly add: (sensor: Pick<PairedSensor, 'id' | 'name' | 'kinds'>) => Promise<void>;
  readonly change: (id: string, change: Partial<PairedSensor>) => Promise<void>;
  readonly forget: (id: string) => Promise<void>;
  /** For a bike that is renamed, or with null removed. */
  readonly moveBike: (from: string, to: string | null) => Promise<void>;
}

export function createRoster(settings: Settings): Roster {
  const mutex = new Mutex();
  const list = (): readonly PairedSensor[] => settings.current().sensors;
  const rewrite = (change: (all: readonly PairedSensor[]) => PairedSensor[]): Promise<void> =>
    mutex.runExclusive(() => settings.update({ sensors: change(list()) }));
  const changeWhere = (isMeant: (sensor: PairedSensor) => boolean, change: Partial<PairedSensor>) =>
    rewrite((all) => all.map((sensor) => (isMeant(sensor) ? { ...sensor, ...change } : sensor)));
  return {
    list,
    find: (id) => list().find((sensor) => sensor.id === id),
    add: ({ id, name, kinds }) =>
      rewrite((all) => [
        ...all.filter((other) => other.id !== id),
        { id, name, kinds, bike: null, wheel: null },
      ]),
    change: (id, change) => changeWhere((sensor) => sensor.id === id, change),
    forget: (id) => rewrite((all) => all.filter((sensor) => sensor.id !== id)),
    moveBike: (from, to) =>
      changeWhere(({ bike }) => bike !== null && foldText(bike) === foldText(from), { bike: to }),
  };
}
