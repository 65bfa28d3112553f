import { i18n } from '@bike/messages/i18n';
import type { Manoeuvre } from '@bike/routing/cues/turn-cue';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Glyph } from '../../ui/Icon';

export const TURN_ICONS: Record<Manoeuvre['kind'], Glyph> = {
  left: CornerUpLeft,
  'slight-left': ArrowUpLeft,
  'sharp-left': ArrowDownLeft,
  'keep-left': ArrowUpLeft,
  right: CornerUpRight,
  'slight-right': ArrowUpRight,
  'sharp-right': ArrowDownRight,
  'keep-right': ArrowUpRight,
  straight: ArrowUp,
  'u-turn': Undo2,
  cross: TriangleAlert,
  // Without an arrow, since which way round depends on the country.
  roundabout: CircleDashed,
};

export const signsWin = (): string => i18n.t('The map can be wrong. Signs on the road always win.');
