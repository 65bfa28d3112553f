import type { PageHead } from '@bike/logbook/links/links';
import { i18n } from '@bike/messages/i18n';
import { currentLocale } from '../../state/language';
import { useSettings } from '../../state/use-settings';

/** A page speaks and counts as its sharer does. */
export function usePageHead(kind: PageHead['kind'], title: string): PageHead {
  const { units, lineColor } = useSettings();
  return { kind, title, language: i18n.locale, locale: currentLocale(), units, lineColor };
}
