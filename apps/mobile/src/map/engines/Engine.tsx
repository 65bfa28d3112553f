import type { ReactElement } from 'react';
import type { EngineProps } from './contract';
import { MapLibreEngine } from './MapLibreEngine';
import { PlatformEngine } from './PlatformEngine';

/** A phone's engine: MapLibre Native for a provider with a style, else react-native-maps. */
export default function Engine(props: EngineProps): ReactElement {
  const styleUrl = props.provider.styleUrls?.[props.scheme];
  return styleUrl ? <MapLibreEngine {...props} styleUrl={styleUrl} /> : <PlatformEngine {...props} />;
}
