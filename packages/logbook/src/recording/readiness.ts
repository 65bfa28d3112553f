import type { LocationAccess, LocationSource, RecordingPorts } from './ports.ts';

export interface Permissions {
  readonly location: LocationAccess;
  readonly areNoticesRefused: boolean;
}

/** Whether this device can record, and asking for what it lacks. */
export interface Readiness extends Pick<LocationSource, 'requestAlways' | 'openSettings' | 'watch'> {
  check(): Promise<Permissions>;
  /** Asks for location and then, if that allows a ride, for notifications. */
  request(): Promise<Permissions>;
}

/** "While using" warns and never blocks. Approximate location is as good as none. */
export function allowsRecording(access: LocationAccess): boolean {
  return access === 'always' || access === 'while-using' || access === 'in-front-only';
}

export function createReadiness({ location, notifier }: RecordingPorts): Readiness {
  const withNotices = async (access: LocationAccess): Promise<Permissions> => ({
    location: access,
    areNoticesRefused: await notifier.isRefused().catch(() => true),
  });
  return {
    requestAlways: () => location.requestAlways(),
    openSettings: location.openSettings,
    watch: (onPosition) => location.watch(onPosition),
    check: async () => withNotices(await location.access()),
    async request() {
      const access = await location.requestAccess();
      if (allowsRecording(access)) await notifier.requestAccess().catch(() => undefined);
      return withNotices(access);
    },
  };
}
