import { i18n } from '@bike/messages/i18n';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryFallback } from '../../ui/QueryFallback';
import { useFormat } from '../../ui/use-format';
import { HeatmapView } from './HeatmapView';
import { periodLabel } from './labels';
import { usePeriod, type PeriodParams } from './use-period';

export function HeatmapScreen({ route }: StaticScreenProps<PeriodParams>): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const { left, right, bottom } = useSafeAreaInsets();
  const query = usePeriod(route.params);
  const title = query.data ? periodLabel(query.data, format) : i18n.t('Heatmap');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return query.data ? (
    <HeatmapView period={query.data} insets={{ left, right, bottom }} />
  ) : (
    <QueryFallback query={query} />
  );
}
