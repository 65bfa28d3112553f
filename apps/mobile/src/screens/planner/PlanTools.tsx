import type { Plan, Planner } from '@bike/logbook/routes/planner';
import { i18n } from '@bike/messages/i18n';
import { closeLoop, isLoop, reverse } from '@bike/routing/sketch';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonBase } from '../../ui/ButtonBase';
import type { Glyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, size, space } from '../../ui/theme';

const MOST_CAPTION_SCALE = 1.1;

interface PlanToolsProps {
  readonly planner: Planner;
  readonly plan: Plan;
  readonly drawing: 'routed' | 'straight';
  readonly onDrawing: (drawing: 'routed' | 'straight') => void;
}

export function PlanTools({ planner, plan, drawing, onDrawing }: PlanToolsProps): ReactElement {
  const hasLine = plan.sketch.links.length > 0;
  const isStraight = drawing === 'straight';
  return (
    <View style={styles.tools}>
      <Tool
        icon={Undo2}
        caption={i18n.t('Undo')}
        disabled={!plan.canUndo}
        onPress={() => void planner.undo()}
      />
      <Tool
        icon={Redo2}
        caption={i18n.t('Redo')}
        disabled={!plan.canRedo}
        onPress={() => void planner.redo()}
      />
      <Tool
        icon={ArrowLeftRight}
        caption={i18n.t('Reverse')}
        label={i18n.t('Reverse the route')}
        disabled={!hasLine}
        onPress={() => void planner.edit(reverse)}
      />
      <Tool
        icon={RefreshCw}
        caption={i18n.t('Loop')}
        label={i18n.t('Close the loop')}
        disabled={!hasLine || isLoop(plan.sketch)}
        onPress={() => void planner.edit((now) => closeLoop(now, drawing))}
      />
      <Tool
        icon={Ruler}
        caption={i18n.t('Straight')}
        label={isStraight ? i18n.t('Draw along ways') : i18n.t('Draw straight lines')}
        isOn={isStraight}
        onPress={() => onDrawing(isStraight ? 'routed' : 'straight')}
      />
    </View>
  );
}

interface ToolProps {
  readonly icon: Glyph;
  readonly caption: string;
  /** What a screen reader says, where the caption is too short. */
  readonly label?: string;
  readonly isOn?: boolean;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

function Tool({ caption, label = caption, isOn = false, ...button }: ToolProps): ReactElement {
  return (
    <ButtonBase
      {...button}
      repeats
      accessibilityLabel={label}
      variant={isOn ? 'primary' : 'secondary'}
      iconSize={20}
      style={styles.tool}
    >
      <Text
        variant="caption"
        color={isOn ? 'onAccent' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MOST_CAPTION_SCALE}
      >
        {caption}
      </Text>
    </ButtonBase>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tool: {
    flexGrow: 1,
    minWidth: size.touch,
    flexDirection: 'column',
    minHeight: size.touch,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
});
