import { i18n } from '@bike/messages/i18n';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Button } from '../../ui/Button';
import { MapLayout } from '../../ui/MapLayout';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

import { useTour } from '../tours/use-tour';
import { PageContents } from './PageContents';
import { StagesMap } from './StagesMap';
import { useLink } from './use-link';
import { usePageHead } from './use-page-head';

export function TourLinkScreen({ route }: StaticScreenProps<{ tourId: string }>): ReactElement {
  const { tourId } = route.params;
  const navigation = useNavigation();
  const tour = useTour(tourId).data;
  const link = useLink(tourId, usePageHead('tour', tour?.name ?? ''), { showsEnds: false, stayIds: [] });
  const query = useLogbookQuery({
    key: ['tour-link', tourId],
    topics: ['trips', 'settings'],
    read: async ({ links }) => (await links()).previewTour(tourId),
    // Under Hidden areas, a preview would at once make again the area that the rider has just removed.
    enabled: useIsFocused(),
  });
  if (!query.data || query.isError) return <QueryFallback query={query} />;
  const stages = query.data;
  return (
    <MapLayout
      map={stages.length > 0 ? <StagesMap stages={stages} /> : null}
      footer={
        <Button
          label={i18n.t('Share')}
          icon={Share}
          disabled={!tour || !link.canSend}
          busy={link.send.isBusy}
          onPress={() => link.send.run()}
        />
      }
    >
      {link.options}
      <Section
        footer={i18n.t(
          'Each ride that you add to the tour appears by itself, with its start, end and long stays hidden. Photos appear only when you choose them here. Your notes stay with you.',
        )}
      >
        <Row
          title={i18n.t('Hidden areas')}
          icon={EyeOff}
          chevron
          onPress={() => navigation.navigate('HiddenAreas')}
        />
      </Section>
      {stages.map(
        ({ tripId, preview }) =>
          preview.ride && (
            <PageContents
              key={tripId}
              title={preview.ride.document.name}
              ride={preview.ride}
              preview={preview}
              chosenIds={link.photoIds}
              onChange={link.setPhotoIds}
            />
          ),
      )}
    </MapLayout>
  );
}
