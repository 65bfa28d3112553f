import { i18n } from '@bike/messages/i18n';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useAction } from '../state/use-action';
import { Button } from './Button';
import type { Glyph } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { space } from './theme';

interface Question {
  title: string;
  message?: string;
  cancelLabel?: string;
}

export interface ConfirmOptions extends Question {
  confirmLabel: string;
  destructive?: boolean;
}

export interface PromptOptions
  extends
    Question,
    Pick<
      TextInputProps,
      | 'placeholder'
      | 'maxLength'
      | 'multiline'
      | 'inputMode'
      | 'autoCapitalize'
      | 'autoComplete'
      | 'autoCorrect'
    > {
  label: string;
  initialValue?: string;
  confirmLabel?: string;
  /** Says what is wrong with the trimmed text, or returns null. */
  validate?: (text: string) => string | null;
  /** Runs before the dialog closes. If it fails, the dialog says why and keeps the text. */
  save?: (text: string) => Promise<unknown>;
}

export interface ChooseOptions<Value> extends Question {
  options: readonly { value: Value; label: string; subtitle?: string; icon?: Glyph; destructive?: boolean }[];
  /** Ticks the present choice. */
  selected?: Value;
}

interface Answering<Answer> {
  onAnswer: (answer: Answer) => void;
}

export function ConfirmSheet(props: ConfirmOptions & Answering<boolean>): ReactElement {
  const { title, message, confirmLabel, cancelLabel = i18n.t('Cancel'), destructive, onAnswer } = props;
  return (
    <Sheet title={title} message={message} onClose={() => onAnswer(false)}>
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
      </View>
    </Sheet>
  );
}

export function PromptSheet(props: PromptOptions & Answering<string | null>): ReactElement {
  const {
    title,
    message,
    initialValue = '',
    confirmLabel = i18n.t('Save'),
    cancelLabel = i18n.t('Cancel'),
    validate,
    save,
    onAnswer,
    ...field
  } = props;
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);

  const submit = useAction(async () => {
    const problem = validate?.(text.trim()) ?? null;
    setError(problem);
    if (problem) return;
    await save?.(text.trim());
    onAnswer(text.trim());
  }, setError);

  // A stray tap outside must not throw typing away.
  function close(): void {
    if (text === initialValue) onAnswer(null);
    else
      setError(
        i18n.t('Choose {confirmLabel} to keep this, or {cancelLabel} to leave it.', {
          confirmLabel,
          cancelLabel,
        }),
      );
  }

  return (
    <Sheet title={title} message={message} onClose={close}>
      <TextField
        {...field}
        autoFocus
        selectTextOnFocus={!field.multiline}
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
        onSubmitEditing={field.multiline ? undefined : () => submit.run()}
      />
      <View style={styles.actions}>
        <Button label={confirmLabel} busy={submit.isBusy} onPress={submit.run} />
        <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(null)} />
      </View>
    </Sheet>
  );
}

export function ChooseSheet<Value>(props: ChooseOptions<Value> & Answering<Value | null>): ReactElement {
  const { title, message, options, selected, cancelLabel = i18n.t('Cancel'), onAnswer } = props;
  return (
    <Sheet title={title} message={message} onClose={() => onAnswer(null)}>
      <View style={styles.options}>
        {options.map(({ value, label, subtitle, icon, destructive }, index) => (
          <Row
            key={index}
            title={label}
            subtitle={subtitle}
            icon={icon}
            tone={destructive ? 'danger' : 'text'}
            checked={selected === undefined ? undefined : value === selected}
            onPress={() => onAnswer(value)}
          />
        ))}
      </View>
      <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(null)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm, marginTop: space.xs },
  options: { marginLeft: -space.lg },
});
