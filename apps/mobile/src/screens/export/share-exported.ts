import type { ExportedFile } from '@bike/logbook/export/exports';
import { i18n } from '@bike/messages/i18n';
import { shareFile } from '../../platform/share-file';
import { showToast } from '../../ui/toast';

/** A share sheet speaks for itself. A download is easy to miss. */
export async function shareExported(exported: ExportedFile): Promise<void> {
  if ((await shareFile(exported)) === 'downloaded')
    showToast(i18n.t('Downloaded {name}', { name: exported.file.name }));
}
