import type { PageHead } from '@bike/logbook/links/links';
import type { LinkChoice } from '@bike/logbook/links/shelf';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useAction } from '../../state/use-action';
import type { Action } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Banner } from '../../ui/Banner';
import { useDialogs } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useRider } from '../backup/use-cloud';
import { sendLink } from './link-actions';
import { LinkSection } from './LinkSection';

const LIFETIMES_DAYS = [Infinity, 1, 7, 30, 365];

const lifetimeLabel = (days: number): string =>
  days === Infinity
    ? i18n.t('Never')
    : i18n.t('{days, plural, one {After # day} other {After # days}}', { days });

interface LinkControls {
  /** The link as it stands or the choices for a new one, and who can read it. */
  readonly options: ReactNode;
  readonly photoIds: readonly string[];
  readonly setPhotoIds: (ids: readonly string[]) => void;
  /** Makes the link or brings it up to date, and offers it. */
  readonly send: Action<[]>;
  readonly canSend: boolean;
}

/** The one link of a trip or a tour. */
export function useLink(
  subjectId: string,
  head: PageHead,
  doors: Omit<LinkChoice, 'photoIds'>,
): LinkControls {
  const { links, backup } = useLogbook();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const rider = useRider();
  const [days, setDays] = useState(Infinity);
  const [chosenIds, setPhotoIds] = useState<readonly string[]>();
  const { data } = useLogbookQuery({
    key: ['link', subjectId, rider?.userId],
    topics: ['settings', 'links', 'cloud'],
    read: async () => ({
      link: (await links()).known().find((link) => link.subjectId === subjectId),
      isEncrypted: (await backup.encryption.status()).state !== 'off',
    }),
    enabled: rider !== null,
  });
  const link = data?.link;
  const photoIds = chosenIds ?? link?.choice.photoIds ?? [];
  const send = useAction(async () => {
    const wish = {
      subjectId,
      head,
      choice: { ...doors, photoIds },
      expiresInDays: days === Infinity ? null : days,
    };
    await sendLink(await (await links()).share(wish));
  });
  const chooseLifetime = useAction(async () => {
    const options = LIFETIMES_DAYS.map((value) => ({ value, label: lifetimeLabel(value) }));
    setDays((await dialogs.choose({ title: i18n.t('Link expires'), options, selected: days })) ?? days);
  });

  const options = rider ? (
    <>
      {link && !send.isBusy && (
        <LinkSection link={link} footer={i18n.t('Sharing again makes this link show what you see here.')} />
      )}
      {(!link || link.isRevoked) && (
        <Section
          footer={i18n.t(
            'Anyone who has the link can open it, without an account. You can revoke it at any time.',
          )}
        >
          <Row
            title={i18n.t('Link expires')}
            value={lifetimeLabel(days)}
            icon={Timer}
            chevron
            onPress={chooseLifetime.run}
          />
        </Section>
      )}
      {data?.isEncrypted && (
        <Banner
          tone="warning"
          title={i18n.t('A link is not encrypted')}
          message={i18n.t('Your backup stays sealed, but your server can read what a link shows.')}
        />
      )}
    </>
  ) : (
    <Banner
      title={i18n.t('A link needs an account')}
      message={i18n.t('It opens on your server. Your friends need no account.')}
      action={{ label: i18n.t('Sign in'), onPress: () => navigation.navigate('Account') }}
    />
  );
  return { options, photoIds, setPhotoIds, send, canSend: rider !== null && data !== undefined };
}
