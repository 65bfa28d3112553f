import type { Digest } from '@bike/core/digest/digest';
import type { TrackFlaw } from '@bike/core/repair/track-flaws';
import { firstSelection, repairFor, selectionFor } from '@bike/core/repair/selection';
import type { Selection, Tool } from '@bike/core/repair/selection';
import { cumulativeDistancesM } from '@bike/core/track/survey';
import { planRepair } from '@bike/logbook/repair/plans';
import type { RepairPlan } from '@bike/logbook/repair/plans';
import type { Trip, WholeTrip } from '@bike/logbook/trips/trip';
import { wordProblem } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { useShowTrip } from '../../navigation/use-show-trip';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { MapLayout } from '../../ui/MapLayout';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { NewFigures } from './NewFigures';
import { SelectionChart } from './SelectionChart';
import { SelectionMap } from './SelectionMap';
import { useUndo } from './use-undo';

interface RepairEditorProps {
  readonly trip: Trip;
  readonly original: WholeTrip;
  readonly digest: Digest;
  readonly flaw: TrackFlaw | null;
}

const toolOptions = () =>
  [
    { value: 'trim', label: i18n.t('Trim') },
    { value: 'cut', label: i18n.t('Cut out') },
    { value: 'split', label: i18n.t({ id: 'Split (verb)', message: 'Split' }) },
  ] as const;
const saveLabels = (): Record<Tool, string> => ({
  trim: i18n.t('Trim the trip'),
  cut: i18n.t('Cut it out'),
  split: i18n.t('Split in two'),
});
/** Figures take a pass over every point, so they wait for a drag to rest. */
const FIGURES_AFTER_MS = 120;

export function RepairEditor({ trip, original, digest, flaw }: RepairEditorProps): ReactElement {
  const logbook = useLogbook();
  const showTrip = useShowTrip();
  const { past, undo } = useUndo(trip.id);
  const { track } = original.ride;
  const distancesM = useMemo(() => cumulativeDistancesM(track), [track]);
  const totalM = digest.profile.distanceM;
  const [selection, setSelection] = useState(() => firstSelection(flaw, totalM));
  const [rested] = useDebounce(selection, FIGURES_AFTER_MS);
  const preview = useMemo(() => planFor(rested, original, distancesM), [rested, original, distancesM]);
  const save = useAction(async () => {
    const plan = planFor(selection, original, distancesM);
    if (plan) showTrip((await logbook.repair.apply(plan))[0].id);
  });

  return (
    <MapLayout
      mapShare={0.26}
      map={original.hasPlaces ? <SelectionMap line={digest.line} selection={selection} /> : null}
      footer={
        <Button
          label={saveLabels()[selection.tool]}
          disabled={preview?.problem !== null}
          busy={save.isBusy}
          onPress={save.run}
        />
      }
    >
      <SegmentedControl
        label={i18n.t('Kind of repair')}
        options={toolOptions()}
        value={selection.tool}
        onChange={(tool) => setSelection(selectionFor(tool, totalM))}
      />
      <SelectionChart
        {...{ trip, track, distancesM, selection }}
        profile={digest.profile}
        onChange={setSelection}
      />
      {preview?.problem ? (
        <Banner tone="warning" message={wordProblem(preview.problem)} />
      ) : (
        <NewFigures before={trip} plan={preview} />
      )}
      {past && (
        <Section>
          <Row
            icon={Undo2}
            tone="accent"
            title={i18n.t('Undo the last repair')}
            busy={undo.isBusy}
            onPress={undo.run}
          />
        </Section>
      )}
    </MapLayout>
  );
}

function planFor(selection: Selection, original: WholeTrip, distancesM: Float64Array): RepairPlan | null {
  const repair = repairFor(selection, distancesM);
  return repair && planRepair(original, repair);
}
