import { contains } from '@bike/core/calendar/days';
import type { Goal, GoalProgress } from '@bike/logbook/goals/goals';
import { i18n } from '@bike/messages/i18n';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { MeterRow } from '../../ui/MeterRow';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { GoalSheet } from './GoalSheet';
import { lookOfMeasure } from './measures';
import type { PeriodPage } from './use-period';

export function Goals({ period }: { period: PeriodPage }): ReactElement | null {
  const dialogs = useDialogs();
  const { overview } = useLogbook();
  const edit = useAction(async (goal?: Goal) => {
    const offersIndoor = Boolean(goal?.countsIndoor) || (await overview.hasIndoorRides());
    const span = period.span === 'all' ? 'year' : period.span;
    await dialogs.ask<void>(i18n.t('Goal'), undefined, (onClose) => (
      <GoalSheet {...{ goal, span, offersIndoor, onClose }} />
    ));
  });
  const isCurrent = contains(period, period.today);
  const add = { icon: Plus, label: i18n.t('Set a goal'), onPress: () => edit.run() };

  if (period.goals.length === 0) {
    return isCurrent ? (
      <Section>
        <Row icon={Target} title={add.label} tone="accent" onPress={add.onPress} />
      </Section>
    ) : null;
  }
  return (
    <Section title={i18n.t('Goals')} action={isCurrent && <IconButton {...add} style={styles.add} />}>
      {period.goals.map((progress) => (
        <GoalRow key={progress.goal.id} {...progress} onPress={() => edit.run(progress.goal)} />
      ))}
    </Section>
  );
}

function GoalRow({
  goal,
  done,
  state,
  by,
  elapsed,
  onPress,
}: GoalProgress & { onPress: () => void }): ReactElement {
  const format = useFormat();
  const { show, unit } = lookOfMeasure(goal.measure, format);
  const isWholeDistance =
    goal.measure === 'distanceM' && Math.round((goal.target / unit.inSi) * 10) % 10 === 0;
  const isOpen = state !== 'reached' && state !== 'missed';
  const target = isWholeDistance ? format.distance(goal.target, 0) : show(goal.target);
  return (
    <MeterRow
      title={
        goal.measure === 'elevGainM'
          ? i18n.t(
              '{span, select, week {Climb {target} a week} month {Climb {target} a month} other {Climb {target} a year}}',
              { span: goal.span, target },
            )
          : i18n.t(
              '{span, select, week {{target} a week} month {{target} a month} other {{target} a year}}',
              { span: goal.span, target },
            )
      }
      status={i18n.t(
        '{state, select, reached {Reached} missed {{by} short} ahead {{by} ahead} behind {{by} behind} other {On track}}',
        { state, by: show(by) },
      )}
      tone={state === 'behind' || state === 'missed' ? 'secondary' : 'accent'}
      detail={
        isOpen
          ? i18n.t('{done} done, {left} to go', { done: show(done), left: show(goal.target - done) })
          : show(done)
      }
      share={done / goal.target}
      mark={isOpen ? elapsed : undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ add: { marginVertical: -space.md } });
