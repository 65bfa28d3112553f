import { i18n } from '@bike/messages/i18n';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Grid from 'lucide-react-native/icons/grid-3x3';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/IconButton';
import { QueryFallback } from '../../ui/QueryFallback';
import { useFormat } from '../../ui/use-format';
import { HeatmapView } from './HeatmapView';
import { periodLabel } from './labels';
import { usePeriod, type PeriodParams } from './use-period';

export function HeatmapScreen({
  route,
}: StaticScreenProps<(NonNullable<PeriodParams> & { squares?: 'shown' }) | undefined>): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const { left, right, bottom } = useSafeAreaInsets();
  const query = usePeriod(route.params);
  const [showsSquares, setShowsSquares] = useState(route.params?.squares === 'shown');
  const title = query.data ? periodLabel(query.data, format) : i18n.t('Heatmap');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return query.data ? (
    <HeatmapView
      period={query.data}
      insets={{ left, right, bottom }}
      showsSquares={showsSquares}
      controls={
        <IconButton
          icon={Grid}
          label={showsSquares ? i18n.t('Hide map squares') : i18n.t('Show map squares')}
          variant="floating"
          onPress={() => setShowsSquares(!showsSquares)}
        />
      }
    />
  ) : (
    <QueryFallback query={query} />
  );
}
