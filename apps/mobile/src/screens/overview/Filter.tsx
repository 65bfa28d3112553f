import { isFiltered, type RideFilter } from '@bike/logbook/overview/filter';
import { i18n } from '@bike/messages/i18n';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { space } from '../../ui/theme';

interface FilterProps {
  filter: RideFilter;
  /** Gets only what changes. Undefined lifts that part. */
  onChange: (change: RideFilter) => void;
}

interface Facet {
  readonly key: keyof RideFilter;
  readonly title: string;
  /** The first is no filter. */
  readonly choices: readonly { value: string | undefined; label: string }[];
}

const indoorLabel = (indoor: RideFilter['indoor']): string =>
  i18n.t(
    '{indoor, select, only {Indoor only} included {Outdoor and indoor} other {Outdoor, with indoor apart}}',
    {
      indoor: indoor ?? 'apart',
    },
  );

export function FilterButton({ filter, onChange }: FilterProps): ReactElement {
  const { trips, overview } = useLogbook();
  const dialogs = useDialogs();

  async function readFacets(): Promise<Facet[]> {
    const named = (any: string, names: readonly { name: string }[]): Facet['choices'] => [
      { value: undefined, label: any },
      ...names.map(({ name }) => ({ value: name, label: name })),
    ];
    const indoor = (await overview.hasIndoorRides()) ? ([undefined, 'included', 'only'] as const) : [];
    const facets: Facet[] = [
      { key: 'bike', title: i18n.t('Bike'), choices: named(i18n.t('Any bike'), await trips.bikes.list()) },
      { key: 'tag', title: i18n.t('Tag'), choices: named(i18n.t('Any tag'), await trips.tags.list()) },
      {
        key: 'indoor',
        title: i18n.t('Indoor'),
        choices: indoor.map((value) => ({ value, label: indoorLabel(value) })),
      },
    ];
    return facets.filter(({ choices }) => choices.length > 1);
  }

  const choose = useAction(async () => {
    const facets = await readFacets();
    const chosenOf = ({ key, choices }: Facet) => choices.find(({ value }) => value === filter[key]);
    const facet = await dialogs.choose({
      title: i18n.t('Filter'),
      message:
        facets.length === 0
          ? i18n.t('Give trips a bike or a tag, and you can filter by it here.')
          : undefined,
      options: facets.map((each) => ({ value: each, label: each.title, subtitle: chosenOf(each)?.label })),
    });
    if (!facet) return;
    const choice = await dialogs.choose({
      title: facet.title,
      selected: chosenOf(facet),
      options: facet.choices.map((each) => ({ value: each, label: each.label })),
    });
    if (choice) onChange({ [facet.key]: choice.value });
  });

  return (
    <IconButton
      icon={ListFilter}
      label={i18n.t('Filter')}
      variant={isFiltered(filter) ? 'tinted' : 'secondary'}
      onPress={choose.run}
    />
  );
}

export function ActiveFilter({ filter, onChange }: FilterProps): ReactElement | null {
  if (!isFiltered(filter)) return null;
  const labels = { ...filter, indoor: filter.indoor && indoorLabel(filter.indoor) };
  return (
    <View style={styles.chips}>
      {Object.entries(labels).map(
        ([key, label]) =>
          label !== undefined && (
            <Button
              key={key}
              label={label}
              accessibilityLabel={i18n.t('Remove the filter {label}', { label })}
              icon={X}
              variant="tinted"
              size="small"
              style={styles.chip}
              onPress={() => onChange({ [key]: undefined })}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { maxWidth: '100%' },
});
