import { i18n } from '@bike/messages/i18n';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLogbook } from '../../state/use-logbook';
import { Figure, FigureGrid } from '../../ui/Figure';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { Arrival } from './Arrival';
import { useDirections } from './use-directions';

export function HomewardPanel(): ReactElement | null {
  const { guidance } = useLogbook();
  const homeward = useDirections('homeward');
  const format = useFormat();
  const { colors } = useTheme();
  return (
    homeward && (
      <View style={[styles.panel, { borderColor: colors.separator }]}>
        <View style={styles.header}>
          <Text variant="headline" color="accent" style={styles.words}>
            {homeward.phase === 'finished' ? i18n.t('Back at the start') : i18n.t('Back to start')}
          </Text>
          <IconButton
            label={i18n.t('Stop guiding')}
            icon={X}
            variant="secondary"
            onPress={() => guidance.endBackToStart()}
          />
        </View>
        <FigureGrid columns={2}>
          <Figure label={i18n.t('To go')} size="small" value={format.parts.distance(homeward.remainingM)} />
          <Arrival progress={homeward} />
        </FigureGrid>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: space.sm, borderTopWidth: StyleSheet.hairlineWidth },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
