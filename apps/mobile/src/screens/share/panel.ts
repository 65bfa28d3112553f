import type { SharedRide, SharePreview } from '@bike/logbook/sharing/shared-ride';
import type { ReactNode } from 'react';
import type { Shown } from './DoorRows';

/** What every way of sharing starts from. */
export interface Share {
  readonly tripId: string;
  readonly preview: SharePreview;
  /** The preview's ride, under the name that the rider chose for it. */
  readonly ride: SharedRide;
  /** False while the preview lags behind a change. Nothing can be sent meanwhile. */
  readonly isCurrent: boolean;
  readonly shown: Shown;
}

/** One way of sharing. Its hook keeps its choices while the rider looks at another. */
export interface Panel {
  /** Shows exactly what goes out, and fills the space that it is given. */
  readonly preview: ReactNode;
  readonly options: ReactNode;
  readonly footer: ReactNode;
}
