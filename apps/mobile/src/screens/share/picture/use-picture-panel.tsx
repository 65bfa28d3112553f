import { jpegUriOf } from '@bike/logbook/sharing/photos';
import { explain, WordedError } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { useMemo, useRef, useState } from 'react';
import { MAP_CREDIT_TEXT } from '../../../map/style/files';
import { useMapSnapshot } from '../../../map/use-map-snapshot';
import { reportsImageLoads } from '../../../platform/svg-picture';
import { useAction } from '../../../state/use-action';
import { useLogbook } from '../../../state/use-logbook';
import { useLogbookQuery } from '../../../state/use-logbook-query';
import { Banner } from '../../../ui/Banner';
import { useTheme } from '../../../ui/theme';
import { useFormat } from '../../../ui/use-format';
import { shareExported } from '../../export/share-exported';
import type { Panel, Share } from '../panel';
import { SendButton } from '../SendButton';
import { figuresOf, USUAL_FIGURES } from './figures';
import { layoutOf } from './layout';
import { PictureOptions } from './PictureOptions';
import type { Choices } from './PictureOptions';
import { PicturePreview } from './PicturePreview';
import type { Capture } from './PicturePreview';
import type { Scene } from './RidePicture';

const PHOTO_PX = 2048;

export function usePicturePanel(share: Share): Panel {
  const { preview, ride } = share;
  const { sharing } = useLogbook();
  const format = useFormat();
  const [choices, choose] = useChoices(share);
  const { background, photoId = '', shape, scheme, details } = choices;

  const allFigures = figuresOf(ride.totals, format);
  const figures = allFigures.filter(({ id }) => details.includes(id));
  const date = ride.startedAtMs === null ? null : format.longDate(ride.startedAtMs, preview.timeZone);
  const elevM = details.includes('profile') ? ride.profile.elevM : null;
  const layout = useMemo(
    () => layoutOf(ride.outline, shape, figures.length, elevM !== null),
    [ride.outline, shape, figures.length, elevM],
  );

  // A game's roads are on no map.
  const hasMap = background === 'map' && !ride.document.isIndoor;
  const map = useMapSnapshot(hasMap ? layout.viewport : null, scheme);
  const photo = useLogbookQuery({
    key: ['share-photo', photoId],
    topics: [],
    read: async () => jpegUriOf(await sharing.photo(preview, photoId, PHOTO_PX)),
    enabled: background === 'photo',
  });
  const image = hasMap ? map : background === 'photo' ? photo : null;
  const [loadedUri, setLoadedUri] = useState<string>();
  const isLoading = image?.data ? reportsImageLoads() && image.data !== loadedUri : !!image?.isPending;

  const words = {
    ...{ name: ride.document.name, figures },
    date: details.includes('date') ? date : null,
    credit: hasMap && map.data ? MAP_CREDIT_TEXT : null,
  };
  const scene: Scene = {
    layout,
    outline: ride.outline,
    elevM,
    words,
    scheme,
    background,
    imageUri: image?.data,
  };
  const capture = useRef<Capture>(null);
  const send = useAction(async () => {
    const png = await capture.current?.png();
    if (!png) throw new WordedError(i18n.t('The picture could not be drawn. Try again.'));
    await shareExported(await sharing.writePicture(words.name, png));
  });

  return {
    preview: (
      <PicturePreview ref={capture} {...{ scene, isLoading }} onImageLoad={() => setLoadedUri(image?.data)} />
    ),
    options: (
      <>
        {image?.isError && (
          <Banner
            tone="warning"
            title={hasMap ? i18n.t('The map could not be loaded') : explain(image.error)}
            message={i18n.t('The picture has a plain background instead.')}
            action={{ label: i18n.t('Try again'), onPress: () => void image.refetch() }}
          />
        )}
        <PictureOptions
          {...{ preview, choices }}
          offered={[
            ...allFigures,
            ...(ride.profile.elevM ? [{ id: 'profile' as const, label: i18n.t('Elevation profile') }] : []),
            ...(date ? [{ id: 'date' as const, label: i18n.t('Date') }] : []),
          ]}
          onChange={choose}
        />
      </>
    ),
    footer: <SendButton share={share} send={send} disabled={isLoading} />,
  };
}

/** A chosen photo counts only while it may be shared: hiding a stay again takes its photos out of the picture. */
function useChoices({ preview: { photos } }: Share): [Choices, (change: Partial<Choices>) => void] {
  const { dark } = useTheme();
  const [made, setMade] = useState<Partial<Choices>>({});
  const photoId = (photos.find(({ id }) => id === made.photoId) ?? photos.at(0))?.id;
  const background = made.background === 'photo' && !photoId ? 'map' : (made.background ?? 'map');
  const choices: Choices = {
    shape: 'post',
    // White words read best over a photo, whether it is ours or one that a sticker is laid on.
    scheme: dark || background !== 'map' ? 'dark' : 'light',
    details: [...USUAL_FIGURES, 'profile', 'date'],
    ...{ ...made, photoId, background },
  };
  return [choices, (change) => setMade({ ...made, ...change })];
}
