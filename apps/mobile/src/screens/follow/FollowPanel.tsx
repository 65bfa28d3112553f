import { elevationAhead } from '@bike/core/follow/direction';
import type { PassGuess } from '@bike/core/follow/joining';
import type { Following } from '@bike/logbook/follow/follow';
import { raceLeadS } from '@bike/logbook/follow/race-lead';
import { i18n } from '@bike/messages/i18n';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProfileChart } from '../../charts/ProfileChart';
import { ProfileMarker } from '../../charts/ProfileMarker';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useTrip } from '../../state/use-trip';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { Figure, FigureGrid } from '../../ui/Figure';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { Arrival } from '../guidance/Arrival';
import { useToGo } from '../guidance/use-to-go';
import { useFollowedDigest } from './use-followed-digest';
import { useFollowing } from './use-following';
import { leadOf, phaseOf } from './wording';

const PROFILE_PT = 32;

interface FollowPanelProps {
  figuresLead?: boolean;
  /** Nothing but the figures, unless the rider has gone wrong. */
  isBrief?: boolean;
}

/** What remains of the followed trip, and how the race against it stands. */
export function FollowPanel({ figuresLead = false, isBrief = false }: FollowPanelProps): ReactElement | null {
  const following = useFollowing();
  const { colors } = useTheme();
  return (
    following && (
      <View testID="follow-panel" style={[styles.panel, { borderColor: colors.separator }]}>
        {!isBrief && !figuresLead && <Header following={following} />}
        {!following.isCatchingUp && (
          <>
            {following.guess && <PassChoice {...following.guess} />}
            <RouteProgress following={following} />
            {!isBrief && <Elevation following={following} />}
          </>
        )}
        {(!isBrief || following.isWrongWay || following.phase === 'off-route') && figuresLead && (
          <Header following={following} />
        )}
      </View>
    )
  );
}

function Header({ following }: { following: Following }): ReactElement {
  const { follow, recording } = useLogbook();
  const dialogs = useDialogs();
  const phase = phaseOf(following, useFormat());
  const name = useTrip(following.tripId).data?.name;
  const reverse = useAction(() =>
    follow.setDirection(following.direction === 'forward' ? 'reverse' : 'forward'),
  );
  const stop = useAction(async () => {
    const question = {
      title: i18n.t('Stop following?'),
      message: i18n.t('Your ride goes on being recorded.'),
      confirmLabel: i18n.t('Stop following'),
    };
    if (!recording.current() || (await dialogs.confirm(question))) await follow.stop();
  });
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text variant="headline" color={phase.ink}>
          {phase.text}
        </Text>
        <Text variant="footnote" color="secondary" numberOfLines={1}>
          {name}
        </Text>
      </View>
      <IconButton
        label={i18n.t('Reverse the route')}
        icon={ArrowLeftRight}
        variant="secondary"
        busy={reverse.isBusy}
        onPress={reverse.run}
      />
      <IconButton label={i18n.t('Stop following')} icon={X} variant="secondary" onPress={stop.run} />
    </View>
  );
}

function PassChoice({ pass, passCount }: PassGuess): ReactElement {
  const { follow } = useLogbook();
  const skip = useAction(() => follow.skipPass());
  return (
    <View style={styles.header}>
      <Text variant="footnote" color="secondary" style={styles.words}>
        {i18n.t('Pass {pass} of {passCount} here', { pass, passCount })}
      </Text>
      <Button
        label={i18n.t('Next pass')}
        variant="secondary"
        size="small"
        busy={skip.isBusy}
        onPress={skip.run}
      />
    </View>
  );
}

function RouteProgress({ following }: { following: Following }): ReactElement {
  const format = useFormat();
  const toGo = useToGo() ?? following;
  const { remainingM, climbRemainingM } = toGo;
  const aheadS = raceLeadS(following);
  const lead = aheadS === null ? null : leadOf(aheadS);
  return (
    <FigureGrid columns={following.hasGhost ? 4 : 3}>
      <Figure label={i18n.t('To go')} size="small" value={format.parts.distance(remainingM)} />
      <Figure label={i18n.t('To climb')} size="small" value={format.parts.elevation(climbRemainingM)} />
      <Arrival progress={toGo} />
      {lead ? (
        <Figure
          label={lead.text}
          size="small"
          color={lead.ink}
          value={format.parts.clock(Math.round(Math.abs(aheadS ?? 0)))}
        />
      ) : (
        following.hasGhost && <Figure label={i18n.t('Ghost')} size="small" value={null} />
      )}
    </FigureGrid>
  );
}

function Elevation({
  following: { tripId, direction, doneM },
}: {
  following: Following;
}): ReactElement | null {
  const digest = useFollowedDigest(tripId);
  const profile = useMemo(() => digest && elevationAhead(digest.profile, direction), [digest, direction]);
  if (!profile?.elevM) return null;
  return (
    <ProfileChart profile={profile} series="elevM" height={PROFILE_PT} axes={false}>
      <ProfileMarker distanceM={doneM} />
    </ProfileChart>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, paddingTop: space.sm, borderTopWidth: StyleSheet.hairlineWidth },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
