import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Tent from 'lucide-react-native/icons/tent';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Row } from '../../ui/Row';
import { useAddToTour } from '../tours/use-add-to-tour';
import { useAskForTags } from './use-ask-for-tags';

/** Rows for a `Section`. */
export function TagsAndTours({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const { trips } = useLogbook();
  const askForTags = useAskForTags();
  const editTags = useAction(() => askForTags(trip.tags, (tags) => trips.edit(trip.id, { tags })));
  const addToTour = useAddToTour();
  const { data: tours = [] } = useLogbookQuery({
    key: ['tour-names'],
    topics: ['settings'],
    read: async (logbook) => (await logbook.tours()).names(),
  });
  return (
    <>
      <Row
        icon={Tag}
        title={i18n.t('Tags')}
        value={trip.tags.join(', ') || i18n.t('None')}
        chevron
        onPress={editTags.run}
      />
      {tours
        .filter(({ id }) => trip.tourIds.includes(id))
        .map(({ id, name }) => (
          <Row
            key={id}
            icon={Tent}
            title={i18n.t('Tour')}
            value={name}
            chevron
            onPress={() => navigation.navigate('Tour', { tourId: id })}
          />
        ))}
      <Row icon={Plus} title={i18n.t('Add to a tour')} onPress={() => addToTour.run([trip.id])} />
    </>
  );
}
