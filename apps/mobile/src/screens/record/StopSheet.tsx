import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import type { LiveRide } from '@bike/logbook/recording/live-ride';
import { explain } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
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
    showToast(isTooShort ? i18n.t('Ride discarded') : i18n.t('Ride moved to Recently deleted'));
  });

  function confirmDiscardingAll(): Promise<boolean> {
    return confirm({
      title: i18n.t('Discard the whole ride?'),
      message: i18n.t('That includes the {distance} that you rode since Stop.', {
        distance: format.distance(ride.riddenSinceStopM),
      }),
      confirmLabel: i18n.t('Discard all'),
      destructive: true,
    });
  }

  return (
    <Sheet
      title={isTooShort ? i18n.t('Too short to save') : i18n.t('Save your ride')}
      message={
        isTooShort && ride.isIndoor
          ? i18n.t('An indoor ride needs at least a minute. Discard this one, or ride on.')
          : isTooShort
            ? i18n.t('A trip needs at least {distance}. Discard this one, or ride on.', {
                distance: format.shortDistance(MIN_TRIP_DISTANCE_M),
              })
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
            message={i18n.t('Resume keeps all of it.')}
          />
          <Button label={i18n.t('Resume')} size="glove" busy={resume.isBusy} onPress={resume.run} />
        </>
      )}
      {summary.isPending && <Loading label={i18n.t('Working out your ride')} />}
      {summary.isError && (
        <ErrorState message={explain(summary.error)} onRetry={() => void summary.refetch()} />
      )}
      {summary.data && !isTooShort && <SaveForm ride={ride} summary={summary.data} />}
      <ButtonRow>
        {summary.data && (
          <Button
            label={i18n.t('Discard')}
            variant={isTooShort ? 'danger' : 'plainDanger'}
            busy={discard.isBusy}
            onPress={discard.run}
          />
        )}
        {!hasRiddenOn && (
          <Button label={i18n.t('Resume')} variant="secondary" busy={resume.isBusy} onPress={resume.run} />
        )}
      </ButtonRow>
    </Sheet>
  );
}
