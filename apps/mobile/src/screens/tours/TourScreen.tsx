import type { Tour } from '@bike/logbook/tours/tour';
import { MAX_NOTES_LENGTH } from '@bike/logbook/trips/labels';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';
import Tent from 'lucide-react-native/icons/tent';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { Figure, FigureGrid } from '../../ui/Figure';
import { MapLayout } from '../../ui/MapLayout';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { useFormat } from '../../ui/use-format';
import { NameHeading } from '../trips/NameHeading';
import { PlannedStages, RiddenStages } from './Stages';
import { isMapped, TourMap } from './TourMap';
import { TourPhotos } from './TourPhotos';
import { useTour } from './use-tour';
import { aboutTour } from './wording';

export function TourScreen({ route }: StaticScreenProps<{ tourId: string }>): ReactElement {
  const query = useTour(route.params.tourId);
  if (query.data) return <TourDetail tour={query.data} />;
  return (
    <Screen>
      {query.data === null ? (
        <EmptyState
          icon={Tent}
          title={i18n.t('Tour not found')}
          message={i18n.t('It was deleted, or it is on another device.')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function TourDetail({ tour }: { tour: Tour }): ReactElement {
  const { id, name, notes } = tour;
  const navigation = useNavigation();
  const { tours } = useLogbook();
  const dialogs = useDialogs();
  const format = useFormat();
  const stages = [...tour.rides, ...tour.routes];
  const chooseStages = {
    icon: ListChecks,
    onPress: () => navigation.navigate('TourStages', { tourId: id }),
  };
  const rename = useAction(() =>
    dialogs.prompt({
      title: i18n.t('Rename tour'),
      label: i18n.t('Name'),
      initialValue: name,
      validate: whyNotAName,
      save: async (typed) => (await tours()).rename(id, typed),
    }),
  );
  const editNotes = useAction(async () =>
    dialogs.prompt({
      title: i18n.t('Notes'),
      label: i18n.t('About this tour'),
      initialValue: notes,
      multiline: true,
      maxLength: MAX_NOTES_LENGTH,
      save: (await tours()).editNotes(id),
    }),
  );
  const remove = useAction(async () => {
    const isSure = await dialogs.confirm({
      title: i18n.t('Delete “{name}”?', { name }),
      message: i18n.t('The tour and its notes go for good. Its trips and photos stay.'),
      confirmLabel: i18n.t('Delete'),
      destructive: true,
    });
    if (!isSure) return;
    await (await tours()).remove(id);
    navigation.dispatch(StackActions.popTo('Tours'));
  });

  return (
    <MapLayout
      map={stages.some(isMapped) ? <TourMap tour={tour} /> : null}
      footer={stages.length === 0 && <Button label={i18n.t('Choose stages')} {...chooseStages} />}
    >
      <NameHeading name={name} detail={aboutTour(tour, format)} onRename={rename.run} />
      {stages.length > 0 && <Totals tour={tour} />}
      <TourPhotos tourId={id} />
      <RiddenStages tour={tour} />
      <PlannedStages tour={tour} />
      <Section>
        <Row
          icon={NotebookPen}
          title={notes ? i18n.t('Notes') : i18n.t('Add notes')}
          subtitle={notes}
          chevron
          onPress={editNotes.run}
        />
        {stages.length > 0 && <Row title={i18n.t('Choose stages')} chevron {...chooseStages} />}
        <Row
          icon={Share}
          title={i18n.t('Share tour')}
          chevron
          onPress={() => navigation.navigate('TourLink', { tourId: id })}
        />
        <Row icon={Trash} tone="danger" title={i18n.t('Delete tour')} onPress={remove.run} />
      </Section>
    </MapLayout>
  );
}

function Totals({ tour: { days, ridden, planned, routes } }: { tour: Tour }): ReactElement {
  const { parts } = useFormat();
  const { distanceM, movingS, elevGainM } = days ? ridden : planned;
  return (
    <Section padded>
      <FigureGrid>
        <Figure label={i18n.t('Distance')} value={parts.distance(distanceM)} />
        <Figure label={i18n.t('Elevation gain')} value={parts.elevation(elevGainM)} />
        {days && <Figure size="small" label={i18n.t('Moving time')} value={parts.duration(movingS)} />}
        {days &&
          (routes.length > 0 ? (
            <Figure size="small" label={i18n.t('Planned')} value={parts.distance(planned.distanceM)} />
          ) : (
            <Figure
              size="small"
              label={i18n.t('Average speed')}
              value={parts.speed(movingS ? distanceM / movingS : null)}
            />
          ))}
      </FigureGrid>
    </Section>
  );
}
