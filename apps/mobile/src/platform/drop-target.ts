import type { LocalFile } from '@bike/logbook/files/ports';

export interface DropTarget {
  onDrop(files: LocalFile[]): void;
  onHover?(isOver: boolean): void;
}
