import { i18n } from '@bike/messages/i18n';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { providerOptions, resolveProvider } from '../../map/providers';
import { useSettings } from '../../state/use-settings';
import { useUpdateSettings } from '../../state/use-update-settings';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { ChoiceRow } from './ChoiceRow';
import { LineSection } from './LineSection';

export function MapScreen(): ReactElement {
  const provider = resolveProvider(useSettings().mapProvider);
  const update = useUpdateSettings();
  return (
    <Screen>
      <Section>
        <ChoiceRow
          icon={MapIcon}
          title={i18n.t('Map provider')}
          options={providerOptions()}
          value={provider.id}
          onChange={(mapProvider) => update({ mapProvider })}
        />
      </Section>
      <LineSection />
    </Screen>
  );
}
