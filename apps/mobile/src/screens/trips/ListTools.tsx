import { MAX_SEARCH_LENGTH } from '@bike/logbook/trips/conditions';
import type { TripOrder } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../state/use-action';
import { useDialogs } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { orderLabels } from './orders';

const orderOptions = () =>
  Object.entries(orderLabels()).map(([value, label]) => ({
    value: value as TripOrder,
    label,
  }));

interface ListToolsProps {
  search: string;
  onSearch: (search: string) => void;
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
        <TextField
          label={i18n.t('Search names, notes and places')}
          hideLabel
          icon={Search}
          placeholder={i18n.t('Search')}
          value={search}
          onChangeText={onSearch}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            search !== '' && (
              <IconButton icon={X} label={i18n.t('Clear search')} onPress={() => onSearch('')} />
            )
          }
        />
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
