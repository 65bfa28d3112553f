import type { LiveRide } from '@bike/logbook/recording/live-ride';
import type { RideLabels } from '@bike/logbook/recording/schema';
import type { RideSummary } from '@bike/logbook/recording/summary';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Figure, FigureGrid } from '../../ui/Figure';
import { TextField } from '../../ui/TextField';
import { useFormat } from '../../ui/use-format';
import { LabelChips } from '../tags/LabelChips';

/** The stopped ride's figures, name, bike, tags and note. With riding since Stop, the rider chooses where the trip ends. */
export function SaveForm({ ride, summary }: { ride: LiveRide; summary: RideSummary }): ReactElement {
  const { figures, isTooShort, defaultName } = summary;
  const { recording } = useLogbook();
  const navigation = useNavigation();
  const format = useFormat();
  const hasRiddenOn = ride.hasRiddenOff;
  const [name, setName] = useState(ride.draftName || defaultName);
  const [chosen, setChosen] = useState<Partial<RideLabels>>({});
  const [error, setError] = useState<string | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const save = useAction(async (until?: 'stop' | 'now') => {
    const problem = whyNotAName(name);
    setError(problem);
    if (problem) return;
    const trip = await recording.save(name, { until });
    navigation.dispatch(StackActions.replace('TripDetail', { tripId: trip.id, saved: 'now' }));
  }, setFailure);

  return (
    <>
      <FigureGrid>
        <Figure
          label={hasRiddenOn ? i18n.t('Up to Stop') : i18n.t('Distance')}
          value={format.parts.distance(figures.distanceM)}
        />
        {hasRiddenOn ? (
          <Figure label={i18n.t('Since Stop')} value={format.parts.distance(ride.riddenSinceStopM)} />
        ) : (
          <Figure label={i18n.t('Moving time')} value={format.parts.clock(figures.movingS)} />
        )}
      </FigureGrid>
      <TextField
        label={i18n.t('Name')}
        value={name}
        error={error}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(typed) => {
          setName(typed);
          void recording.setDraftName(typed);
        }}
        onSubmitEditing={hasRiddenOn ? undefined : () => save.run()}
      />
      <LabelChips
        labels={{ ...summary.labels, ...chosen }}
        onChange={async (change) => {
          setChosen({ ...chosen, ...change });
          await recording.setDraftLabels(change);
        }}
      />
      {failure && (
        // Freeing space may mean deleting trips, so there has to be a way to them.
        <Banner
          tone="danger"
          title={i18n.t('Not saved yet')}
          message={failure}
          action={{ label: i18n.t('Save later'), onPress: () => navigation.goBack() }}
        />
      )}
      {hasRiddenOn ? (
        <>
          <Button
            label={i18n.t('Save all')}
            variant="tinted"
            busy={save.isBusy}
            onPress={() => save.run('now')}
          />
          {!isTooShort && (
            <Button
              label={i18n.t('Save up to Stop')}
              variant="secondary"
              disabled={save.isBusy}
              onPress={() => save.run('stop')}
            />
          )}
        </>
      ) : (
        <Button label={i18n.t('Save')} busy={save.isBusy} onPress={() => save.run()} />
      )}
    </>
  );
}
