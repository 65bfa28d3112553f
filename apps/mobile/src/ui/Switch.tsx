import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';
import { useTheme } from './theme';

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ true: colors.graphic, false: colors.muted }}
      thumbColor={colors.knob}
    />
  );
}
