import type { LiveRide } from '@bike/logbook/recording/live-ride';
import { i18n } from '@bike/messages/i18n';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { space } from '../../ui/theme';
import { useLayout } from '../../ui/use-layout';
import { useFollowing } from '../follow/use-following';
import { IndoorStart } from '../sensors/IndoorStart';

/** A press puts another button under the finger, which the second half of a double tap must not hit. */
const REST_MS = 400;
/** Under this, three buttons have no room for icons. */
const ROOMY_WIDTH = 420;

interface ControlsProps {
  state: LiveRide['state'] | undefined;
  hasGps: boolean;
  requestAccess: () => Promise<boolean>;
}

export function Controls({ state, hasGps, requestAccess }: ControlsProps): ReactElement {
  const { recording } = useLogbook();
  const { run, isBusy } = useAction(async (press: () => Promise<void>) => {
    await press();
    await new Promise((resolve) => setTimeout(resolve, REST_MS));
  });

  const isFollowing = useFollowing() !== null;
  const lap = useAction(recording.endLap);
  const hasIcons = useLayout().textWidth >= ROOMY_WIDTH || state === 'paused';

  async function start(): Promise<void> {
    if (await requestAccess()) await recording.start();
  }

  if (!state) {
    return (
      <>
        {recording.demoWords && (
          <Button
            label={recording.demoWords.offer}
            variant="tinted"
            size="small"
            disabled={isBusy}
            onPress={() => run(() => recording.start({ demo: true }))}
          />
        )}
        {!(isFollowing && hasGps) && <IndoorStart />}
        <Button
          label={i18n.t('Start')}
          icon={Play}
          size="glove"
          disabled={isBusy || !hasGps}
          onPress={() => run(start)}
        />
      </>
    );
  }
  const shared = { size: 'glove', disabled: isBusy || state === 'stopping', style: styles.half } as const;
  return (
    <View style={styles.pair}>
      {state === 'paused' ? (
        <Button {...shared} label={i18n.t('Resume')} icon={Play} onPress={() => run(recording.resume)} />
      ) : (
        <>
          <Button
            {...shared}
            label={i18n.t('Pause')}
            icon={hasIcons ? Pause : undefined}
            variant="warning"
            onPress={() => run(recording.pause)}
          />
          <Button
            {...shared}
            label={i18n.t('Lap')}
            icon={hasIcons ? Flag : undefined}
            variant="secondary"
            onPress={lap.run}
          />
        </>
      )}
      <Button
        {...shared}
        label={i18n.t('Stop')}
        icon={hasIcons ? Square : undefined}
        variant="danger"
        onPress={() => run(recording.stop)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
