import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import { explain } from '@bike/logbook/errors';
import type { RideSummary } from '@bike/logbook/recording/summary';
import { nameProblem } from '@bike/logbook/trips/labels';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Sheet } from '../../ui/Sheet';
import { ErrorState, Loading } from '../../ui/states';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import { useFormat } from '../../ui/use-format';

/** After Stop: name and save the ride, discard it, or ride on. */
export function StopSheet({ stoppedAtMs }: { stoppedAtMs: number | null }): ReactElement {
  const { recording } = useLogbook();
  const format = useFormat();
  const summary = useQuery({
    queryKey: ['ride-summary', stoppedAtMs],
    queryFn: recording.summary,
    gcTime: 0,
  });
  const isTooShort = summary.data?.isTooShort;
  const resume = useAction(recording.carryOn);
  const discard = useAction(async () => {
    await recording.discard();
    showToast(isTooShort ? 'Ride discarded' : 'Ride moved to Recently deleted');
  });

  return (
    <Sheet
      title={isTooShort ? 'Too short to save' : 'Save your ride'}
      message={
        isTooShort
          ? `A trip needs at least ${format.shortDistance(MIN_TRIP_DISTANCE_M)}. Discard this one, or ride on.`
          : undefined
      }
      // A stray tap must neither restart a finished ride nor lose a typed name.
      onClose={() => undefined}
    >
      {summary.isPending && <Loading label="Working out your ride" />}
      {summary.isError && (
        <ErrorState message={explain(summary.error)} onRetry={() => void summary.refetch()} />
      )}
      {summary.data && !isTooShort && <SaveForm {...summary.data} />}
      {summary.data && (
        <Button
          label="Discard"
          variant={isTooShort ? 'danger' : 'plainDanger'}
          busy={discard.isBusy}
          onPress={discard.run}
        />
      )}
      <Button label="Resume" variant="secondary" busy={resume.isBusy} onPress={resume.run} />
    </Sheet>
  );
}

function SaveForm({ figures, defaultName }: RideSummary): ReactElement {
  const { recording } = useLogbook();
  const navigation = useNavigation();
  const format = useFormat();
  const [name, setName] = useState(defaultName);
  const [error, setError] = useState<string | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const save = useAction(async () => {
    const problem = nameProblem(name);
    setError(problem);
    if (problem) return;
    const trip = await recording.save(name);
    navigation.dispatch(StackActions.replace('TripDetail', { tripId: trip.id }));
  }, setFailure);

  return (
    <>
      <FigureGrid>
        <Figure label="Distance" value={format.distance(figures.distanceM)} />
        <Figure label="Moving time" value={format.clock(figures.movingS)} />
      </FigureGrid>
      <TextField
        label="Name"
        value={name}
        error={error}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={() => save.run()}
      />
      {failure && (
        // Freeing space may mean deleting trips, so there has to be a way to them.
        <Banner
          tone="danger"
          title="Not saved yet"
          message={failure}
          action={{ label: 'Save later', onPress: () => navigation.goBack() }}
        />
      )}
      <Button label="Save" busy={save.isBusy} onPress={save.run} />
    </>
  );
}
