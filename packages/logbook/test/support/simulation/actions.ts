import { writeFile } from '../../../src/files/transfer.ts';
import { planRepair } from '../../../src/repair/plans.ts';
import { identityOf } from '../../../src/trips/identity.ts';
import { tripDraft } from '../device.ts';
import { allTrips } from '../riders.ts';
import { ACCOUNTS } from './clouds.ts';
import { FIELDS, rideNumbered, viewOf } from './model.ts';

const FILES_PER_ACCOUNT = 2;

/** What riders do. An action that takes a `view` is given one of the device's trips. */
export function riderActions({ model, random, pick, newId }) {
  let count = ACCOUNTS.length * FILES_PER_ACCOUNT;
  const viewsOf = (device, trips) => Promise.all(trips.map((trip) => viewOf(device, trip)));
  const isHere = async ({ logbook }, trip) =>
    (await logbook.trips.overlapping(identityOf(trip))).some(({ deletedAtMs }) => deletedAtMs === null);

  async function edit(device, view, change) {
    const after = await viewOf(device, await device.logbook.trips.edit(view.id, change));
    model.changed([view], [after], { isEdit: true });
    device.shownSynced.delete(view.id);
  }

  async function repair(device, before, plan) {
    if (plan.problem) return;
    const results = await device.logbook.repair.apply(plan).catch((error) => {
      if (error.code !== 'merge-across-accounts') throw error;
    });
    if (results) model.changed(before, await viewsOf(device, results));
  }
  const repairOne = async (device, view, how) =>
    repair(device, [view], planRepair(await device.logbook.trips.whole(view.id), how));

  return {
    async record(device) {
      const ride = count++;
      model.rode(ride, device.account);
      await device.logbook.trips.add(tripDraft({ ride: rideNumbered(ride) }));
    },
    async import(device) {
      if (!device.account) return;
      const ride =
        ACCOUNTS.indexOf(device.account) * FILES_PER_ACCOUNT + Math.floor(random() * FILES_PER_ACCOUNT);
      const draft = tripDraft({ source: 'imported', ride: rideNumbered(ride) });
      if (await isHere(device, (await device.logbook.trips.prepare(draft)).trip)) return;
      model.rode(ride, device.account);
      await device.logbook.trips.add(draft);
    },
    async label(device, view) {
      const field = pick(FIELDS);
      const mark = `${field}#${++count}`;
      model.added(mark, view, field);
      await edit(device, view, { [field]: mark });
    },
    async attach(device, view) {
      const id = newId();
      const filePath = `media/${id}.jpg`;
      await writeFile(device.ports.files, filePath, [new Uint8Array(400)]);
      const place = { takenAtMs: pick(view.steps), lat: 1, lon: 1, placedBy: 'exif' };
      model.added(id, view);
      await edit(device, view, {
        attach: [{ id, kind: pick(['photo', 'photo', 'video']), ...place, assetId: null, filePath }],
      });
    },
    detach: (device, view) => edit(device, view, { detachIds: view.media.slice(0, 1).map(({ id }) => id) }),
    trim: (device, view) =>
      repairOne(device, view, { type: 'cut', ranges: [{ start: 0, end: pick([1, 2, 3]) }] }),
    split: (device, view) =>
      view.pointCount > 55 && repairOne(device, view, { type: 'split', at: pick([20, 30, 40]) }),
    async merge(device, view) {
      const other = pick(
        (await allTrips(device)).filter(({ id, deletedAtMs }) => id !== view.id && !deletedAtMs),
      );
      if (!other) return;
      const before = [view, await viewOf(device, other)];
      await repair(device, before, await device.logbook.repair.planMerge([view.id, other.id]));
    },
    async undo(device, view) {
      const { repair: repairs, trips } = device.logbook;
      const past = await repairs.undoable(view.id);
      if (!past) return;
      const before = await viewsOf(device, await Promise.all(past.resultIds.map((id) => trips.get(id))));
      model.changed(before, await viewsOf(device, await repairs.undo(view.id)));
    },
    async delete(device, view) {
      const isSafe =
        device.shownSynced.has(view.id) && model.ownerOf(view) && model.ownerOf(view) !== device.account;
      (isSafe ? model.leftToCloud : model.deleted)(view);
      await device.logbook.trips.remove([view.id]);
      if (random() < 0.5) await device.logbook.trips.erase([view.id]);
    },
    async restore(device) {
      const trip = pick(
        (await allTrips(device)).filter(({ deletedBecause }) => deletedBecause?.startsWith('deleted')),
      );
      if (trip && !(await isHere(device, trip))) await device.logbook.trips.restore([trip.id]);
    },
    async remove({ logbook, account }, view) {
      if (!account) return;
      model.cloudLostSome();
      await logbook.backup.sync.removeFromCloud(view.id);
    },
    backUpAll: ({ logbook, account }) => account && logbook.backup.sync.backUpAll(),
    async hide({ logbook: { settings }, account }) {
      if (!account) return;
      const area = { id: newId(), lat: 52.5, lon: 13.4, radiusM: 500 };
      model.hid(area.id, account);
      await settings.update({ hiddenAreas: [...settings.current().hiddenAreas, area] });
    },
  };
}
