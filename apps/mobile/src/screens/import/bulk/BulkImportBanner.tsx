import { isUnderWay } from '@bike/logbook/import/bulk/bulk-import';
import { wordProblem } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { Banner } from '../../../ui/Banner';
import { useFormat } from '../../../ui/use-format';
import { useBulkImport } from './use-bulk-import';
import { headlineOf, progressOf } from './wording';

/** On Trips: leads to an import that is running, or to its report. */
export function BulkImportBanner(): ReactElement | null {
  const navigation = useNavigation();
  const format = useFormat();
  const status = useBulkImport().data;
  if (!status) return null;
  const isWorking = isUnderWay(status) && !status.problem;
  return (
    <Banner
      tone={status.problem ? 'warning' : status.state === 'finished' ? 'accent' : 'info'}
      icon={isWorking ? FileDown : undefined}
      title={headlineOf(status)}
      message={
        status.problem
          ? wordProblem(status.problem)
          : isWorking
            ? progressOf(status, format).detail
            : i18n.t('See the report')
      }
      onPress={() => navigation.navigate('BulkImport')}
    />
  );
}
