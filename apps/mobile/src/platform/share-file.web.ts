import type { ExportedFile } from '@bike/logbook/export/exports';
import { blobOf } from './blob-file';
import { offer } from './web-share';

/** Web Share where the browser allows it for this file, else a download. */
export async function shareFile({ file, mimeType }: ExportedFile): Promise<'offered' | 'downloaded'> {
  // Without its type, a browser may take the file for text and add ".txt" to its name.
  const typed = new File([blobOf(file)], file.name, { type: mimeType });
  if (await offer({ files: [typed] })) return 'offered';
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(typed),
    download: file.name,
  });
  link.click();
  return 'downloaded';
}
