import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import { explain } from '@bike/logbook/errors';
import type { LiveRide } from '@bike/logbook/recording/live-ride';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { wordsOf } from '../../cues/wording';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useDialogs } from '../../ui/dialogs';
import { Sheet } from '../../ui/Sheet';
import { ErrorState, Loading } from '../../ui/states';
import { size, space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useFormat } from '../../ui/use-format';
import { SaveForm } from './SaveForm';

/** The sheet floats above Pause and Stop, so that a second tap there, however late, meets no button. */
const CONTROLS_HEIGHT = size.glove + space.md;

/** After Stop: name and save the ride, discard it, or ride on. */
export function StopSheet({ ride }: { ride: LiveRide }): ReactElement {
  const { recording } = useLogbook();
  const { confirm } = useDialogs();
  const format = useFormat();
  const hasRiddenOn = ride.hasRiddenOff;
  const summary = useQuery({
    queryKey: ['ride-summary', ride.elapsedUntilMs, hasRiddenOn],
    queryFn: recording.summary,
    // The form stays, with its keyboard, when the rider sets off.
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const isTooShort = (summary.data?.withRidingSince ?? summary.data)?.isTooShort;
  const resume = useAction(recording.carryOn);
  const discard = useAction(async () => {
    if (hasRiddenOn && !(await confirmDiscardingAll())) return;
    await recording.discard();
    showToast(isTooShort ? 'Ride discarded' : 'Ride moved to Recently deleted');
  });

  function confirmDiscardingAll(): Promise<boolean> {
    return confirm({
      title: 'Discard the whole ride?',
      message: `That includes the ${format.distance(ride.riddenSinceStopM)} that you rode since Stop.`,
      confirmLabel: 'Discard all',
      destructive: true,
    });
  }

  return (
    <Sheet
      title={isTooShort ? 'Too short to save' : 'Save your ride'}
      message={
        isTooShort
          ? `A trip needs at least ${format.shortDistance(MIN_TRIP_DISTANCE_M)}. Discard this one, or ride on.`
          : undefined
      }
      clearance={CONTROLS_HEIGHT}
      // A stray tap must not restart a finished ride.
      onClose={() => undefined}
    >
      {hasRiddenOn && (
        <>
          <Banner
            tone="danger"
            title={wordsOf({ kind: 'riding-while-stopped' })?.title}
            message="Resume keeps all of it."
          />
          <Button label="Resume" size="glove" busy={resume.isBusy} onPress={resume.run} />
        </>
      )}
      {summary.isPending && <Loading label="Working out your ride" />}
      {summary.isError && (
        <ErrorState message={explain(summary.error)} onRetry={() => void summary.refetch()} />
      )}
      {summary.data && !isTooShort && <SaveForm ride={ride} summary={summary.data} />}
      <ButtonRow>
        {summary.data && (
          <Button
            label="Discard"
            variant={isTooShort ? 'danger' : 'plainDanger'}
            busy={discard.isBusy}
            onPress={discard.run}
          />
        )}
        {!hasRiddenOn && (
          <Button label="Resume" variant="secondary" busy={resume.isBusy} onPress={resume.run} />
        )}
      </ButtonRow>
    </Sheet>
  );
}
