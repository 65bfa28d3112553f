import type { LatLon } from '@bike/core/geo/distance';
import { covers } from '@bike/core/privacy/hidden-area';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentBounds } from '../../map/content-bounds';
import { MapView } from '../../map/MapView';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useSettings } from '../../state/use-settings';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { Icon } from '../../ui/Icon';
import { MapLayout } from '../../ui/MapLayout';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { showToast } from '../../ui/toast';
import { AreaRow } from './AreaRow';
import { useAreaCircles } from './use-area-circles';

/** Enough round an area, or round the last start, to find one's bearings. */
const SURROUNDINGS_M = 2200;
const EXPLANATION =
  'Shared rides leave out whatever lies inside a hidden area. Sharing makes one at the start and the end by itself; tap the map to add another.';

export function HiddenAreasScreen(): ReactElement {
  const { sharing } = useLogbook();
  const dialogs = useDialogs();
  const { hiddenAreas } = useSettings();
  const [chosenId, setChosenId] = useState<string>();
  const middle = useRef<LatLon | null>(null);
  const circles = useAreaCircles(hiddenAreas, chosenId);
  const { data: lastStart } = useLogbookQuery({
    key: ['last start'],
    topics: ['trips'],
    read: () => sharing.lastStart(),
  });

  const { lat, lon } = hiddenAreas.find(({ id }) => id === chosenId) ?? hiddenAreas.at(0) ?? lastStart ?? {};
  const fit = useMemo(
    () =>
      lat === undefined || lon === undefined
        ? null
        : contentBounds([], [{ id: '', centre: { lat, lon }, radiusM: SURROUNDINGS_M, color: '' }]),
    [lat, lon],
  );

  const add = useAction(async (place: LatLon) => {
    const message = 'Shared rides will leave out a circle around it. Its centre is shifted at random.';
    if (await dialogs.confirm({ title: 'Hide this place?', message, confirmLabel: 'Hide it' }))
      setChosenId((await sharing.areas.hide([place]))[0].id);
  });
  function press(place: LatLon): void {
    const area = hiddenAreas.find((each) => covers(each, place));
    if (area) setChosenId(area.id);
    else add.run(place);
  }
  function hideMiddle(): void {
    if (middle.current) add.run(middle.current);
    else showToast('Move the map to the place first.');
  }

  return (
    <MapLayout
      mapShare={0.42}
      map={
        <>
          <MapView
            label="Map of hidden areas"
            circles={circles}
            fit={fit}
            onPress={press}
            onCameraSettled={({ centre }) => (middle.current = centre)}
          />
          <View style={styles.crosshair}>
            <Icon icon={Plus} color="secondary" size={24} />
          </View>
        </>
      }
      footer={<Button label="Hide the map’s middle" icon={MapPinPlus} onPress={hideMiddle} />}
    >
      {hiddenAreas.length === 0 ? (
        <EmptyState icon={EyeOff} title="No hidden areas yet" message={EXPLANATION} />
      ) : (
        <Section footer={EXPLANATION}>
          {hiddenAreas.map((area) => (
            <AreaRow
              key={area.id}
              area={area}
              isChosen={area.id === chosenId}
              onChoose={() => setChosenId(area.id)}
            />
          ))}
        </Section>
      )}
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  crosshair: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
