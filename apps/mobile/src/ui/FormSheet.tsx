import { i18n } from '@bike/messages/i18n';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../state/use-action';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { space } from './theme';

interface FormSheetProps {
  title: string;
  /** Something is typed, which a stray tap outside must not throw away. */
  isChanged: boolean;
  /** Gives false when a field is wrong, and shows that itself. A failure is shown here, and the sheet stays. */
  save: () => Promise<boolean>;
  remove?: { label: string; run: () => Promise<unknown> };
  onClose: () => void;
  children: ReactNode;
}

/** A few fields in a sheet, with Save and Cancel. */
export function FormSheet({
  title,
  isChanged,
  save,
  remove,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const [error, setError] = useState<string | null>(null);
  const submit = useAction(async () => {
    setError(null);
    if (await save()) onClose();
  }, setError);
  const removal = useAction(async () => remove?.run().then(onClose), setError);
  const [confirmLabel, cancelLabel] = [i18n.t('Save'), i18n.t('Cancel')];

  function close(): void {
    if (!isChanged) return onClose();
    setError(
      i18n.t('Choose {confirmLabel} to keep this, or {cancelLabel} to leave it.', {
        confirmLabel,
        cancelLabel,
      }),
    );
  }

  return (
    <Sheet title={title} onClose={close}>
      {children}
      {error && (
        <Text role="alert" variant="footnote" color="danger">
          {error}
        </Text>
      )}
      <View style={styles.actions}>
        <Button label={confirmLabel} busy={submit.isBusy} onPress={submit.run} />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        {remove && <Button label={remove.label} variant="plainDanger" onPress={removal.run} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.sm, marginTop: space.xs } });
