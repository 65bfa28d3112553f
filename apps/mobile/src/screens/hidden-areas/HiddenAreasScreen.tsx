import type { LatLon } from '@bike/core/geo/distance';
import { covers } from '@bike/core/privacy/hidden-area';
import { i18n } from '@bike/messages/i18n';
import type { StaticScreenProps } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentBounds } from '../../map/content-bounds';
import { MapView } from '../../map/MapView';
import type { Camera } from '../../map/model';
import { exactPathsOf } from '../../map/paths';
import { useLineStyle } from '../../map/use-line-style';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useSettings } from '../../state/use-settings';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { Icon } from '../../ui/Icon';
import { MapLayout } from '../../ui/MapLayout';
import { QueryFallback } from '../../ui/QueryFallback';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { AreaRow } from './AreaRow';
import { useAreaCircles } from './use-area-circles';

/** Enough round an area, or round the last start, to find one's bearings. */
const SURROUNDINGS_M = 2200;
const explanation = (): string =>
  i18n.t(
    'Shared rides leave out whatever lies inside a hidden area. Sharing makes one at the start, the end and every long stay by itself; tap the map to add another.',
  );

export function HiddenAreasScreen({
  route,
}: StaticScreenProps<{ tripId?: string } | undefined>): ReactElement {
  const tripId = route.params?.tripId;
  const { sharing } = useLogbook();
  const dialogs = useDialogs();
  const { hiddenAreas } = useSettings();
  const [chosenId, setChosenId] = useState<string>();
  const camera = useRef<Camera>(null);
  const circles = useAreaCircles(hiddenAreas, chosenId);
  const query = useLogbookQuery({
    key: ['hidden-areas', tripId],
    topics: ['trips', 'settings'],
    read: () => sharing.surroundings(tripId),
    keepPrevious: true,
  });
  const { outline, areaIds = [], lastStart } = query.data ?? {};
  const style = useLineStyle();
  const paths = useMemo(() => (outline ? exactPathsOf(outline) : []), [outline]);
  const lines = useMemo(() => [{ id: 'ride', paths, ...style }], [paths, style]);

  const add = useAction(async (place: LatLon) => {
    const message = i18n.t('Shared rides will leave out a circle that holds it, but is not centred on it.');
    if (
      await dialogs.confirm({ title: i18n.t('Hide this place?'), message, confirmLabel: i18n.t('Hide it') })
    )
      setChosenId((await sharing.areas.hide([place]))[0].id);
  });
  function press(place: LatLon): void {
    const area = hiddenAreas.find((each) => covers(each, place));
    if (area) setChosenId(area.id);
    else add.run(place);
  }

  if (!query.data) return <QueryFallback query={query} />;
  const chosen = hiddenAreas.find(({ id }) => id === chosenId);
  const centre = chosen ?? (outline ? undefined : (lastStart ?? hiddenAreas.at(0)));
  const fit = centre
    ? contentBounds([], [{ centre, radiusM: SURROUNDINGS_M }])
    : contentBounds(
        lines,
        circles.filter(({ id }) => areaIds.includes(id)),
      );
  const groups = [
    { title: i18n.t('On this ride'), areas: hiddenAreas.filter(({ id }) => areaIds.includes(id)) },
    {
      title: outline ? i18n.t('Elsewhere') : undefined,
      areas: hiddenAreas.filter(({ id }) => !areaIds.includes(id)),
    },
  ].filter(({ areas }) => areas.length > 0);

  return (
    <MapLayout
      mapShare={0.42}
      map={
        <>
          <MapView
            label={i18n.t('Map of hidden areas')}
            lines={lines}
            circles={circles}
            fit={fit}
            onPress={press}
            cameraRef={camera}
          />
          <View style={styles.crosshair}>
            <Icon icon={Plus} color="secondary" size={24} />
          </View>
        </>
      }
      footer={
        <Button
          label={i18n.t('Hide the map’s middle')}
          icon={MapPinPlus}
          onPress={() => camera.current && add.run(camera.current.centre)}
        />
      }
    >
      {hiddenAreas.length === 0 ? (
        <EmptyState icon={EyeOff} title={i18n.t('No hidden areas yet')} message={explanation()} />
      ) : (
        groups.map(({ title, areas }, i) => (
          <Section
            key={title ?? ''}
            title={title}
            footer={i === groups.length - 1 ? explanation() : undefined}
          >
            {areas.map((area) => (
              <AreaRow
                key={area.id}
                area={area}
                isChosen={area.id === chosenId}
                onChoose={() => setChosenId(area.id)}
              />
            ))}
          </Section>
        ))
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
