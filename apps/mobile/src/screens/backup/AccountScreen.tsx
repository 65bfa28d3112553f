import { useState } from 'react';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Backup } from './Backup';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { useRider } from './use-cloud';

export function AccountScreen(): ReactElement {
  const rider = useRider();
  const { account } = useLogbook().backup;
  const [awaited] = useState(account.awaitedEmail);
  const [isRenewing, setRenewing] = useState(awaited !== null);
  const [email, setEmail] = useState(awaited ?? rider?.email ?? '');
  const [isCodeSent, setCodeSent] = useState(awaited !== null);
  const back = useAction(async () => {
    await account.abandonCode();
    setCodeSent(false);
  });

  if (rider && !isRenewing) return <Backup rider={rider} onSignInAgain={() => setRenewing(true)} />;
  if (!isCodeSent) return <EmailForm email={email} onChange={setEmail} onSent={() => setCodeSent(true)} />;
  return (
    <CodeForm
      email={email.trim()}
      onBack={back.run}
      onSignedIn={() => {
        setCodeSent(false);
        setRenewing(false);
      }}
    />
  );
}
