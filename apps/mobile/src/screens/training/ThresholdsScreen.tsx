import { addDays, utcMsOf } from '@bike/core/calendar/days';
import type { Day } from '@bike/core/calendar/days';
import type { Thresholds } from '@bike/core/training/load';
import { THRESHOLD_LIMITS } from '@bike/logbook/training/thresholds';
import type { DatedThresholds } from '@bike/logbook/training/thresholds';
import type { Training } from '@bike/logbook/training/training';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { SERIES } from '../../charts/series';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import { useFormat } from '../../ui/use-format';
import { useToday, useTrainingQuery } from './queries';

type Field = keyof typeof THRESHOLD_LIMITS;
const FIELDS = Object.keys(THRESHOLD_LIMITS) as Field[];
const SUGGESTING_DAYS = 365;

interface FormProps {
  readonly today: Day;
  readonly current: Thresholds;
  readonly suggested: Awaited<ReturnType<Training['suggest']>>;
  readonly history: readonly DatedThresholds[];
}

export function ThresholdsScreen(_: StaticScreenProps<undefined>): ReactElement {
  const today = useToday();
  const query = useTrainingQuery(['thresholds', today], async (training) => ({
    current: training.thresholds.on(today),
    history: training.thresholds.list(),
    suggested: await training.suggest({ from: addDays(today, -SUGGESTING_DAYS), to: today }),
  }));
  if (query.data) return <Form key={JSON.stringify(query.data.current)} today={today} {...query.data} />;
  return (
    <Screen>
      <QueryFallback query={query} />
    </Screen>
  );
}

function errorOf(field: Field, text: string): string | null {
  const { min, max } = THRESHOLD_LIMITS[field];
  const value = Number(text);
  const mayBeEmpty = field !== 'restingHeartRateBpm' && text.trim() === '';
  return mayBeEmpty || (Number.isInteger(value) && value >= min && value <= max)
    ? null
    : i18n.t('Enter a whole number from {min} to {max}.', { min, max });
}

function Form({ today, current, suggested, history }: FormProps): ReactElement {
  const logbook = useLogbook();
  const navigation = useNavigation();
  const [typed, setTyped] = useState<Partial<Record<Field, string>>>({});
  const [isWoman, setWoman] = useState(current.isWoman);
  const [showsErrors, setShowsErrors] = useState(false);
  const textOf = (field: Field): string => typed[field] ?? String(current[field] ?? '');
  const save = useAction(async () => {
    if (FIELDS.some((field) => errorOf(field, textOf(field)))) return setShowsErrors(true);
    const [thresholdPowerW, maxHeartRateBpm, restingHeartRateBpm] = FIELDS.map((field) =>
      Number(textOf(field)),
    );
    await (
      await logbook.training()
    ).thresholds.put([
      {
        id: today,
        thresholdPowerW: thresholdPowerW || null,
        maxHeartRateBpm: maxHeartRateBpm || null,
        restingHeartRateBpm,
        isWoman,
      },
    ]);
    navigation.goBack();
  });
  const field = (name: Field, label: string, hint?: string): ReactElement => (
    <TextField
      {...{ label, hint }}
      inputMode="numeric"
      value={textOf(name)}
      onChangeText={(text) => setTyped({ ...typed, [name]: text })}
      error={showsErrors ? errorOf(name, textOf(name)) : null}
    />
  );
  const { thresholdPowerW: watts, maxHeartRateBpm: bpm } = suggested;
  return (
    <Screen footer={<Button label={i18n.t('Save')} busy={save.isBusy} onPress={save.run} />}>
      <Section
        padded
        footer={
          history.length > 0
            ? i18n.t('New values hold from today. Earlier rides stay as they were.')
            : i18n.t('Your first values also hold for your earlier rides.')
        }
      >
        {field(
          'maxHeartRateBpm',
          i18n.t('Maximum heart rate (bpm)'),
          bpm ? i18n.t('The highest in the last year was {bpm}.', { bpm }) : undefined,
        )}
        {field('restingHeartRateBpm', i18n.t('Resting heart rate (bpm)'))}
        {field(
          'thresholdPowerW',
          i18n.t('Threshold power, FTP (W)'),
          watts ? i18n.t('Your best 20 minutes of the last year suggest {watts}.', { watts }) : undefined,
        )}
      </Section>
      <Section>
        <SwitchRow
          title={i18n.t('Women’s formula')}
          subtitle={i18n.t('For training load from heart rate')}
          value={isWoman}
          onChange={setWoman}
        />
      </Section>
      {history.length > 0 && <History history={history} />}
    </Screen>
  );
}

function History({ history }: Pick<FormProps, 'history'>): ReactElement {
  const logbook = useLogbook();
  const format = useFormat();
  const remove = useAction(async (id: Day) => (await logbook.training()).thresholds.remove([id]));
  return (
    <Section title={i18n.t('History')}>
      {[...history].reverse().map(({ id, thresholdPowerW, maxHeartRateBpm }) => {
        const date = format.date(utcMsOf(id), 'UTC');
        const values = [
          maxHeartRateBpm && SERIES.heartRateBpm.write(maxHeartRateBpm, format),
          thresholdPowerW && SERIES.powerW.write(thresholdPowerW, format),
        ];
        return (
          <Row
            key={id}
            title={i18n.t('From {date}', { date })}
            subtitle={values.filter(Boolean).join(' · ')}
            trailing={
              <IconButton
                icon={Trash}
                label={i18n.t('Delete the values from {date}', { date })}
                onPress={() => remove.run(id)}
              />
            }
          />
        );
      })}
    </Section>
  );
}
