import type { LiveRide } from '@bike/logbook/recording/live-ride';
import type { LocationAccess } from '@bike/logbook/recording/ports';
import type { Permissions } from '@bike/logbook/recording/readiness';
import { warningsOf } from '@bike/logbook/recording/ride-cues';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { wordsOf } from '../../cues/wording';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Banner } from '../../ui/Banner';
import { useDialogs } from '../../ui/dialogs';
import { useCanRideIndoors } from '../sensors/IndoorStart';
import { SensorNotices } from '../sensors/SensorNotices';

interface NoticesProps {
  ride: LiveRide | null;
  permissions: Permissions | null;
}

const refusals = (): Partial<Record<LocationAccess, { title: string; message: string }>> => ({
  denied: {
    title: i18n.t('Location is not allowed'),
    message: i18n.t('Your location draws the route and measures the ride, and stays on this device.'),
  },
  approximate: {
    title: i18n.t('Precise location is off'),
    message: i18n.t(
      'An approximate position is off by kilometres, so it cannot draw a route. Turn on precise location.',
    ),
  },
  'switched-off': {
    title: i18n.t('Location is switched off'),
    message: i18n.t('Turn on location for this device to record a ride.'),
  },
});

/** What stands between the rider and a recorded ride, the most urgent first. */
export function Notices({ ride, permissions }: NoticesProps): ReactElement {
  // After Stop, the sheet warns of riding on.
  const warnings = warningsOf(ride).filter(({ kind }) => kind !== 'riding-while-stopped');
  return (
    <>
      {warnings.map((cue) => {
        const words = wordsOf(cue);
        return words && <Banner key={cue.kind} tone="danger" title={words.title} message={words.body} />;
      })}
      {!ride?.isDemo && !ride?.isIndoor && <AccessNotice ride={ride} permissions={permissions} />}
      <SensorNotices isRiding={ride !== null} />
    </>
  );
}

function AccessNotice({ ride, permissions }: NoticesProps): ReactElement | null {
  const { openSettings, request, requestAlways } = useLogbook().recording.readiness;
  const { run } = useAction((ask: () => Promise<unknown>) => ask());
  const dialogs = useDialogs();
  const ridesIndoors = useCanRideIndoors();
  if (!permissions) return null;
  const { location, areNoticesRefused } = permissions;
  const settings = openSettings
    ? { label: i18n.t('Open settings'), onPress: () => run(openSettings) }
    : undefined;
  const refusal = refusals()[location];

  /** Google Play requires these words, and the rider's consent, before the system's prompt. */
  async function discloseAndAsk(): Promise<void> {
    const isAgreed = await dialogs.confirm({
      title: i18n.t('Record in the background'),
      message: i18n.t(
        'Bike Trip Recorder collects location data to record your ride, even when the app is closed or not in use. It does so only from Start until you save or discard the ride, and the data stays on this device unless you back it up or share it.',
      ),
      confirmLabel: i18n.t('Continue'),
      cancelLabel: i18n.t('Not now'),
    });
    if (isAgreed) await requestAlways();
  }

  if (location === 'no-gps' && ridesIndoors) return null;
  if (location === 'no-gps') {
    return (
      <Banner
        title={i18n.t('This device cannot record trips.')}
        message={i18n.t('It has no GPS. You can still import and view trips.')}
      />
    );
  }
  if (refusal) {
    const message = settings
      ? refusal.message
      : i18n.t('{reason} Allow it in the browser’s settings for this site.', { reason: refusal.message });
    const action = settings ?? { label: i18n.t('Try again'), onPress: () => run(request) };
    return <Banner tone="danger" title={refusal.title} message={message} action={action} />;
  }
  if (location === 'unasked' && ride) {
    const action = { label: i18n.t('Allow location'), onPress: () => run(request) };
    return (
      <Banner
        tone="danger"
        message={i18n.t('Nothing is recorded until you allow location again.')}
        action={action}
      />
    );
  }
  if (location === 'while-using') {
    const action = { label: i18n.t('Allow always'), onPress: () => run(discloseAndAsk) };
    const message = i18n.t(
      'Location is allowed only while using the app, so tracking may stop when you leave it.',
    );
    return <Banner tone="warning" message={message} action={action} />;
  }
  if (ride) return null;
  if (areNoticesRefused) {
    const message = i18n.t('Notifications are off, so you will not be told if recording stops.');
    return <Banner tone="warning" message={message} action={settings} />;
  }
  // Only a browser has no settings to open.
  return settings ? null : (
    <Banner
      message={i18n.t('A browser cannot record in the background. Keep this page in view while you ride.')}
    />
  );
}
