import { blobFileOf } from './blob-file';
import type { DropTarget } from './drop-target';

export const canDropFiles: boolean = matchMedia('(pointer: fine)').matches;

const targets: DropTarget[] = [];
/** A drag enters each element before it leaves the last, so it is over the page while this is positive. */
let depth = 0;

function onDrag(event: DragEvent): void {
  const target = targets.at(-1);
  if (!target || !event.dataTransfer?.types.includes('Files')) return;
  // Otherwise the browser leaves the app to show the file.
  event.preventDefault();
  if (event.type === 'dragenter') depth++;
  if (event.type === 'dragleave') depth = Math.max(0, depth - 1);
  if (event.type === 'drop') depth = 0;
  target.onHover?.(depth > 0);
  const files = event.type === 'drop' ? [...event.dataTransfer.files] : [];
  if (files.length > 0) target.onDrop(files.map((file) => blobFileOf(file, file.name)));
}

for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) addEventListener(type, onDrag);

/** Takes files dropped anywhere on the page, until the returned function is called. The latest target wins. */
export function acceptDroppedFiles(target: DropTarget): () => void {
  targets.push(target);
  return () => void targets.splice(targets.indexOf(target), 1);
}
