import type { BulkImportStatus } from '@bike/logbook/import/bulk/bulk-import';
import type { ReactElement } from 'react';
import { Figure, FigureGrid } from '../../../ui/Figure';
import { useFormat } from '../../../ui/use-format';

export function Tally({ status }: { status: BulkImportStatus }): ReactElement {
  const format = useFormat();
  return (
    <FigureGrid columns={3}>
      <Figure label="Imported" value={format.parts.number(status.imported - status.undone)} />
      <Figure label="Skipped" value={format.parts.number(status.skipped)} />
      <Figure label="Failed" value={format.parts.number(status.failed)} />
    </FigureGrid>
  );
}
