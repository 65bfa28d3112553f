import { isUnderWay } from '@bike/logbook/import/bulk/bulk-import';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ReactElement } from 'react';
import { QueryFallback } from '../../../ui/QueryFallback';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';
import { filesOf } from '../handover';
import { ChooseFilesButton } from './ChooseFilesButton';
import { ImportProgress } from './ImportProgress';
import { ImportReport } from './ImportReport';
import { ImportReview } from './ImportReview';
import { useBulkImport } from './use-bulk-import';

/** `files` is a key from `handOver`. Without it the screen shows the import that is running, or its report. */
export function BulkImportScreen({ route }: StaticScreenProps<{ files?: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const query = useBulkImport();
  const status = query.data;
  const filesKey = route.params?.files;
  const files = filesOf(filesKey);

  async function showProgress(): Promise<void> {
    // Or the last import's report would flash.
    await query.refetch();
    navigation.setParams({ files: undefined });
  }

  if (files.length > 0) {
    return (
      <ImportReview
        key={filesKey}
        files={files}
        isAnotherRunning={!!status && isUnderWay(status)}
        onStarted={showProgress}
      />
    );
  }
  if (status)
    return isUnderWay(status) ? <ImportProgress status={status} /> : <ImportReport status={status} />;
  return (
    <Screen>
      {status === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState
          icon={FolderArchive}
          title={i18n.t('Bring all your rides')}
          message={i18n.t(
            'Choose many files at once, or a ZIP of them, such as your export from Strava or from this app.',
          )}
        >
          <ChooseFilesButton />
        </EmptyState>
      )}
    </Screen>
  );
}
