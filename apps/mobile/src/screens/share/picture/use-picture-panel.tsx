import { useRef } from 'react';
import type Svg from 'react-native-svg';
import { useAction } from '../../../state/use-action';
import { useLogbook } from '../../../state/use-logbook';
import { shareExported } from '../../export/share-exported';
import type { Panel, Share } from '../panel';
import { pngOf, RidePicture } from '../RidePicture';
import { SendButton } from '../SendButton';

export function usePicturePanel(share: Share): Panel {
  const { sharing } = useLogbook();
  const picture = useRef<Svg>(null);
  const send = useAction(async () =>
    shareExported(await sharing.writePicture(share.ride.document.name, await pngOf(picture.current))),
  );
  return {
    preview: <RidePicture ref={picture} ride={share.ride} />,
    options: null,
    footer: <SendButton share={share} send={send} />,
  };
}
