import type { LibraryAsset } from '@bike/logbook/media/ports';
import { type Action, useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { showToast } from '../../ui/toast';
import { attachedNotice } from './wording';

export function useAttachAssets(tripId: string, onDone?: () => void): Action<[readonly LibraryAsset[]]> {
  const { media } = useLogbook();
  return useAction(async (assets) => {
    const { attached, unplaced } = await media.attachAssets(tripId, assets);
    showToast(attachedNotice(attached, unplaced));
    onDone?.();
  });
}
