import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { UnplayableVideo } from './UnplayableVideo';

export function VideoPlayer({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri, (created) => created.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error') return <UnplayableVideo />;
  return <VideoView player={player} nativeControls contentFit="contain" style={StyleSheet.absoluteFill} />;
}
