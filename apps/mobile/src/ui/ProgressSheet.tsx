import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { ProgressBar } from './ProgressBar';
import { Sheet } from './Sheet';

export interface Progress {
  readonly title: string;
  /** Stands over the bar. */
  readonly note?: string;
  readonly fraction: number | null;
  readonly onCancel: () => void;
}

export function ProgressSheet({ title, note, fraction, onCancel }: Progress): ReactElement {
  return (
    // A stray tap must not leave the work half done.
    <Sheet title={title} onClose={() => undefined}>
      <ProgressBar
        label={note ?? i18n.t('Cancel keeps what is done')}
        fraction={fraction}
        onCancel={onCancel}
      />
    </Sheet>
  );
}
