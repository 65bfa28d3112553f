import type { Profile } from '@bike/core/digest/profile';
import { i18n } from '@bike/messages/i18n';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProfileChart } from '../../charts/ProfileChart';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { TextScaleLimit } from '../../ui/Text';
import { size, space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { useLayout } from '../../ui/use-layout';
import type { Playhead } from './playhead';
import { Readout } from './Readout';
import { Scrubber } from './Scrubber';
import { usePlaybackClock, usePlayhead } from './use-playhead';

const DIGIT_PT = 10;
/** The bar is pinned, so at full size large text would leave no room for the charts. */
const TEXT_SCALE = 1.3;

/** Play, pause and speed, around a seek bar in the shape of the ride. */
export function PlaybackBar({ profile, playhead }: { profile: Profile; playhead: Playhead }): ReactElement {
  usePlaybackClock(playhead);
  const { colors } = useTheme();
  const isPlaying = usePlayhead(playhead, (state) => state.isPlaying);
  const format = useFormat();
  const textScale = Math.min(useLayout().textScale, TEXT_SCALE);
  // As wide as its longest label, or the seek bar would change width with the speed.
  const fastestLabelPt =
    (format.number(playhead.fastestRate).length + 1) * DIGIT_PT * textScale + 2 * space.md;
  const rate = format.number(usePlayhead(playhead, (state) => state.rate));
  const series = profile.elevM ? 'elevM' : 'speedMps';
  return (
    <TextScaleLimit value={TEXT_SCALE}>
      <Readout profile={profile} playhead={playhead} />
      <View style={styles.bar}>
        <IconButton
          variant="primary"
          filled
          label={isPlaying ? i18n.t('Pause playback') : i18n.t('Play the trip')}
          icon={isPlaying ? Pause : Play}
          onPress={isPlaying ? playhead.pause : playhead.play}
        />
        <View style={styles.seek}>
          {!profile[series] && <View style={[styles.track, { backgroundColor: colors.fill }]} />}
          <ProfileChart profile={profile} series={series} height={size.touch} axes={false}>
            <Scrubber playhead={playhead} series={series} label={i18n.t('Position in the trip')} />
          </ProfileChart>
        </View>
        <Button
          variant="secondary"
          size="small"
          style={{ minWidth: fastestLabelPt }}
          label={`${rate}×`}
          accessibilityLabel={i18n.t('Playback speed: {rate}×', { rate })}
          onPress={playhead.nextRate}
          repeats
        />
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  seek: { flex: 1, justifyContent: 'center' },
  track: { position: 'absolute', left: 0, right: 0, height: 6, borderRadius: 3 },
});
