import { clamp } from '@bike/core/math/clamp';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { useLayout } from './use-layout';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1, or null while the end is not known. */
  fraction: number | null;
  /** "120 of 2,000" */
  detail?: string;
  onCancel?: () => void;
}

export function ProgressBar({ label, fraction, detail, onCancel }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const { cramped } = useLayout();
  const cancel = onCancel && (
    <Button label={i18n.t('Cancel')} variant="plain" size="small" onPress={onCancel} />
  );
  const percent = fraction === null ? null : Math.round(clamp(fraction || 0, 0, 1) * 100);
  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        {percent === null && <ActivityIndicator aria-label={label} color={colors.graphic} />}
        <View style={styles.words}>
          <Text variant="callout" weight="600">
            {label}
          </Text>
          {detail ? (
            <Text variant="footnote" color="secondary">
              {detail}
            </Text>
          ) : null}
        </View>
        {!cramped && cancel}
      </View>
      {percent !== null && (
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: colors.separator }]}
        >
          <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.graphic }]} />
        </View>
      )}
      {cramped && cancel}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  track: { height: 6, borderRadius: radius.full },
});
