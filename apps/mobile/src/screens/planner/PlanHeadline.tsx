import type { Plan } from '@bike/logbook/routes/planner';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Figure } from '../../ui/Figure';
import { CONTROL_TEXT_SCALE, Text, TextScaleLimit } from '../../ui/Text';
import { size, space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { useRidingTime } from '../routes/use-riding-time';

/** The route's figures, or what to do next. Both take the same room, so the tools below stay under the thumb. */
export function PlanHeadline({ plan, isLost }: { plan: Plan; isLost: boolean }): ReactElement {
  const { route, isBusy, sketch } = plan;
  const format = useFormat();
  const { colors } = useTheme();
  const time = useRidingTime(route?.distanceM ?? null, route?.climbM ?? null);
  const hint =
    sketch.points.length > 0
      ? i18n.t('Tap where it goes next. Drag a point or the line to change it.')
      : isLost
        ? i18n.t('Find a town or zoom in, then tap where the route starts.')
        : i18n.t('Tap the map where the route starts.');
  return (
    <TextScaleLimit value={CONTROL_TEXT_SCALE}>
      <View aria-busy={isBusy} style={styles.headline}>
        {route ? (
          <View style={[styles.figures, isBusy && styles.outdated]}>
            <Figure size="small" label={i18n.t('Distance')} value={format.parts.distance(route.distanceM)} />
            <Figure size="small" label={i18n.t('Climb')} value={format.parts.elevation(route.climbM)} />
            <Figure size="small" label={time.label} value={format.parts.duration(time.seconds)} />
          </View>
        ) : (
          !isBusy && (
            <Text variant="callout" color="secondary" align="center">
              {hint}
            </Text>
          )
        )}
        {isBusy && (
          <ActivityIndicator
            aria-label={i18n.t('Planning')}
            color={colors.text}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  headline: { minHeight: size.touch, justifyContent: 'center' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.xs,
  },
  outdated: { opacity: 0.4 },
});
