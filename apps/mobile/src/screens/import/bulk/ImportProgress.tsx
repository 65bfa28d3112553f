import type { BulkImportStatus } from '@bike/logbook/import/bulk/bulk-import';
import { wordProblem } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { keepAwake } from '../../../platform/keep-awake';
import { useAction } from '../../../state/use-action';
import { useLogbook } from '../../../state/use-logbook';
import { Banner } from '../../../ui/Banner';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { useFormat } from '../../../ui/use-format';
import { Tally } from './Tally';
import { headlineOf, progressOf } from './wording';

export function ImportProgress({ status }: { status: BulkImportStatus }): ReactElement {
  const bulkImport = useLogbook().imports.bulk;
  const format = useFormat();
  const cancel = useAction(() => bulkImport.cancel());
  const retry = useAction(() => bulkImport.retry());
  const isOnHold = status.problem !== null;
  // A phone suspends the app when its screen locks.
  useEffect(() => (isOnHold ? undefined : keepAwake()), [isOnHold]);

  return (
    <Screen>
      {status.problem && (
        <Banner
          tone="danger"
          message={wordProblem(status.problem)}
          action={{ label: i18n.t('Try again'), onPress: retry.run }}
        />
      )}
      <Section
        padded
        footer={i18n.t(
          'You can leave this screen. If the app is closed, it carries on when you open it again.',
        )}
      >
        <ProgressBar
          label={headlineOf(status)}
          {...progressOf(status, format)}
          onCancel={status.state === 'running' ? cancel.run : undefined}
        />
        <Tally status={status} />
      </Section>
    </Screen>
  );
}
