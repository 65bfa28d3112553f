import type { RecordStatus } from '@bike/logbook/recording/status';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import type { Glyph } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { size, space, useTheme } from '../../ui/theme';
import type { Ink } from '../../ui/theme';
import { STATUS_LOOKS } from './status-look';

const LOOKS = {
  info: { ground: 'fill', ink: 'text' },
  accent: { ground: 'accentFill', ink: 'onAccent' },
  warning: { ground: 'warningFill', ink: 'onWarning' },
  danger: { ground: 'dangerFill', ink: 'onDanger' },
} as const;

interface BandAction {
  readonly label: string;
  readonly icon: Glyph;
  readonly onPress: () => void;
}

interface StatusBandProps {
  status: RecordStatus;
  note?: string;
  /** At its two ends, while the band stands in for the header. */
  actions?: readonly [BandAction, BandAction];
}

/** As wide as the panel, so that its colour tells the state from arm's length. */
export function StatusBand({ status, note, actions }: StatusBandProps): ReactElement {
  const { word, tone } = STATUS_LOOKS[status];
  const { ground, ink } = LOOKS[tone];
  return (
    <View style={[styles.band, { backgroundColor: useTheme().colors[ground] }]}>
      {actions && <BandButton {...actions[0]} ink={ink} />}
      <View role="status" aria-live="polite" style={styles.words}>
        <Text variant="headline" weight="700" color={ink} align="center">
          {note ? `${word()} · ${note}` : word()}
        </Text>
      </View>
      {actions && <BandButton {...actions[1]} ink={ink} />}
    </View>
  );
}

function BandButton({ label, icon, onPress, ink }: BandAction & { ink: Ink }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon icon={icon} color={ink} size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  words: { flex: 1, padding: space.sm },
  button: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.5 },
});
