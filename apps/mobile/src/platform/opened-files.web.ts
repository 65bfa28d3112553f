import { blobFileOf } from './blob-file';
import type { OfferedFile } from './offered-file';

interface LaunchQueue {
  setConsumer(consumer: (launch: { files: readonly FileSystemFileHandle[] }) => void): void;
}

/** "Open with" on the installed browser app, through the manifest's `file_handlers`. Only Chromium has it. */
export function onFilesOpened(listener: (files: OfferedFile[]) => void): () => void {
  const { launchQueue } = globalThis as { launchQueue?: LaunchQueue };
  launchQueue?.setConsumer(({ files }) => {
    if (files.length === 0) return;
    listener(
      files.map((handle) => ({
        name: handle.name,
        open: async () => blobFileOf(await handle.getFile(), handle.name),
      })),
    );
  });
  return () => launchQueue?.setConsumer(() => undefined);
}
