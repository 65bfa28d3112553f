import type { SharedLink } from '@bike/logbook/links/links';
import { wordProblem } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { shareLink } from '../../platform/share-link';
import { useAction } from '../../state/use-action';
import type { Action } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import type { Format } from '../../ui/use-format';

export async function sendLink({ url }: SharedLink): Promise<void> {
  const outcome = await shareLink(url);
  if (outcome === 'copied') showToast(i18n.t('Link copied'));
  if (outcome === 'refused') showToast(i18n.t('The link is ready. Select its address to copy it.'));
}

export function useRevoke(): Action<[SharedLink]> {
  const { links } = useLogbook();
  const dialogs = useDialogs();
  return useAction(async (link: SharedLink) => {
    const isSure = await dialogs.confirm({
      title: i18n.t('Revoke the link to “{name}”?', { name: link.title }),
      message: i18n.t('Nobody can open it any more. What friends have downloaded stays with them.'),
      confirmLabel: i18n.t('Revoke'),
      destructive: true,
    });
    if (isSure) await (await links()).revoke(link);
  });
}

export function stateOf({ isRevoked, isHidden, problem, expiresAtMs }: SharedLink, format: Format): string {
  if (isRevoked) return i18n.t('Still open until your server has been reached.');
  if (isHidden) return i18n.t('This ride lies wholly inside a hidden area');
  if (problem) return i18n.t('Not up to date. {reason}', { reason: wordProblem(problem) });
  return expiresAtMs === null
    ? i18n.t('Open until you revoke it')
    : i18n.t('Open until {date}', { date: format.dateTime(expiresAtMs) });
}
