import { isNoticeable, totalDurationS } from '@bike/core/digest/stops';
import type { Stop } from '@bike/core/digest/stops';
import { i18n } from '@bike/messages/i18n';
import Pause from 'lucide-react-native/icons/pause';
import PowerOff from 'lucide-react-native/icons/power-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clustered } from '../../map/cluster';
import type { MarkerSource } from '../../map/model';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, size, useTheme } from '../../ui/theme';
import type { Format } from '../../ui/use-format';

const CLUSTER_RADIUS_PT = 72;
/** A pin's width: its icon and padding, and each character of its words at their largest. */
const PIN_PT = { frame: 36, character: 8 };

/** Pauses with their durations. Those that crowd share a pin, which a press zooms in on. They hang where photos' pins stand. */
export function pauseMarkers(
  stops: readonly Stop[],
  format: Format,
  onPress: (stop: Stop) => void,
  hangs: boolean,
): MarkerSource {
  return clustered(stops.filter(isNoticeable), CLUSTER_RADIUS_PT, (members, zoomToSplit) => {
    const duration = format.duration(totalDurationS(members));
    const wasInterrupted = members.length === 1 && members[0].kind === 'interrupted';
    const what =
      members.length > 1
        ? i18n.t('Pauses: {count}', { count: members.length })
        : wasInterrupted
          ? i18n.t('Not recorded')
          : i18n.t({ id: 'Pause (noun)', message: 'Pause' });
    const words = wasInterrupted ? `${what}, ${duration}` : duration;
    const characters = words.length + (members.length > 1 ? String(members.length).length : 0);
    return {
      label: `${what}, ${duration}`,
      anchor: hangs ? 'top' : 'bottom',
      size: { width: PIN_PT.frame + characters * PIN_PT.character, height: size.touch },
      content: <PausePin {...{ words, wasInterrupted, hangs }} count={members.length} />,
      onPress: () => onPress(members[0]),
      zoomOnPress: zoomToSplit ?? undefined,
    };
  });
}

function PausePin({
  words,
  count,
  wasInterrupted,
  hangs,
}: {
  words: string;
  count: number;
  wasInterrupted: boolean;
  hangs: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const ground = { backgroundColor: colors.raised };
  return (
    <View style={[styles.pin, hangs && styles.hanging]}>
      <View style={[styles.pill, ground]}>
        <View style={[styles.count, count > 1 && { backgroundColor: colors.warningFill }]}>
          <Icon
            icon={wasInterrupted ? PowerOff : Pause}
            size={11}
            color={count > 1 ? 'onWarning' : 'warning'}
            filled={!wasInterrupted}
          />
          {count > 1 && (
            <Text variant="caption" weight="700" color="onWarning" maxFontSizeMultiplier={1.3}>
              {count}
            </Text>
          )}
        </View>
        <Text variant="caption" weight="600" maxFontSizeMultiplier={1.3} numberOfLines={1}>
          {words}
        </Text>
      </View>
      <View style={[styles.stem, { backgroundColor: colors.secondary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { minHeight: size.touch, paddingHorizontal: 4, alignItems: 'center', justifyContent: 'flex-end' },
  hanging: { flexDirection: 'column-reverse' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingVertical: 2,
    paddingLeft: 2,
    paddingRight: 7,
    borderRadius: radius.full,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)',
  },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 4,
    borderRadius: radius.full,
  },
  stem: { width: 1.5, height: 12 },
});
