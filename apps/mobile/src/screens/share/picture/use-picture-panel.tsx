import { jpegUriOf } from '@bike/logbook/sharing/photos';
import { explain, WordedError } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { useMemo, useRef, useState } from 'react';
import { MAP_CREDIT_TEXT } from '../../../map/style/files';
import { useMapSnapshot } from '../../../map/use-map-snapshot';
import { uncached } from '../../../platform/svg-picture';
import { useAction } from '../../../state/use-action';
import { useLogbook } from '../../../state/use-logbook';
import { useLogbookQuery } from '../../../state/use-logbook-query';
import { Banner } from '../../../ui/Banner';
import { useFormat } from '../../../ui/use-format';
import { shareExported } from '../../export/share-exported';
import type { Panel, Share } from '../panel';
import { SendButton } from '../SendButton';
import { figuresOf } from './figures';
import { layoutOf } from './layout';
import { PictureOptions } from './PictureOptions';
import { PicturePreview } from './PicturePreview';
import type { Capture } from './PicturePreview';
import type { Scene } from './RidePicture';
import { useChoices } from './use-choices';

const PHOTO_PX = 2048;

export function usePicturePanel(share: Share): Panel {
  const { preview, ride } = share;
  const { sharing, settings } = useLogbook();
  const format = useFormat();
  const { choices, choose, lasting } = useChoices(share);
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
  const data = image?.data;
  const imageUri = useMemo(() => data && uncached(data), [data]);
  const isLoading = imageUri ? imageUri !== loadedUri : !!image?.isPending;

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
    imageUri,
  };
  const capture = useRef<Capture>(null);
  const send = useAction(async () => {
    const png = await capture.current?.png();
    if (!png) throw new WordedError(i18n.t('The picture could not be drawn. Try again.'));
    await settings.update({ sharedPicture: lasting });
    await shareExported(await sharing.writePicture(words.name, png));
  });

  return {
    preview: (
      <PicturePreview ref={capture} {...{ scene, isLoading }} onImageLoad={() => setLoadedUri(imageUri)} />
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
