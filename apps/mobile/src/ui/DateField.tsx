import { DAY_MS } from '@bike/core/time/durations';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from './Button';
import type { DateFieldProps } from './date-field';
import { FieldFrame } from './FieldFrame';
import { useFormat } from './use-format';

/** iOS has a control that opens its own picker. Android has only a dialog. */
export function DateField({ label, mode, valueMs, onChange, error }: DateFieldProps): ReactElement {
  const shown = useFormat()[mode](valueMs, 'UTC');
  const picker = {
    mode,
    value: new Date(valueMs),
    timeZoneName: 'UTC',
    onValueChange(_: unknown, picked: Date): void {
      const dayMs = Math.floor(picked.getTime() / DAY_MS) * DAY_MS;
      onChange(mode === 'date' ? dayMs : picked.getTime() - dayMs);
    },
  };
  return (
    <FieldFrame label={label} error={error}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker {...picker} display="compact" accessibilityLabel={label} style={styles.compact} />
      ) : (
        <Button
          label={shown}
          accessibilityLabel={`${label}, ${shown}`}
          variant="secondary"
          size="small"
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: 'flex-start' } });
