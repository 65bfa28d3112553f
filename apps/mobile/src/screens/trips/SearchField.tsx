import { MAX_SEARCH_LENGTH } from '@bike/logbook/trips/conditions';
import type { TripFilter } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { deviceLocales } from '../../platform/region';
import { currentLocale } from '../../state/language';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';

export interface SearchFieldProps {
  search: string;
  onSearch: (search: string) => void;
}

/** Months are named in the app's language, as its dates show them, and in the device's language. */
export function searchFor(typed: string): Pick<TripFilter, 'search' | 'locales'> {
  return { search: typed.trim(), locales: [i18n.locale, currentLocale(), deviceLocales()[0]] };
}

export function SearchField({ search, onSearch }: SearchFieldProps): ReactElement {
  return (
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
        search !== '' && <IconButton icon={X} label={i18n.t('Clear search')} onPress={() => onSearch('')} />
      }
    />
  );
}
