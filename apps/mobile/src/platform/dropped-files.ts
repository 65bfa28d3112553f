import type { DropTarget } from './drop-target';

export const canDropFiles: boolean = false;

export function acceptDroppedFiles(_target: DropTarget): () => void {
  return () => undefined;
}
