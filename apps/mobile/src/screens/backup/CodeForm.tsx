import { i18n } from '@bike/messages/i18n';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';

interface CodeFormProps {
  email: string;
  onBack: () => void;
  onSignedIn: () => void;
}

export function CodeForm({ email, onBack, onSignedIn }: CodeFormProps): ReactElement {
  const { account } = useLogbook().backup;
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const signIn = useAction(async () => {
    setProblem(null);
    await account.signIn(email, code.replace(/\s/g, ''));
    onSignedIn();
  }, setProblem);
  const resend = useAction(async () => {
    await account.requestCode(email, i18n.locale);
    setCode('');
    setProblem(null);
    showToast(i18n.t('A new code is on its way.'));
  });

  return (
    <Screen footer={<Button label={i18n.t('Sign in')} onPress={signIn.run} busy={signIn.isBusy} />}>
      <Section padded>
        <Text variant="heading">{i18n.t('Check your e-mail')}</Text>
        <Text variant="callout" color="secondary">
          {i18n.t('A code is on its way to {email}. It works for ten minutes.', { email })}
        </Text>
        <TextField
          label={i18n.t('Code')}
          error={problem}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={() => signIn.run()}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </Section>
      <Section>
        <Row title={i18n.t('Send a new code')} tone="accent" onPress={resend.run} busy={resend.isBusy} />
        <Row title={i18n.t('Use another address')} tone="accent" onPress={onBack} />
      </Section>
    </Screen>
  );
}
