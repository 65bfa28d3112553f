import type { Profile } from '@bike/core/digest/profile';
import type { ShadedSeries } from '@bike/core/digest/shading';
import { i18n } from '@bike/messages/i18n';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { providerOptions, resolveProvider } from '../../map/providers';
import { useSettings } from '../../state/use-settings';
import { useUpdateSettings } from '../../state/use-update-settings';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export type Colouring = ShadedSeries | 'plain';

interface MapOptionsProps {
  readonly profile: Profile;
  readonly colouring: Colouring;
  readonly onColouring: (colouring: Colouring) => void;
}

const allColourings = () =>
  [
    { value: 'plain', label: i18n.t('Plain') },
    { value: 'speedMps', label: i18n.t('Speed') },
    { value: 'gradient', label: i18n.t('Gradient') },
  ] as const;

/** A button on the map, and its sheet for the line's colour and the map's provider. */
export function MapOptions({ profile, colouring, onColouring }: MapOptionsProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const updateSettings = useUpdateSettings();
  const provider = resolveProvider(useSettings().mapProvider);
  const colourings = allColourings().filter(({ value }) => value === 'plain' || profile[value]);
  return (
    <>
      <IconButton
        variant="floating"
        label={i18n.t('Map options')}
        icon={Layers}
        onPress={() => setOpen(true)}
      />
      <Sheet title={i18n.t('Map options')} visible={isOpen} onClose={() => setOpen(false)}>
        {colourings.length > 1 && (
          <>
            <Caption text={i18n.t('Line colour')} />
            <SegmentedControl
              label={i18n.t('Line colour')}
              options={colourings}
              value={colouring}
              onChange={onColouring}
            />
          </>
        )}
        <Caption text={i18n.t('Map provider')} />
        <SegmentedControl
          label={i18n.t('Map provider')}
          options={providerOptions()}
          value={provider.id}
          onChange={(mapProvider) => updateSettings({ mapProvider })}
        />
        <Button label={i18n.t('Done')} onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="footnote" weight="500" color="secondary">
      {text}
    </Text>
  );
}
