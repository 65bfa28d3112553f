import { i18n } from '@bike/messages/i18n';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { useDetailsWidth } from '../../ui/MapLayout';

interface EnlargeButtonProps {
  readonly isLarge: boolean;
  readonly onChange: (isLarge: boolean) => void;
}

/** Gives the map most of an upright phone's screen. Beside the details it has the full height already. */
export function EnlargeButton({ isLarge, onChange }: EnlargeButtonProps): ReactElement | null {
  if (useDetailsWidth() !== null) return null;
  return (
    <IconButton
      variant="floating"
      label={isLarge ? i18n.t('Shrink the map') : i18n.t('Enlarge the map')}
      icon={isLarge ? Minimize : Maximize}
      onPress={() => onChange(!isLarge)}
    />
  );
}
