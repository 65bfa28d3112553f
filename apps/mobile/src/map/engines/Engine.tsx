import type { ReactElement } from 'react';
import type { EngineProps } from './contract';
import { MapLibreEngine } from './MapLibreEngine';
import { PlatformEngine } from './PlatformEngine';

/** A phone's engine: MapLibre Native for the downloaded map and a provider with a style, else react-native-maps. */
export default function Engine(props: EngineProps): ReactElement {
  return props.isDownloaded || props.provider.styleUrls ? (
    <MapLibreEngine {...props} />
  ) : (
    <PlatformEngine {...props} />
  );
}
