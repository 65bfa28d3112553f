import { i18n } from '@bike/messages/i18n';
import { LANGUAGES, type Language } from '@bike/messages/languages';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { switchLanguage } from '../../state/language';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useSettings } from '../../state/use-settings';
import { ChoiceRow } from './ChoiceRow';

/* eslint-disable lingui/no-unlocalized-strings -- each in its own words, for a rider who cannot read the rest */
const NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  ja: '日本語',
};
/* eslint-enable lingui/no-unlocalized-strings */

const DEVICE = 'device';

export function LanguageRow(): ReactElement {
  const { settings } = useLogbook();
  const choose = useAction(async (language: string | null) => {
    await settings.update({ language });
    await switchLanguage(language);
  });
  return (
    <ChoiceRow
      icon={Languages}
      title={i18n.t('Language')}
      options={[
        { value: DEVICE, label: i18n.t('As the device') },
        ...LANGUAGES.map((value) => ({ value, label: NAMES[value] })),
      ]}
      value={useSettings().language ?? DEVICE}
      onChange={(value) => choose.run(value === DEVICE ? null : value)}
    />
  );
}
