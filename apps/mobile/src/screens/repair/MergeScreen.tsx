import type { RepairPlan } from '@bike/logbook/repair/plans';
import { explain, wordProblem } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { MapView } from '../../map/MapView';
import { pathsOf } from '../../map/paths';
import { endMarkers } from '../../map/pins';
import { useLineStyle } from '../../map/use-line-style';
import { useShowTrip } from '../../navigation/use-show-trip';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Button } from '../../ui/Button';
import { MapLayout } from '../../ui/MapLayout';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { ErrorState, Loading } from '../../ui/states';
import { useFormat } from '../../ui/use-format';
import { NewFigures } from './NewFigures';

export function MergeScreen({ route }: StaticScreenProps<{ tripIds: string[] }>): ReactElement {
  // A typed URL may come without any.
  const tripIds = (route.params as typeof route.params | undefined)?.tripIds ?? [];
  const navigation = useNavigation();
  const { data: plan, error } = useLogbookQuery({
    key: ['merge-plan', tripIds],
    topics: ['trips'],
    read: ({ repair }) => repair.planMerge(tripIds),
  });
  if (plan?.problem === null) return <MergePreview plan={plan} />;
  const problem = plan?.problem ? wordProblem(plan.problem) : error && explain(error);
  return (
    <Screen>
      {problem ? (
        <ErrorState title={i18n.t('These trips cannot be merged')} message={problem}>
          <Button
            label={i18n.t('Back to Trips')}
            onPress={() => navigation.dispatch(StackActions.popTo('Trips'))}
          />
        </ErrorState>
      ) : (
        <Loading label={i18n.t('Joining the trips')} />
      )}
    </Screen>
  );
}

function MergePreview({ plan }: { plan: RepairPlan }): ReactElement {
  const { repair } = useLogbook();
  const format = useFormat();
  const style = useLineStyle();
  const showTrip = useShowTrip();
  const { originals, results } = plan;
  const { track } = results[0].draft.ride;
  const paths = useMemo(() => pathsOf(track), [track]);
  const merge = useAction(async () => showTrip((await repair.apply(plan))[0].id));
  return (
    <MapLayout
      mapShare={0.3}
      map={
        originals[0].hasPlaces ? (
          <MapView
            label={i18n.t('Map of the merged trip')}
            lines={[{ id: 'merged', paths, ...style }]}
            markers={endMarkers(paths)}
          />
        ) : null
      }
      footer={
        <Button
          label={i18n.t('Merge {count, plural, one {# trip} other {# trips}}', { count: originals.length })}
          busy={merge.isBusy}
          onPress={merge.run}
        />
      }
    >
      <NewFigures plan={plan} />
      <Section
        title={i18n.t('In this order')}
        footer={i18n.t('The time between them counts as a pause, and the way between them as no distance.')}
      >
        {originals.map(({ id, name, startedAtMs, timeZone }) => (
          <Row key={id} title={name} subtitle={format.dateTime(startedAtMs, timeZone)} />
        ))}
      </Section>
    </MapLayout>
  );
}
