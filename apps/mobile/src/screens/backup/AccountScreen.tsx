import { useState } from 'react';
import type { ReactElement } from 'react';
import { Backup } from './Backup';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { useRider } from './use-cloud';

export function AccountScreen(): ReactElement {
  const rider = useRider();
  const [isRenewing, setRenewing] = useState(false);
  const [email, setEmail] = useState(rider?.email ?? '');
  const [isCodeSent, setCodeSent] = useState(false);

  if (rider && !isRenewing) return <Backup rider={rider} onSignInAgain={() => setRenewing(true)} />;
  if (!isCodeSent) return <EmailForm email={email} onChange={setEmail} onSent={() => setCodeSent(true)} />;
  return (
    <CodeForm
      email={email.trim()}
      onBack={() => setCodeSent(false)}
      onSignedIn={() => {
        setCodeSent(false);
        setRenewing(false);
      }}
    />
  );
}
