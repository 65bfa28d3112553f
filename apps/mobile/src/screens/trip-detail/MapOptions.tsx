import type { Profile } from '@bike/core/digest/profile';
import type { ShadedSeries } from '@bike/core/digest/shading';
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

const COLOURINGS = [
  { value: 'plain', label: 'Plain' },
  { value: 'speedMps', label: 'Speed' },
  { value: 'gradient', label: 'Gradient' },
] as const;

/** A button on the map, and its sheet for the line's colour and the map's provider. */
export function MapOptions({ profile, colouring, onColouring }: MapOptionsProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const updateSettings = useUpdateSettings();
  const provider = resolveProvider(useSettings().mapProvider);
  const colourings = COLOURINGS.filter(({ value }) => value === 'plain' || profile[value]);
  return (
    <>
      <IconButton variant="floating" label="Map options" icon={Layers} onPress={() => setOpen(true)} />
      <Sheet title="Map options" visible={isOpen} onClose={() => setOpen(false)}>
        {colourings.length > 1 && (
          <>
            <Caption text="Line colour" />
            <SegmentedControl
              label="Line colour"
              options={colourings}
              value={colouring}
              onChange={onColouring}
            />
          </>
        )}
        <Caption text="Map provider" />
        <SegmentedControl
          label="Map provider"
          options={providerOptions}
          value={provider.id}
          onChange={(mapProvider) => updateSettings({ mapProvider })}
        />
        <Button label="Done" onPress={() => setOpen(false)} />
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
