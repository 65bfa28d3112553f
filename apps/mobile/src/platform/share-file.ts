import type { ExportedFile } from '@bike/logbook/export/exports';
import { shareAsync } from 'expo-sharing';

/** Opens the system's share sheet. Only a browser may download the file instead. */
export async function shareFile({ file, mimeType }: ExportedFile): Promise<'offered' | 'downloaded'> {
  await shareAsync(file.uri, { mimeType, dialogTitle: file.name });
  return 'offered';
}
