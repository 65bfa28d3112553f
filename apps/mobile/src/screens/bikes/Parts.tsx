import { utcMsOf, type Day } from '@bike/core/calendar/days';
import type { GarageBike } from '@bike/logbook/garage/garage';
import type { Part } from '@bike/logbook/garage/shelves';
import type { Wear } from '@bike/logbook/garage/wear';
import { i18n } from '@bike/messages/i18n';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useDialogs } from '../../ui/dialogs';
import { MeterRow } from '../../ui/MeterRow';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useFormat, type Format } from '../../ui/use-format';
import { PartSheet, type PartStart } from './PartSheet';

const SERVICES_SHOWN = 5;

/** With intervals that suit most riders, in whole kilometres or miles. */
function usualParts({ units: { distance } }: Format): PartStart[] {
  const about = (km: number): number => Math.round((km * 1000) / distance.inSi / 500) * 500 * distance.inSi;
  return [
    { name: i18n.t('Chain'), everyM: about(3000) },
    { name: i18n.t('Brake pads'), everyM: about(2500) },
    { name: i18n.t('Tyres'), everyM: about(5000) },
    { name: i18n.t('Tubeless sealant'), everyMonths: 4 },
    { name: i18n.t('Full service'), everyMonths: 12 },
  ];
}

export function Parts({ bike }: { bike: GarageBike }): ReactElement {
  const logbook = useLogbook();
  const dialogs = useDialogs();
  const format = useFormat();
  const query = useLogbookQuery({
    key: ['parts', bike.name, new Date().toDateString()],
    topics: ['trips', 'settings'],
    read: async ({ garage }) => (await garage()).parts(bike.name),
  });
  const dateOf = (day: Day): string => format.date(utcMsOf(day), 'UTC');

  const edit = (part: PartStart): Promise<void> =>
    dialogs.ask<void>(i18n.t('Part'), undefined, (onClose) => (
      <PartSheet bike={bike.name} part={part} onClose={onClose} />
    ));

  const add = useAction(async () => {
    const chosen = await dialogs.choose<PartStart>({
      title: i18n.t('Add a part'),
      options: [
        ...usualParts(format).map((value) => ({ value, label: value.name })),
        { value: { name: '' }, label: i18n.t('Something else') },
      ],
    });
    if (chosen) await edit(chosen);
  });

  async function remove({ id, name }: Part): Promise<void> {
    const question = { title: i18n.t('Remove “{name}”?', { name }), confirmLabel: i18n.t('Remove') };
    if (await dialogs.confirm({ ...question, destructive: true }))
      await (await logbook.garage()).removePart(id);
  }

  const offer = useAction(async (part: Part) => {
    const history = part.services.slice(0, SERVICES_SHOWN).map(({ day, afterM }) =>
      i18n.t('Serviced on {date}, after {distance}.', {
        date: dateOf(day),
        distance: format.distance(afterM),
      }),
    );
    const chosen = await dialogs.choose<() => Promise<void>>({
      title: part.name,
      message: history.join('\n'),
      options: [
        {
          value: async () => (await logbook.garage()).markServiced(part.id),
          label: i18n.t('Serviced or replaced today'),
          icon: Check,
        },
        { value: () => edit(part), label: i18n.t('Edit'), icon: Pencil },
        { value: () => remove(part), label: i18n.t('Remove'), icon: Trash, destructive: true },
      ],
    });
    await chosen?.();
  });

  function statusOf({ part: { everyM }, wornM, dueOn, share, isDue }: Wear): string | undefined {
    if (bike.isRetired) return undefined;
    if (isDue) return i18n.t('Due');
    if (everyM !== null && share === wornM / everyM)
      return i18n.t('Due in {distance}', { distance: format.distance(everyM - wornM, 0) });
    return dueOn ? i18n.t('Due on {date}', { date: dateOf(dueOn) }) : undefined;
  }

  if (!query.data) return <QueryFallback query={query} />;
  return (
    <Section
      title={i18n.t('Parts and service')}
      footer={
        query.data.length === 0
          ? i18n.t('A part counts its own distance, and reminds you when it is due.')
          : undefined
      }
    >
      {query.data.map((wear) => (
        <MeterRow
          key={wear.part.id}
          title={wear.part.name}
          status={statusOf(wear)}
          tone={wear.isDue && !bike.isRetired ? 'warning' : 'secondary'}
          detail={i18n.t('{distance} since {date}', {
            distance: format.distance(wear.wornM),
            date: dateOf(wear.part.sinceDay),
          })}
          share={bike.isRetired ? null : wear.share}
          onPress={() => offer.run(wear.part)}
        />
      ))}
      <Row icon={Plus} title={i18n.t('Add a part')} tone="accent" onPress={add.run} />
    </Section>
  );
}
