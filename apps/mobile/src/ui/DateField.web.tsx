import type { ReactElement } from 'react';
import type { DateFieldProps } from './date-field';
import { FieldFrame } from './FieldFrame';
import { radius, size, space, typeScale, useTheme } from './theme';
import { useDark } from './use-dark';
import { useLayout } from './use-layout';

/** The browser's own field keeps its text, so that a half-typed date is not wiped. */
export function DateField({ label, mode, valueMs, onChange, error }: DateFieldProps): ReactElement {
  const { colors } = useTheme();
  const { textScale } = useLayout();
  const colorScheme = useDark() ? 'dark' : 'light';
  const [date, time] = new Date(valueMs).toJSON()?.split('T') ?? [];
  return (
    <FieldFrame label={label} error={error}>
      <input
        type={mode}
        aria-label={label}
        max={mode === 'date' ? '9999-12-31' : undefined}
        defaultValue={mode === 'date' ? date : time?.slice(0, 5)}
        onChange={({ target }) => onChange(target.valueAsNumber)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: size.touch + 3,
          paddingInline: space.md,
          borderWidth: 1.5,
          borderStyle: 'solid',
          borderColor: error ? colors.danger : colors.fill,
          borderRadius: radius.md,
          background: colors.fill,
          color: colors.text,
          colorScheme,
          fontFamily: 'system-ui, sans-serif',
          fontSize: typeScale.body.fontSize * Math.min(textScale, 2),
        }}
      />
    </FieldFrame>
  );
}
