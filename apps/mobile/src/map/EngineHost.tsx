import { i18n } from '@bike/messages/i18n';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { Text } from '../ui/Text';
import { lazyComponent } from '../ui/lazy-component';
import { space } from '../ui/theme';
import type { EngineProps } from './engines/contract';
import { LineSketch } from './LineSketch';
import type { Camera } from './model';
import { useElapsed } from './use-elapsed';

const Engine = lazyComponent(async () => (await import('./engines/Engine')).default, null);

/** An engine holds up the thread while it starts, so the rest of its screen is drawn first. */
const HEAD_START_MS = 120;

/** Starts the engine, and sketches its lines until it has drawn them: for good, in a browser without WebGL. */
export function EngineHost({
  camera,
  onOpen,
  ...props
}: Omit<EngineProps, 'onDrawn'> & { camera: Camera; onOpen: () => void }): ReactElement {
  const mayStart = useElapsed(HEAD_START_MS);
  const [hasDrawn, setDrawn] = useState(false);
  const open = useEffectEvent(onOpen);
  useEffect(() => open(), []);
  return (
    <>
      <ErrorBoundary FallbackComponent={EngineFailure} onError={() => setDrawn(false)}>
        {mayStart && <Engine {...props} onDrawn={() => setDrawn(true)} />}
      </ErrorBoundary>
      {!hasDrawn && <LineSketch lines={props.lines} viewport={{ ...camera, ...props.size }} />}
    </>
  );
}

function EngineFailure(): ReactElement {
  return (
    <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2} style={styles.notice}>
      {i18n.t('The map cannot be drawn here.')}
    </Text>
  );
}

const styles = StyleSheet.create({ notice: { position: 'absolute', right: space.md, bottom: space.sm } });
