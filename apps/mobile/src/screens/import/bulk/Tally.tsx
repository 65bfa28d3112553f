import type { BulkImportStatus } from '@bike/logbook/import/bulk/bulk-import';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { Figure, FigureGrid } from '../../../ui/Figure';
import { useFormat } from '../../../ui/use-format';

export function Tally({ status }: { status: BulkImportStatus }): ReactElement {
  const format = useFormat();
  return (
    <FigureGrid columns={3}>
      <Figure label={i18n.t('Imported')} value={format.parts.number(status.imported - status.undone)} />
      <Figure label={i18n.t('Skipped')} value={format.parts.number(status.skipped)} />
      <Figure label={i18n.t('Failed')} value={format.parts.number(status.failed)} />
    </FigureGrid>
  );
}
