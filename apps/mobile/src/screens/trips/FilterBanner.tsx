import { rangeLabel } from '@bike/core/calendar/range-label';
import type { TripFilter } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { useFormat } from '../../ui/use-format';

/** Says that Overview or Bikes has narrowed the list, and leads back to all of it. */
export function FilterBanner({ days, bike, tag, isIndoor }: TripFilter): ReactElement | null {
  const navigation = useNavigation();
  const format = useFormat();
  const labels = [days && rangeLabel(days, format), bike, tag, isIndoor && i18n.t('Indoor')].filter(Boolean);
  if (labels.length === 0) return null;
  return (
    <Banner
      tone="accent"
      icon={ListFilter}
      title={labels.join(' · ')}
      action={{
        label: i18n.t('Show all trips'),
        onPress: () => navigation.reset({ routes: [{ name: 'Trips' }] }),
      }}
    />
  );
}
