import { wordTurn } from '@bike/messages/turns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../ui/Figure';
import { Icon } from '../../ui/Icon';
import { Text, TextScaleLimit } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { TURN_ICONS } from './turn-look';
import { useDirections } from './use-directions';

const MOST_TEXT_SCALE = 1.3;

/** A band above the map. */
export function NextTurn(): ReactElement | null {
  const next = useDirections('next');
  const format = useFormat();
  const { colors } = useTheme();
  return (
    next && (
      <View testID="next-turn" style={[styles.band, { backgroundColor: colors.accentSoft }]}>
        <TextScaleLimit value={MOST_TEXT_SCALE}>
          <Icon icon={TURN_ICONS[next.turn.kind]} color="text" size={40} />
          <Amount value={format.parts.shortDistance(next.inM)} />
          <Text variant="callout" weight="600" numberOfLines={3} style={styles.words}>
            {wordTurn(next.turn)}
          </Text>
        </TextScaleLimit>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
