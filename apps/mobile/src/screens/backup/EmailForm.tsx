import { parseServerUrl } from '@bike/logbook/backup/account/server-url';
import { explain } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useSettings } from '../../state/use-settings';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

interface EmailFormProps {
  email: string;
  onChange: (email: string) => void;
  onSent: () => void;
}

export function EmailForm({ email, onChange, onSent }: EmailFormProps): ReactElement {
  const { account } = useLogbook().backup;
  const [problem, setProblem] = useState<string | null>(null);
  const send = useAction(async () => {
    setProblem(null);
    await account.requestCode(email, i18n.locale);
    onSent();
  }, setProblem);

  return (
    <Screen footer={<Button label={i18n.t('Send code')} onPress={send.run} busy={send.isBusy} />}>
      <Section padded>
        <Text variant="heading">{i18n.t('A lost phone loses nothing')}</Text>
        <Text variant="callout" color="secondary">
          {i18n.t(
            'Sign in to back up trips, photos and videos, and to restore them on another device. Everything else works without an account.',
          )}
        </Text>
        <TextField
          label={i18n.t('E-mail address')}
          hint={i18n.t('You get a six-digit code. There is no password.')}
          error={problem}
          value={email}
          onChangeText={onChange}
          onSubmitEditing={() => send.run()}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      </Section>
      <Section footer={i18n.t('Backups go to this server and nowhere else. You can run your own.')}>
        <ServerRow />
      </Section>
    </Screen>
  );
}

function ServerRow(): ReactElement {
  const { account } = useLogbook().backup;
  const dialogs = useDialogs();
  const serverUrl = useSettings().serverUrl ?? account.serverUrl();
  const change = useAction(async () => {
    const typed = await dialogs.prompt({
      title: i18n.t('Server'),
      label: i18n.t('Server address'),
      initialValue: serverUrl ?? '',
      inputMode: 'url',
      validate: serverUrlProblem,
    });
    if (typed !== null) await account.setServerUrl(typed);
  });
  return (
    <Row
      title={i18n.t('Server')}
      subtitle={serverUrl ?? i18n.t('Enter its address')}
      icon={Server}
      chevron
      onPress={change.run}
    />
  );
}

function serverUrlProblem(typed: string): string | null {
  try {
    parseServerUrl(typed);
    return null;
  } catch (error) {
    return explain(error);
  }
}
