import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { size as sizes, useTheme, type Ink } from './theme';

/** The default export of `lucide-react-native/icons/<name>`. The package's index would bundle every icon. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: Ink | 'muted';
  filled?: boolean;
}

/** Decoration: whatever holds an icon says what it means. */
export function Icon({ icon: Shape, size = sizes.icon, color = 'text', filled }: IconProps): ReactElement {
  const ink = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Shape size={size} color={ink} fill={filled ? ink : 'none'} strokeWidth={2} />
    </View>
  );
}
