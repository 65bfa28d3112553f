import type { Plan, Planner } from '@bike/logbook/routes/planner';
import { wordProblem } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ProfileChart } from '../../charts/ProfileChart';
import { Banner } from '../../ui/Banner';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { signsWin } from '../guidance/turn-look';
import { Surfaces } from '../routes/Surfaces';
import { useRidingTime } from '../routes/use-riding-time';

const PROFILE_PT = 56;

export function PlanSummary({ planner, plan }: { planner: Planner; plan: Plan }): ReactElement {
  const { route, problem, isBusy, sketch } = plan;
  const format = useFormat();
  const { colors } = useTheme();
  const time = useRidingTime(route?.distanceM ?? null, route?.climbM ?? null);
  const spinner = <ActivityIndicator aria-label={i18n.t('Planning')} color={colors.secondary} />;
  if (problem)
    return (
      <Banner
        tone="warning"
        message={wordProblem(problem)}
        action={{ label: i18n.t('Try again'), onPress: () => void planner.retry() }}
      />
    );
  if (!route && isBusy) return spinner;
  if (!route)
    return (
      <Text color="secondary" align="center">
        {sketch.points.length === 0
          ? i18n.t('Tap the map where the route starts.')
          : i18n.t('Tap where it goes next. Drag a point or the line to change it.')}
      </Text>
    );
  return (
    <View aria-busy={isBusy} style={styles.summary}>
      <Section padded footer={signsWin()}>
        <FigureGrid columns={3}>
          <Figure size="small" label={i18n.t('Distance')} value={format.parts.distance(route.distanceM)} />
          <Figure size="small" label={i18n.t('Climb')} value={format.parts.elevation(route.climbM)} />
          <Figure size="small" label={time.label} value={format.parts.duration(time.seconds)} />
        </FigureGrid>
        <Surfaces sections={route.sections} distanceM={route.distanceM} />
        {route.profile.elevM && <ProfileChart profile={route.profile} series="elevM" height={PROFILE_PT} />}
      </Section>
      {route.climbM === null && (
        <Section>
          <Row
            icon={Mountain}
            title={i18n.t('Plan with hills')}
            subtitle={i18n.t('Fetches the terrain, so its provider learns roughly where')}
            disabled={isBusy}
            onPress={() => void planner.fetchTerrain()}
          />
        </Section>
      )}
      {isBusy && <View style={styles.busy}>{spinner}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  busy: { position: 'absolute', top: space.xs, right: space.xs },
});
