import { i18n } from '@bike/messages/i18n';
import { useState } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { shareExported } from '../export/share-exported';
import { PageContents } from '../links/PageContents';
import { usePageHead } from '../links/use-page-head';
import type { Panel, Share } from './panel';
import { SendButton } from './SendButton';
import { ShareMap } from './ShareMap';

export function usePagePanel(share: Share): Panel {
  const { ride, preview } = share;
  const { links } = useLogbook();
  const head = usePageHead('ride', ride.document.name);
  const [photoIds, setPhotoIds] = useState<readonly string[]>([]);
  const send = useAction(async () => {
    const { filePage } = await import('@bike/page/file-page');
    await shareExported(
      await (
        await links()
      ).writePage(ride, preview, photoIds, (shown, photos) => filePage(head, shown, photos, i18n)),
    );
  });
  return {
    preview: <ShareMap preview={preview} showsPins={false} />,
    options: (
      <PageContents
        {...{ ride, preview }}
        title={i18n.t('Your friend gets')}
        footer={i18n.t(
          'One file that opens in any browser, offline too. It also has the date, the profile, and the route with its times as GPX.',
        )}
        chosenIds={photoIds}
        onChange={setPhotoIds}
      />
    ),
    footer: <SendButton share={share} send={send} />,
  };
}
