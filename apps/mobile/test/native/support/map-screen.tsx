import { openDevice } from '@bike/logbook/testing/device';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle, useState } from 'react';
import { MapView } from '../../../src/map/MapView';
import { renderScreen } from './render';

export const MAP_SIZE = { width: 390, height: 300 };
export const POTSDAM_ROAD = [
  [
    [13.0, 52.38],
    [13.1, 52.42],
    [13.15, 52.4],
  ],
];

const devices = [];
afterEach(() => Promise.all(devices.splice(0).map((device) => device.dispose())));

/** Gives the map its size, and waits for its engine, which the first test has to compile. */
export async function startMap() {
  await fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  await screen.findByTestId(/^(maplibre|platform-map)$/, {}, { timeout: 50_000 });
}

/** Shows a map with a provider. Gives a function that changes its props. */
export async function showMap(mapProvider, initialProps, givenDevice) {
  const device = givenDevice ?? (await openDevice(null));
  devices.push(device);
  await device.logbook.settings.update({ mapProvider });
  // Opening the gazetteer takes real time, which a search under fake timers does not wait for.
  await device.logbook.placeNamer.nearest(0, 0);
  const handle = createRef();
  function MapScreen() {
    const [props, setProps] = useState(initialProps);
    useImperativeHandle(handle, () => setProps);
    return <MapView label="Map" {...props} />;
  }
  await renderScreen(device.logbook, MapScreen);
  await startMap();
  return (props) => act(async () => handle.current((before) => ({ ...before, ...props })));
}
