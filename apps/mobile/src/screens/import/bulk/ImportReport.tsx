import type { BulkImportStatus } from '@bike/logbook/import/bulk/bulk-import';
import { BULK_IMPORT_TOPIC } from '@bike/logbook/import/bulk/topic';
import { i18n } from '@bike/messages/i18n';
import { wordRemarks } from '@bike/messages/import';
import { StackActions, useNavigation } from '@react-navigation/native';
import BikeIcon from 'lucide-react-native/icons/bike';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useAction } from '../../../state/use-action';
import { useLogbook } from '../../../state/use-logbook';
import { useLogbookQuery } from '../../../state/use-logbook-query';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs';
import { GroupedList } from '../../../ui/GroupedList';
import { QueryFallback } from '../../../ui/QueryFallback';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/use-format';
import { cloudNotesOnDelete } from '../../backup/deletion-wording';
import { askForSport } from '../../trips/sports';
import { asksForSport, reportGroups } from './report-groups';
import type { ReportLine } from './report-groups';
import { Tally } from './Tally';
import { headlineOf, progressOf } from './wording';

export function ImportReport({ status }: { status: BulkImportStatus }): ReactElement {
  const bulkImport = useLogbook().imports.bulk;
  const navigation = useNavigation();
  const format = useFormat();
  const isUndone = status.state === 'undone';
  const report = useLogbookQuery({
    key: ['bulk-import-report', status.id],
    topics: [BULK_IMPORT_TOPIC],
    read: () => bulkImport.report(),
  });
  const groups = useMemo(
    () => reportGroups(report.data ?? [], isUndone, format),
    [report.data, isUndone, format],
  );
  const dialogs = useDialogs();
  const unclear = isUndone ? [] : (report.data ?? []).filter(asksForSport);
  const finish = useAction(async () => {
    if (unclear.length > 0) {
      const isSure = await dialogs.confirm({
        title: i18n.t('Leave {count, plural, one {# trip} other {# trips}} out of your totals?', {
          count: unclear.length,
        }),
        message: i18n.t(
          'The sport is still unclear. You can switch on “Count in totals” on each trip later.',
        ),
        confirmLabel: i18n.t('Leave out'),
      });
      if (!isSure) return;
    }
    await bulkImport.dismiss();
    navigation.dispatch(StackActions.popTo('Trips'));
  });

  const settle = useAction(async (line: ReportLine) => {
    const sport = await askForSport(dialogs);
    if (sport) await bulkImport.settleSport(line, sport);
  });

  const settleAll = useAction(async () => {
    for (const line of unclear) await bulkImport.settleSport(line, 'cycling');
  });

  function renderRow(line: ReportLine): ReactElement {
    const { title, fileName, remarks, tripId } = line;
    const open =
      tripId && !isUndone
        ? () => (asksForSport(line) ? settle.run(line) : navigation.navigate('TripDetail', { tripId }))
        : undefined;
    const subtitle = [wordRemarks(remarks), fileName].filter(Boolean).join('\n');
    return (
      <Row
        title={title || i18n.t('An erased trip')}
        subtitle={subtitle}
        chevron={open !== undefined}
        onPress={open}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      footer={<Button label={i18n.t('Done')} onPress={finish.run} busy={finish.isBusy} />}
    >
      <GroupedList
        header={
          <>
            <Summary status={status} />
            {unclear.length > 1 && (
              <Section>
                <Row
                  title={i18n.t(
                    'Count {count, plural, one {# unclear track as a ride} other {all # unclear tracks as rides}}',
                    { count: unclear.length },
                  )}
                  icon={BikeIcon}
                  busy={settleAll.isBusy}
                  onPress={settleAll.run}
                />
              </Section>
            )}
          </>
        }
        groups={groups}
        renderRow={renderRow}
        empty={report.data ? undefined : <QueryFallback query={report} />}
      />
    </Screen>
  );
}

function Summary({ status }: { status: BulkImportStatus }): ReactElement {
  const bulkImport = useLogbook().imports.bulk;
  const dialogs = useDialogs();
  const format = useFormat();
  const { sync } = useLogbook().backup;
  const undo = useAction(async () => {
    const tripIds = await bulkImport.undoable();
    const count = tripIds.length;
    const isSure = await dialogs.confirm({
      title: i18n.t('Undo this import?'),
      message: [
        i18n.t('{count, plural, one {# trip} other {# trips}} will go to Recently deleted for 30 days.', {
          count,
        }),
        ...cloudNotesOnDelete(await sync.reachOfDeleting(tripIds), count),
        ...(status.choices.settings ? [i18n.t('The settings that the import restored stay.')] : []),
      ].join(' '),
      confirmLabel: i18n.t('Undo import'),
      destructive: true,
    });
    if (isSure) await bulkImport.undo();
  });

  return (
    <>
      <Section padded>
        <Text role="heading" aria-level={2} variant="heading">
          {headlineOf(status)}
        </Text>
        <Tally status={status} />
        {status.state === 'cancelled' && (
          <Text variant="callout" color="secondary">
            {i18n.t('It stopped after {progress}. Choose the same files again to import the rest.', {
              progress: progressOf(status, format).detail,
            })}
          </Text>
        )}
      </Section>
      {status.state !== 'undone' && status.imported > 0 && (
        <Section>
          <Row
            title={i18n.t('Undo this import')}
            icon={Undo2}
            tone="danger"
            busy={undo.isBusy}
            onPress={undo.run}
          />
        </Section>
      )}
    </>
  );
}
