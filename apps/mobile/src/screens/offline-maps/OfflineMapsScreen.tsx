import type { Bounds } from '@bike/core/geo/bounds';
import { i18n } from '@bike/messages/i18n';
import type { StaticScreenProps } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { MapLayout } from '../../ui/MapLayout';
import { QueryFallback } from '../../ui/QueryFallback';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/use-format';
import { AreaRow } from './AreaRow';
import { AreasMap } from './AreasMap';
import { DownloadInView } from './DownloadInView';
import { useAreas, useMapFigure } from './use-maps';

export function OfflineMapsScreen({
  route,
}: StaticScreenProps<{ areaId?: string } | undefined>): ReactElement {
  const { maps } = useLogbook();
  const format = useFormat();
  const areas = useAreas();
  const storedBytes = useMapFigure(maps.storedBytes);
  const [chosenId, setChosenId] = useState(route.params?.areaId);
  const [view, setView] = useState<Bounds | null>(null);
  const query = useLogbookQuery({
    key: ['last-start'],
    topics: ['trips'],
    read: ({ sharing }) => sharing.surroundings(),
  });

  if (!query.data) return <QueryFallback query={query} />;
  return (
    <MapLayout
      mapShare={0.4}
      map={
        <AreasMap
          {...{ areas, chosenId }}
          lastStart={query.data.lastStart}
          onChoose={setChosenId}
          onView={setView}
        />
      }
      footer={<DownloadInView view={view} />}
    >
      {areas.length === 0 ? (
        <EmptyState
          icon={MapIcon}
          title={i18n.t('No offline maps yet')}
          message={i18n.t(
            'Move the map to where you ride and download it, or tap Download map on any trip or route.',
          )}
        />
      ) : (
        <Section
          footer={
            storedBytes
              ? i18n.t('{size} on this device. Maps share what they have in common.', {
                  size: format.bytes(storedBytes),
                })
              : undefined
          }
        >
          {[...areas].reverse().map((area) => (
            <AreaRow
              key={area.id}
              area={area}
              isChosen={area.id === chosenId}
              onChoose={() => setChosenId(area.id)}
            />
          ))}
        </Section>
      )}
      <Text variant="footnote" color="secondary" align="center">
        {i18n.t(
          'Maps from OpenFreeMap, © OpenMapTiles, © OpenStreetMap contributors. Terrain from Mapzen’s Terrain Tiles on AWS. Both see which area you download.',
        )}
      </Text>
    </MapLayout>
  );
}
