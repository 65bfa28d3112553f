import { i18n } from '@bike/messages/i18n';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { endsRecoveryKey } from '@bike/logbook/backup/encryption/recovery-key';
import { useAction } from '../../../state/use-action';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { radius, space, useTheme } from '../../../ui/theme';

interface RecoveryKeySheetProps {
  recoveryKey: string;
  confirmLabel: string;
  onSaveFile: () => Promise<unknown>;
  /** Puts the key to use. If it fails, the sheet says why and stays. */
  onConfirm: () => Promise<unknown>;
  onAnswer: (isInUse: boolean) => void;
}

/** Shows a new key, then hides it and asks for its end, which only a rider who has saved it can give. */
export function RecoveryKeySheet(props: RecoveryKeySheetProps): ReactElement {
  const { recoveryKey, confirmLabel, onSaveFile, onConfirm, onAnswer } = props;
  const { colors } = useTheme();
  const [isSaved, setSaved] = useState(false);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const saveFile = useAction(onSaveFile);
  const confirm = useAction(async () => {
    if (!endsRecoveryKey(recoveryKey, typed))
      return setProblem(i18n.t('That is not how the key ends. Check your copy.'));
    setProblem(null);
    await onConfirm();
    onAnswer(true);
  }, setProblem);

  if (isSaved) {
    return (
      <Sheet title={i18n.t('Check your copy')} onClose={() => setSaved(false)}>
        <TextField
          label={i18n.t('Last four characters of the key')}
          value={typed}
          error={problem}
          onChangeText={setTyped}
          onSubmitEditing={() => confirm.run()}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
        />
        <View style={styles.actions}>
          <Button label={confirmLabel} onPress={confirm.run} busy={confirm.isBusy} />
          <Button label={i18n.t('Show the key again')} variant="secondary" onPress={() => setSaved(false)} />
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={i18n.t('Save your recovery key')}
      message={i18n.t(
        'A new device needs it to open your backup, and nobody can reset it. Keep it away from this device, in a password manager or on paper.',
      )}
      onClose={() => onAnswer(false)}
    >
      <View style={[styles.key, { backgroundColor: colors.fill }]}>
        <Text selectable weight="600" align="center" testID="recovery-key">
          {recoveryKey.replace(/^((?:\w+-){3}\w+)-/, '$1\n')}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button label={i18n.t('Save as a file')} variant="tinted" icon={Download} onPress={saveFile.run} />
        <Button label={i18n.t('I have saved it')} onPress={() => setSaved(true)} />
        <Button label={i18n.t('Cancel')} variant="secondary" onPress={() => onAnswer(false)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  key: { paddingVertical: space.lg, paddingHorizontal: space.sm, borderRadius: radius.lg },
  actions: { gap: space.sm, marginTop: space.xs },
});
