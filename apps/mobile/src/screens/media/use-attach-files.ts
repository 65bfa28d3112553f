import type { MediaSource, SkippedFile } from '@bike/logbook/media/place-files';
import { CancelledError } from '@bike/logbook/pace';
import type { Progress } from '@bike/logbook/pace';
import { i18n } from '@bike/messages/i18n';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { acceptDroppedFiles } from '../../platform/dropped-files';
import { mediaSourceOf, withPickedMedia } from '../../platform/pick-media';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { attachedNotice } from './wording';

export interface FileOutcome {
  readonly attached: number;
  readonly skipped: readonly SkippedFile[];
}

export interface FileAttaching {
  readonly choose: () => void;
  /** Files are being dragged over the window. */
  readonly isHovering: boolean;
  readonly progress: { done: number; total: number; cancel: () => void } | null;
  /** Of the last files, when some of them were left out. */
  readonly outcome: FileOutcome | null;
}

/** Attaches chosen or dropped files, and calls `onDone` when every one of them went in. */
export function useAttachFiles(tripId: string, onDone: () => void): FileAttaching {
  const { media } = useLogbook();
  const dialogs = useDialogs();
  const [progress, setProgress] = useState<FileAttaching['progress']>(null);
  const [outcome, setOutcome] = useState<FileOutcome | null>(null);
  const [isHovering, setHovering] = useState(false);

  function confirmFromElsewhere(names: string[]): Promise<boolean> {
    return dialogs.confirm({
      title: i18n.t('From another ride?'),
      message: i18n.t(
        '{count, plural, =1 {{name}} other {Each of # files}} was taken neither during this ride nor near it. Its place would show on this trip’s map, but never in a share.',
        { count: names.length, name: names[0] },
      ),
      confirmLabel: i18n.t('Attach anyway'),
    });
  }

  async function attach(sources: MediaSource[]): Promise<void> {
    if (sources.length === 0) return;
    const cancelling = new AbortController();
    const onProgress = ({ done, total }: Progress): void =>
      setProgress({ done, total: total ?? sources.length, cancel: () => cancelling.abort() });
    setOutcome(null);
    onProgress({ done: 0, total: sources.length });
    const result = await media
      .attachFiles(tripId, sources, { signal: cancelling.signal, onProgress, confirmFromElsewhere })
      .catch((error: unknown) => (error instanceof CancelledError ? null : Promise.reject(error)))
      .finally(() => setProgress(null));
    if (result?.skipped.length === 0) {
      showToast(attachedNotice(result.attached, 0));
      onDone();
    } else {
      setOutcome(result);
    }
  }

  const action = useAction((dropped?: MediaSource[]) =>
    dropped ? attach(dropped) : withPickedMedia(attach),
  );
  const onDrop = useEffectEvent(action.run);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    return acceptDroppedFiles({ onHover: setHovering, onDrop: (files) => onDrop(files.map(mediaSourceOf)) });
  }, [isFocused]);

  return { choose: () => action.run(), isHovering, progress, outcome };
}
