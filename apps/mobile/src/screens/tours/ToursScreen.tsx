import { i18n } from '@bike/messages/i18n';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Tent from 'lucide-react-native/icons/tent';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { useFormat } from '../../ui/use-format';
import { askForNewTour } from './use-add-to-tour';
import { aboutTour } from './wording';

export function ToursScreen(_: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  const logbook = useLogbook();
  const dialogs = useDialogs();
  const format = useFormat();
  const query = useLogbookQuery({
    key: ['tours'],
    topics: ['trips', 'settings'],
    read: async ({ tours }) => (await tours()).list(),
  });
  const open = (tourId: string): void => navigation.navigate('Tour', { tourId });
  const create = useAction(() =>
    askForNewTour(dialogs, async (name) => open(await (await logbook.tours()).create(name))),
  );

  return (
    <Screen footer={<Button label={i18n.t('New tour')} icon={Plus} onPress={create.run} />}>
      {!query.data ? (
        <QueryFallback query={query} />
      ) : query.data.length === 0 ? (
        <EmptyState
          icon={Tent}
          title={i18n.t('No tours yet')}
          message={i18n.t(
            'Bring the rides and routes of a journey together, with one map, totals, photos and notes.',
          )}
        />
      ) : (
        <Section>
          {query.data.map((tour) => (
            <Row
              key={tour.id}
              icon={Tent}
              title={tour.name}
              subtitle={aboutTour(tour, format)}
              value={format.distance((tour.days ? tour.ridden : tour.planned).distanceM, 0)}
              chevron
              onPress={() => open(tour.id)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
