import { clamp } from '@bike/core/math/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from './Pressable';
import { Separator } from './Separator';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

interface MeterRowProps {
  title: string;
  /** Beside the title, such as "Due". */
  status?: string;
  detail: string;
  /** From 0 to 1. Null draws no meter. */
  share: number | null;
  /** A tick across the meter, such as where it ought to stand by now. */
  mark?: number;
  tone?: 'secondary' | 'accent' | 'warning';
  onPress: () => void;
}

const percent = (share: number): `${number}%` => `${clamp(share, 0, 1) * 100}%`;

/** A row of a group that shows how far something has come. Its words say all that the meter does. */
export function MeterRow(props: MeterRowProps): ReactElement {
  const { title, status, detail, share, mark, tone = 'secondary', onPress } = props;
  const { colors } = useTheme();
  const backgroundColor = tone === 'warning' ? colors.warningFill : colors.graphic;
  return (
    <Pressable
      role="button"
      aria-label={[title, status, detail].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.fill }]}
    >
      <Separator inset={space.lg} />
      <View style={styles.words}>
        <Text style={styles.title}>{title}</Text>
        {status && (
          <Text variant="callout" weight="600" color={tone}>
            {status}
          </Text>
        )}
      </View>
      {share !== null && (
        <View style={[styles.track, { backgroundColor: colors.fill }]}>
          <View style={[styles.track, { width: percent(share), backgroundColor }]} />
          {mark !== undefined && (
            <View style={[styles.mark, { left: percent(mark), backgroundColor: colors.text }]} />
          )}
        </View>
      )}
      <Text variant="footnote" color="secondary">
        {detail}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingVertical: space.md, paddingHorizontal: space.lg },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  title: { flexShrink: 1 },
  track: { height: 8, borderRadius: radius.full },
  mark: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, borderRadius: 1 },
});
