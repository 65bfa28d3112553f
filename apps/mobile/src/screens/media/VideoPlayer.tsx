import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../ui/states';
import { useTheme } from '../../ui/theme';

export function VideoPlayer({ uri }: { uri: string }): ReactElement {
  const { colors } = useTheme();
  const player = useVideoPlayer(null);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    // A library asset loads only through `replaceAsync`. A failure shows in the status.
    player
      .replaceAsync(uri)
      .then(() => player.play())
      .catch(() => undefined);
  }, [player, uri]);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {status === 'error' ? (
        <ErrorState
          title="This video cannot be played"
          message="This device does not know its format, or could not download it."
        />
      ) : (
        <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.video} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
