import type { TripOrder } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../state/use-action';
import { useDialogs } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { space } from '../../ui/theme';
import { orderLabels } from './orders';
import { SearchField, type SearchFieldProps } from './SearchField';

const orderOptions = () =>
  Object.entries(orderLabels()).map(([value, label]) => ({
    value: value as TripOrder,
    label,
  }));

interface ListToolsProps extends SearchFieldProps {
  order: TripOrder;
  onOrder: (order: TripOrder) => void;
  isSelecting: boolean;
  onSelect: () => void;
}

export function ListTools({
  search,
  onSearch,
  order,
  onOrder,
  isSelecting,
  onSelect,
}: ListToolsProps): ReactElement {
  const dialogs = useDialogs();
  const sort = useAction(async () => {
    onOrder(
      (await dialogs.choose({ title: i18n.t('Sort trips'), options: orderOptions(), selected: order })) ??
        order,
    );
  });
  return (
    <View style={styles.tools}>
      <View style={styles.search}>
        <SearchField search={search} onSearch={onSearch} />
      </View>
      <IconButton
        icon={ArrowUpDown}
        label={i18n.t('Sort trips')}
        variant={order === 'newest' ? 'secondary' : 'tinted'}
        onPress={sort.run}
      />
      <IconButton
        icon={ListChecks}
        label={i18n.t('Select trips')}
        variant={isSelecting ? 'tinted' : 'secondary'}
        onPress={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  search: { flex: 1 },
});
