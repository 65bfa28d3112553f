import type { RecordStatus } from '@bike/logbook/recording/status';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { STATUS_LOOKS } from './status-look';

const LOOKS = {
  info: { ground: 'fill', ink: 'text' },
  accent: { ground: 'accentFill', ink: 'onAccent' },
  warning: { ground: 'warningFill', ink: 'onWarning' },
  danger: { ground: 'dangerFill', ink: 'onDanger' },
} as const;

/** As wide as the panel, so that its colour tells the state from arm's length. */
export function StatusBand({ status, note }: { status: RecordStatus; note?: string }): ReactElement {
  const { word, tone } = STATUS_LOOKS[status];
  const { ground, ink } = LOOKS[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.band, { backgroundColor: useTheme().colors[ground] }]}
    >
      <Text variant="headline" weight="700" color={ink} align="center">
        {note ? `${word()} · ${note}` : word()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { paddingVertical: space.sm, paddingHorizontal: space.lg },
});
