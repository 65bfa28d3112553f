import type { Logbook } from '@bike/logbook/logbook';
import { explain } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { onForeground } from '../platform/foreground';
import { ErrorState, Loading } from '../ui/states';
import { showToast } from '../ui/toast';
import { switchLanguage } from './language';
import { getLogbook } from './logbook-instance';
import { LogbookProvider } from './LogbookProvider';

/** Shows the app once the logbook is open. A database that will not open is reported and left as it is. */
export function Launch({ children }: { children: ReactNode }): ReactElement {
  const [logbook, setLogbook] = useState<Logbook>();
  const [problem, setProblem] = useState<string>();

  useEffect(() => {
    if (problem === undefined) getLogbook().then(setLogbook, (error: unknown) => setProblem(explain(error)));
  }, [problem]);

  useEffect(() => {
    if (!logbook) return;
    const tell = (error: unknown): void => showToast(explain(error));
    const resume = (): void => {
      logbook
        .resume()
        .finally(() => logbook.room.prepare())
        .catch(tell);
      // The device's language may have changed meanwhile.
      switchLanguage(logbook.settings.current().language).catch(tell);
    };
    resume();
    return onForeground(resume);
  }, [logbook]);

  if (logbook) return <LogbookProvider logbook={logbook}>{children}</LogbookProvider>;
  if (problem === undefined) return <Loading />;
  return (
    <ErrorState
      title={i18n.t('Can’t open your trips')}
      message={i18n.t('{problem} Nothing has been changed or deleted.', { problem })}
      onRetry={() => setProblem(undefined)}
    />
  );
}
