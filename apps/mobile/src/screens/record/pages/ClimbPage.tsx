import { risesAlong } from '@bike/core/dashboard/climb-ahead';
import { i18n } from '@bike/messages/i18n';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { Text } from '../../../ui/Text';
import { space, useTheme } from '../../../ui/theme';
import type { Colors } from '../../../ui/theme';
import { useFormat } from '../../../ui/use-format';
import { FigureCells } from './FigureCells';
import type { Reading } from './FigureCells';
import type { ClimbInView } from './use-shown-page';

const STEPS = 24;
/** The foot has some height, so that its colour shows. */
const FOOT_SHARE = 0.12;

const colourOf = (gradient: number): keyof Colors =>
  gradient >= 0.09 ? 'dangerFill' : gradient >= 0.06 ? 'warningFill' : 'graphic';

/** What is left of the climb, over its outline in the colours of its gradients. */
export function ClimbPage({ climb, speed }: { climb: ClimbInView; speed: Reading }): ReactElement {
  const { parts } = useFormat();
  const { number, count } = climb;
  return (
    <>
      <FigureCells
        readings={[
          { label: i18n.t('To the top'), value: parts.shortDistance(climb.remainingM) },
          { label: i18n.t('Height left'), value: parts.elevation(climb.gainRemainingM) },
          { label: i18n.t('Gradient left'), value: parts.percent(climb.gradientRemaining) },
          speed,
        ]}
      />
      <Text variant="footnote" weight="600" style={styles.title}>
        {i18n.t('Climb {number} of {count}', { number, count })}
      </Text>
      <View style={styles.outline}>
        <Outline {...climb} />
      </View>
    </>
  );
}

function Outline({ profile, climb, doneM }: ClimbInView): ReactElement {
  const { colors } = useTheme();
  const slopes = useMemo(() => {
    const risesM = risesAlong(profile, climb, STEPS);
    const highestM = Math.max(...risesM);
    const y = (step: number): number => (1 - FOOT_SHARE) * (1 - risesM[step] / highestM);
    return risesM.slice(1).map((riseM, i) => ({
      points: `${i},1 ${i},${y(i)} ${i + 1},${y(i + 1)} ${i + 1},1`,
      colour: colourOf(((riseM - risesM[i]) * STEPS) / climb.lengthM),
    }));
  }, [profile, climb]);
  const done = { width: `${(100 * doneM) / climb.lengthM}%`, borderColor: colors.text } as const;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${STEPS} 1`} preserveAspectRatio="none">
        {slopes.map(({ points, colour }) => (
          <Polygon
            key={points}
            points={points}
            fill={colors[colour]}
            stroke={colors[colour]}
            vectorEffect="non-scaling-stroke"
          />
        ))}
      </Svg>
      <View style={[styles.done, done]}>
        <View style={[styles.veil, { backgroundColor: colors.surface }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { flex: 0.35, marginHorizontal: space.lg, marginBottom: space.xs },
  title: { marginHorizontal: space.lg },
  done: { position: 'absolute', top: 0, bottom: 0, borderRightWidth: 2 },
  veil: { flex: 1, opacity: 0.7 },
});
