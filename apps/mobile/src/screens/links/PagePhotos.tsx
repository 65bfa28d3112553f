import { MAX_SHARED_PHOTOS } from '@bike/logbook/links/links';
import type { SharePreview } from '@bike/logbook/sharing/shared-ride';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { PhotoChooser } from '../share/PhotoChooser';

interface PagePhotosProps {
  preview: SharePreview;
  chosenIds: readonly string[];
  onChange: (chosenIds: readonly string[]) => void;
}

/** Chooses the photos of one ride. `chosenIds` may hold those of others too. */
export function PagePhotos({ preview, chosenIds, onChange }: PagePhotosProps): ReactElement | null {
  const countIn = (ids: readonly string[]): number =>
    preview.photos.filter(({ id }) => ids.includes(id)).length;

  function choose(ids: string[]): void {
    if (countIn(ids) <= MAX_SHARED_PHOTOS) onChange(ids);
    else
      showToast(
        i18n.t('{count, plural, one {A ride can show # photo.} other {A ride can show # photos.}}', {
          count: MAX_SHARED_PHOTOS,
        }),
      );
  }

  if (preview.photos.length === 0) return null;
  return (
    <>
      <PhotoChooser preview={preview} chosenIds={chosenIds} onChange={choose} />
      <Text variant="footnote" color="secondary">
        {i18n.t(
          '{count, plural, =0 {Tap the photos that you want to show.} one {# photo, without its place or time.} other {# photos, without their places or times.}}',
          { count: countIn(chosenIds) },
        )}
      </Text>
    </>
  );
}
