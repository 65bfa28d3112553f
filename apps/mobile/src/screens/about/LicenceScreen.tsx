import { i18n } from '@bike/messages/i18n';
import type { StaticScreenProps } from '@react-navigation/native';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { BUNDLED_LIBRARIES } from './bundled-libraries';
import { LinkRow } from './LinkRow';

/** Licence files are wrapped at 80 columns, which would leave every other line short on a phone. */
const unwrapped = (paragraph: string): string =>
  paragraph.trim().replace(/(?<=.{50})\s*\n\s*(?=[\w"'(“])/g, ' ');

export function LicenceScreen({ route }: StaticScreenProps<{ library: string }>): ReactElement {
  const library = BUNDLED_LIBRARIES.find(({ id }) => id === route.params.library);
  if (!library) {
    return (
      <Screen>
        <EmptyState icon={FileQuestionMark} title={i18n.t('This library is not in the app')} />
      </Screen>
    );
  }
  const { name, url, text } = library;
  return (
    <Screen>
      <Section title={name} padded>
        {text.split(/\n\s*\n/).map((paragraph, index) => (
          <Text key={index} variant="callout" selectable>
            {unwrapped(paragraph)}
          </Text>
        ))}
      </Section>
      {url && (
        <Section>
          <LinkRow title={i18n.t('Source code')} subtitle={url} url={url} />
        </Section>
      )}
    </Screen>
  );
}
