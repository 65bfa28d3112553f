import { explain } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import Link from 'lucide-react-native/icons/link';
import { useEffect, type ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Banner } from '../../ui/Banner';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { useRider } from '../backup/use-cloud';
import { LinkSection } from './LinkSection';

export function SharedLinksScreen(): ReactElement {
  const userId = useRider()?.userId;
  const topics = ['settings', 'links'];
  const known = useLogbookQuery({
    key: ['known-links', userId],
    topics,
    read: async ({ links }) => (await links()).known(),
  });
  const listed = useLogbookQuery({
    key: ['links', userId],
    topics,
    read: async ({ links }) => (await links()).list(),
  });
  const { refetch } = listed;
  // The list changes on the server, which tells nobody.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);
  // Without the server, links can still be revoked.
  const links = listed.isSuccess ? listed.data : known.data;
  if (!links || (listed.isPending && links.length === 0))
    return <QueryFallback query={links ? listed : known} />;
  return (
    <Screen>
      {listed.isError && (
        <Banner
          tone="warning"
          title={i18n.t('This list may be incomplete')}
          message={explain(listed.error)}
          action={{ label: i18n.t('Try again'), onPress: () => void listed.refetch() }}
        />
      )}
      {links.map((link) => (
        <LinkSection key={link.id} link={link} />
      ))}
      {listed.isSuccess && links.length === 0 && (
        <EmptyState
          icon={Link}
          title={i18n.t('No shared links')}
          message={i18n.t('To make one, open a trip or a tour and choose Share.')}
        />
      )}
    </Screen>
  );
}
