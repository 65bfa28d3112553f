import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { scalable } from './text-scale';
import { radius, size, space, typeScale, useTheme } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers, where an icon or a title already says it. */
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  icon?: Glyph;
  trailing?: ReactNode;
}

const MAX_TEXT_SCALE = 2;

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  trailing,
  ...input
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const borderColor = error ? colors.danger : focused ? colors.graphic : colors.fill;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="footnote" weight="600" color="secondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, { backgroundColor: colors.fill, borderColor }]}>
        {icon && <Icon icon={icon} color="secondary" size={18} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            scalable({ fontSize: typeScale.body.fontSize }, MAX_TEXT_SCALE),
            input.multiline && styles.multiline,
            { color: colors.text },
          ]}
        />
        {trailing}
      </View>
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant="footnote" color={error ? 'danger' : 'secondary'}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  // The box's border shows focus instead of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingVertical: space.sm,
    paddingRight: space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
