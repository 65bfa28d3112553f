import { openBackup } from './backup/backup.ts';
import type { BackupPorts } from './backup/backup.ts';
import { createCommutes } from './commutes/commutes.ts';
import { openContext } from './context.ts';
import type { Context } from './context.ts';
import type { Derivation } from './derived/derivation.ts';
import { createDigests } from './digests/digests.ts';
import { createElevation } from './elevation/elevation.ts';
import { createExports } from './export/exports.ts';
import type { ExportPorts } from './export/ports.ts';
import { SCRATCH_FOLDER } from './files/ports.ts';
import { createFollow } from './follow/follow.ts';
import { watchServices } from './garage/reminders.ts';
import { createGuidance } from './guidance/guidance.ts';
import { createHealth } from './health/health.ts';
import type { HealthPorts } from './health/ports.ts';
import type { HttpPorts } from './http/ports.ts';
import { createImports } from './import/imports.ts';
import { lazyFeatures } from './lazy-features.ts';
import type { LazyFeatures } from './lazy-features.ts';
import type { Links } from './links/links.ts';
import { watchLinks } from './links/watch.ts';
import { openMaps } from './maps/maps.ts';
import type { MapPorts } from './maps/ports.ts';
import { createMedia } from './media/media.ts';
import type { MediaPorts } from './media/ports.ts';
import { onDemand } from './on-demand.ts';
import type { OnDemand } from './on-demand.ts';
import { createOverview } from './overview/overview.ts';
import { createPocket } from './pocket/pocket.ts';
import type { PocketPorts } from './pocket/ports.ts';
import type { BasePorts } from './ports.ts';
import type { RecordingPorts } from './recording/ports.ts';
import { createRecording } from './recording/recording.ts';
import { createRepair } from './repair/repair.ts';
import { createRoutes } from './routes/routes.ts';
import type { SensorPorts } from './sensors/ports.ts';
import { createSensors } from './sensors/sensors.ts';
import { createSharing } from './sharing/sharing.ts';

export interface Ports
  extends
    BasePorts,
    RecordingPorts,
    SensorPorts,
    PocketPorts,
    HttpPorts,
    ExportPorts,
    MediaPorts,
    HealthPorts,
    MapPorts,
    BackupPorts {}

type Feature<Create extends (...needs: never[]) => unknown> = Awaited<ReturnType<Create>>;

/** Everything that a rider can do, without a screen. */
export interface Logbook
  extends
    LazyFeatures,
    Pick<
      Context,
      'room' | 'trips' | 'derived' | 'settings' | 'changes' | 'outbox' | 'files' | 'clock' | 'placeNamer'
    > {
  readonly recording: Feature<typeof createRecording>;
  readonly sensors: Feature<typeof createSensors>;
  readonly digests: Feature<typeof createDigests>;
  readonly overview: Feature<typeof createOverview>;
  readonly imports: Feature<typeof createImports>;
  readonly exports: Feature<typeof createExports>;
  readonly media: Feature<typeof createMedia>;
  readonly health: Feature<typeof createHealth>;
  readonly follow: Feature<typeof createFollow>;
  readonly repair: Feature<typeof createRepair>;
  readonly sharing: Feature<typeof createSharing>;
  readonly maps: Feature<typeof openMaps>;
  readonly elevation: Feature<typeof createElevation>;
  readonly routes: Feature<typeof createRoutes>;
  readonly guidance: Feature<typeof createGuidance>;
  readonly commutes: Feature<typeof createCommutes>;
  readonly links: OnDemand<Links>;
  readonly pocket: Feature<typeof createPocket>;
  readonly backup: Feature<typeof openBackup>;
  readonly reminders: Feature<typeof watchServices>;
  /** Takes up unfinished work. For when the rider opens the app, not for the background task. */
  resume(): Promise<void>;
  close(): Promise<void>;
}

export async function openLogbook(ports: Ports, derivations?: readonly Derivation[]): Promise<Logbook> {
  const context = await openContext(ports, derivations);
  const { room, trips, derived, settings, changes, outbox, files, clock, placeNamer } = context;
  // Leftovers only take space, so failing to clear them must not keep the rider from their trips.
  await files.delete(SCRATCH_FOLDER).catch(() => undefined);

  const recording = await createRecording(context, ports);
  const sensors = createSensors(context, ports, recording);
  const media = createMedia(context, ports);
  const backup = await openBackup(context, ports, media);
  const maps = await openMaps(context, ports);
  const follow = createFollow(context, recording);
  const guidance = createGuidance(context, { recording, follow, maps });
  const repair = createRepair(context);
  const lazy = lazyFeatures(context, ports, { maps, repair });
  const sharing = createSharing(context, ports, media);
  const links = onDemand(async () =>
    (await import('./links/links.ts')).createLinks(context, ports, { backup, sharing, tours: lazy.tours }),
  );
  watchLinks(context, { network: ports.network, sync: backup.sync, links });
  const reminders = watchServices(context, lazy.garage);
  return {
    ...lazy,
    ...{ room, trips, derived, settings, changes, outbox, files, clock, placeNamer },
    ...{ recording, sensors, follow, guidance, maps, media, repair, backup, sharing, links, reminders },
    commutes: createCommutes(context),
    digests: createDigests(context),
    elevation: createElevation(context, { repair, maps, recording, follow }),
    exports: createExports(context, ports, media),
    health: createHealth(context, ports),
    imports: createImports(context, ports, media),
    overview: createOverview(context),
    pocket: createPocket(context, ports, { recording, follow, guidance }),
    routes: createRoutes(context, maps),
    async resume() {
      await recording.stopOrphanedUpdates();
      // It may take minutes, and what it leaves undone is taken up next time.
      derived.rebuild().catch(() => undefined);
      await trips.eraseExpired();
      await reminders.schedule();
      await maps.tidy().catch(() => undefined);
      await Promise.all([backup.sync.syncNow(), outbox.wakeAll()]);
    },
    async close() {
      sensors.close();
      await Promise.all([maps.close(), reminders.idle()]);
      await context.close();
    },
  };
}
