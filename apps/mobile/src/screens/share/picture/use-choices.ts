import type { PictureLook } from '@bike/logbook/settings/values';
import { useState } from 'react';
import { useSettings } from '../../../state/use-settings';
import { useTheme } from '../../../ui/theme';
import type { Share } from '../panel';
import { USUAL_FIGURES } from './figures';
import type { Choices } from './PictureOptions';

interface Choosing {
  readonly choices: Choices;
  readonly choose: (change: Partial<Choices>) => void;
  /** What the next picture starts from. Never a photo, since each is chosen by hand. */
  readonly lasting: PictureLook;
}

/** A chosen photo counts only while it may be shared: hiding a stay again takes its photos out of the picture. */
export function useChoices({ preview: { photos } }: Share): Choosing {
  const { dark } = useTheme();
  const [made, setMade] = useState<Partial<Choices>>(useSettings().sharedPicture);
  const photoId = (photos.find(({ id }) => id === made.photoId) ?? photos.at(0))?.id;
  const background = made.background === 'photo' && !photoId ? 'map' : (made.background ?? 'map');
  const choices: Choices = {
    shape: 'post',
    // White words read best over a photo, whether it is ours or one that a sticker is laid on.
    scheme: dark || background !== 'map' ? 'dark' : 'light',
    details: [...USUAL_FIGURES, 'profile', 'date'],
    ...{ ...made, photoId, background },
  };
  const { shape, scheme, details } = made;
  return {
    choices,
    choose: (change) => setMade({ ...made, ...change }),
    lasting: {
      ...(background !== 'photo' && { background }),
      ...(shape && { shape }),
      ...(scheme && { scheme }),
      ...(details && { details }),
    },
  };
}
