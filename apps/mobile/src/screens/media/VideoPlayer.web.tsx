import { type ReactElement, useState } from 'react';
import { UnplayableVideo } from './UnplayableVideo';

/** expo-video's browser player leaves the rejections of an interrupted `play()` unhandled. */
export function VideoPlayer({ uri }: { uri: string }): ReactElement {
  const [hasFailed, setFailed] = useState(false);
  if (hasFailed) return <UnplayableVideo />;
  return (
    <video
      src={uri}
      controls
      autoPlay
      playsInline
      onError={() => setFailed(true)}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
