import { entryProblems, type Entry } from '@bike/logbook/manual/entry';
import type { RideLabels } from '@bike/logbook/recording/schema';
import { MAX_NAME_LENGTH } from '@bike/logbook/trips/labels';
import type { Trip } from '@bike/logbook/trips/trip';
import { wordProblem } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type StaticScreenProps,
} from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import { useEffect, useState, type ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { DateField } from '../../ui/DateField';
import { useDialogs } from '../../ui/dialogs';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import { useFormat } from '../../ui/use-format';
import { LabelChips } from '../tags/LabelChips';
import { emptyForm, entryOf, formOf, type EntryForm } from './entry-form';

/** Enters a ride, or with `tripId` corrects one that was entered. */
export function ManualRideScreen({
  route,
}: StaticScreenProps<{ tripId?: string } | undefined>): ReactElement {
  const tripId = route.params?.tripId;
  const query = useLogbookQuery({
    key: ['entered-ride', tripId],
    topics: [],
    read: async ({ trips }) => (tripId === undefined ? null : trips.get(tripId)),
  });
  if (query.data !== undefined)
    return <Form original={query.data?.source === 'manual' ? query.data : null} />;
  return (
    <Screen>
      <QueryFallback query={query} />
    </Screen>
  );
}

function Form({ original }: { original: Trip | null }): ReactElement {
  const navigation = useNavigation();
  const { clock, manualRides } = useLogbook();
  const dialogs = useDialogs();
  const format = useFormat();
  const { units } = format;
  const timeZone = original?.timeZone ?? clock.timeZone();
  const [form, setForm] = useState(() =>
    original ? formOf(original, timeZone, units) : emptyForm(clock.nowMs(), timeZone),
  );
  const [labels, setLabels] = useState<RideLabels & { name: string }>({
    name: '',
    bike: null,
    tags: [],
    notes: '',
  });
  const [[firstForm, firstLabels]] = useState([form, labels]);
  const [isChecked, setChecked] = useState(false);
  const [savedId, setSavedId] = useState<string | null>(null);

  const entry = entryOf(form, timeZone, units);
  const problems = entryProblems(entry, clock.nowMs());
  const errorOf = (figure: keyof Entry): string | null =>
    isChecked && problems[figure] ? wordProblem(problems[figure]) : null;
  const change = (part: Partial<EntryForm>): void => setForm((before) => ({ ...before, ...part }));
  const number = (field: 'distance' | 'hours' | 'minutes' | 'climb') =>
    ({
      inputMode: 'decimal',
      value: form[field],
      onChangeText: (typed: string) => change({ [field]: typed }),
    }) as const;

  const confirmBeside = (twin: Trip): Promise<boolean> =>
    dialogs.confirm({
      title: i18n.t('You already have this ride'),
      message: i18n.t('“{name}”, {date}', {
        name: twin.name,
        date: format.date(twin.startedAtMs, twin.timeZone),
      }),
      confirmLabel: i18n.t('Save anyway'),
    });
  const save = useAction(async () => {
    setChecked(true);
    if (Object.keys(problems).length > 0) return;
    const rides = await manualRides();
    const twin = await rides.twinOf(entry, original?.id);
    if (twin && !(await confirmBeside(twin))) return;
    setSavedId((await (original ? rides.correct(original.id, entry) : rides.enter(entry, labels))).id);
  });
  usePreventRemove((form !== firstForm || labels !== firstLabels) && savedId === null, ({ data }) => {
    void dialogs
      .confirm({ title: i18n.t('Leave without saving?'), confirmLabel: i18n.t('Leave'), destructive: true })
      .then((isSure) => isSure && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (savedId)
      navigation.dispatch(StackActions[original ? 'popTo' : 'replace']('TripDetail', { tripId: savedId }));
  }, [navigation, original, savedId]);

  return (
    <Screen footer={<Button label={i18n.t('Save')} busy={save.isBusy} onPress={save.run} />}>
      <Section padded>
        <TextField
          label={i18n.t('Distance ({unit})', { unit: units.distance.symbol })}
          error={errorOf('distanceM')}
          {...number('distance')}
        />
        <ButtonRow>
          <TextField label={i18n.t('Hours')} error={errorOf('movingS')} {...number('hours')} />
          <TextField label={i18n.t('Minutes')} {...number('minutes')} />
        </ButtonRow>
        <DateField
          label={i18n.t('Date')}
          mode="date"
          valueMs={form.dayMs}
          error={errorOf('startedAtMs')}
          onChange={(dayMs) => change({ dayMs })}
        />
        <DateField
          label={i18n.t('Start time')}
          mode="time"
          valueMs={form.timeMs}
          onChange={(timeMs) => change({ timeMs })}
        />
        {!form.isIndoor && (
          <TextField
            label={i18n.t('Elevation gain ({unit})', { unit: units.elevation.symbol })}
            placeholder={i18n.t('Optional')}
            error={errorOf('elevGainM')}
            {...number('climb')}
          />
        )}
      </Section>
      <Section>
        <SwitchRow
          icon={House}
          title={i18n.t('Indoor')}
          value={form.isIndoor}
          onChange={(isIndoor) => change({ isIndoor })}
        />
      </Section>
      {!original && (
        <Section padded>
          <TextField
            label={i18n.t('Name')}
            placeholder={i18n.t('Optional')}
            maxLength={MAX_NAME_LENGTH}
            value={labels.name}
            onChangeText={(name) => setLabels({ ...labels, name })}
          />
          <LabelChips labels={labels} onChange={async (part) => setLabels({ ...labels, ...part })} />
        </Section>
      )}
    </Screen>
  );
}
