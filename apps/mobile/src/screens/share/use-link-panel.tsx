import { i18n } from '@bike/messages/i18n';
import { PageContents } from '../links/PageContents';
import { useLink } from '../links/use-link';
import { usePageHead } from '../links/use-page-head';
import type { Panel, Share } from './panel';
import { SendButton } from './SendButton';
import { ShareMap } from './ShareMap';

export function useLinkPanel(share: Share): Panel {
  const { tripId, ride, preview, shown } = share;
  const head = usePageHead('ride', ride.document.name);
  const link = useLink(tripId, head, { showsEnds: shown.ends, stayIds: shown.stayIds });
  return {
    preview: <ShareMap preview={preview} showsPins={false} />,
    options: (
      <>
        {link.options}
        <PageContents
          {...{ ride, preview }}
          title={i18n.t('Your friend gets')}
          footer={i18n.t(
            'A page with a map, the date, the profile, and the route with its times as GPX. The link ends when you delete, split or merge the trip.',
          )}
          chosenIds={link.photoIds}
          onChange={link.setPhotoIds}
        />
      </>
    ),
    footer: <SendButton share={share} send={link.send} disabled={!link.canSend} />,
  };
}
