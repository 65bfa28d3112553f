import { addDays, isSameRange, monthAround, yearAround, type DayRange } from '@bike/core/calendar/days';
import { rangeLabel } from '@bike/core/calendar/range-label';
import { localDateOf } from '@bike/core/time/local-time';
import type { Interval, TripFilter } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Chip } from '../../ui/Chip';
import { useDialogs } from '../../ui/dialogs';
import { Icon } from '../../ui/Icon';
import { space } from '../../ui/theme';
import { useFormat, type Format } from '../../ui/use-format';
import { DatesSheet, DistanceSheet } from './FilterSheets';
import type { Narrowing } from './narrowing';

export interface FilterChipsProps {
  readonly kind: TripFilter['kind'];
  readonly narrowing: Narrowing;
  readonly onNarrow: (narrowing: Narrowing) => void;
  /** Null in an order that is not by date. */
  readonly jump: { readonly year?: number; readonly to: (year?: number) => void } | null;
}

const ANY = Symbol('any');
const OTHER = Symbol('other');

/** A chip shows only where the library gives it something to choose. */
export function FilterChips({ kind, narrowing, onNarrow, jump }: FilterChipsProps): ReactElement {
  const {
    clock,
    trips: { bikes },
  } = useLogbook();
  const dialogs = useDialogs();
  const format = useFormat();
  const [sheet, setSheet] = useState<'dates' | 'distance' | null>(null);
  const { dates, distanceM, bike, tag } = narrowing;
  const narrow = (change: Narrowing): void => onNarrow({ ...narrowing, ...change });
  const today = localDateOf(clock.nowMs(), clock.timeZone());
  const { data: { hasBikes, tags = [], years = [] } = {} } = useLogbookQuery({
    key: ['filter-choices', kind],
    topics: ['trips'],
    read: async ({ trips }) => ({
      hasBikes: await trips.hasBikes(),
      tags: (await trips.tags.list()).map(({ name }) => name),
      years: await trips.years({ kind }),
    }),
  });

  /** `set` gets undefined for the first option, `any`. */
  const choose = useAction(
    async (
      title: string,
      any: string,
      names: readonly string[] | Promise<readonly string[]>,
      now: string | undefined,
      set: (name?: string) => void,
    ) => {
      const options = [
        { value: ANY, label: any },
        ...(await names).map((name) => ({ value: name, label: name })),
      ];
      const choice = await dialogs.choose<string | symbol>({ title, options, selected: now ?? ANY });
      if (choice !== null) set(typeof choice === 'string' ? choice : undefined);
    },
  );
  const chooseDates = useAction(async () => {
    const presets = [
      { value: monthAround(today), label: i18n.t('This month') },
      { value: yearAround(today), label: i18n.t('This year') },
      { value: yearAround(addDays(yearAround(today).from, -1)), label: i18n.t('Last year') },
    ];
    const choice = await dialogs.choose<DayRange | symbol>({
      title: i18n.t('Date'),
      selected: dates ? (presets.find(({ value }) => isSameRange(value, dates))?.value ?? OTHER) : ANY,
      options: [
        { value: ANY, label: i18n.t('Any date') },
        ...presets,
        { value: OTHER, label: i18n.t('Choose dates') },
      ],
    });
    if (choice === OTHER) setSheet('dates');
    else if (choice !== null) narrow({ dates: typeof choice === 'symbol' ? undefined : choice });
  });
  const bikeNames = async (): Promise<string[]> => (await bikes.list()).map(({ name }) => name);
  const year = jump?.year?.toString();
  const onClose = (): void => setSheet(null);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        <Icon icon={ListFilter} color="secondary" size={18} />
        {jump && (years.length > 1 || year) && (
          <Chip
            icon={CalendarArrowDown}
            label={i18n.t('Jump to year')}
            value={year}
            onPress={() =>
              choose.run(
                i18n.t('Jump to year'),
                i18n.t('Top of the list'),
                years.map(String),
                year,
                (chosen) => jump.to(chosen === undefined ? undefined : Number(chosen)),
              )
            }
          />
        )}
        <Chip label={i18n.t('Date')} value={dates && rangeLabel(dates, format)} onPress={chooseDates.run} />
        <Chip
          label={i18n.t('Distance')}
          value={distanceM && distanceLabel(distanceM, format)}
          onPress={() => setSheet('distance')}
        />
        {(hasBikes || bike) && (
          <Chip
            label={i18n.t('Bike')}
            value={bike}
            onPress={() =>
              choose.run(i18n.t('Bike'), i18n.t('Any bike'), bikeNames(), bike, (name) =>
                narrow({ bike: name }),
              )
            }
          />
        )}
        {(tags.length > 0 || tag) && (
          <Chip
            label={i18n.t('Tag')}
            value={tag}
            onPress={() =>
              choose.run(i18n.t('Tag'), i18n.t('Any tag'), tags, tag, (name) => narrow({ tag: name }))
            }
          />
        )}
      </ScrollView>
      {sheet === 'dates' && (
        <DatesSheet
          initial={dates ?? { from: yearAround(today).from, to: today }}
          onChosen={(range) => narrow({ dates: range })}
          onClose={onClose}
        />
      )}
      {sheet === 'distance' && (
        <DistanceSheet
          initial={distanceM}
          onChosen={(range) => narrow({ distanceM: range })}
          onClose={onClose}
        />
      )}
    </>
  );
}

function distanceLabel({ from, to }: Interval<number>, format: Format): string {
  const [least, most] = [from, to].map((metres) => format.distance(metres ?? null));
  if (from === undefined) return i18n.t('Up to {most}', { most });
  return to === undefined ? i18n.t('From {least}', { least }) : `${least} – ${most}`;
}

const styles = StyleSheet.create({
  // It scrolls out to the screen's edges.
  strip: { marginHorizontal: -space.lg, marginVertical: -space.xs },
  chips: { alignItems: 'center', gap: 6, paddingHorizontal: space.lg },
});
