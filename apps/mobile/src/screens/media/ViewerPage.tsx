import type { MediaItem } from '@bike/logbook/trips/media-item';
import { i18n } from '@bike/messages/i18n';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Size } from '../../map/model';
import { useOriginalUri, useThumbnail } from './queries';
import { ViewerProblem } from './ViewerProblem';
import { whyUndecodable, whyUnavailable } from './wording';
import { ZoomablePicture } from './ZoomablePicture';

interface ViewerPageProps {
  item: MediaItem;
  label: string;
  stage: Size;
}

/** A photo in full, or the still of a video. */
export function ViewerPage({ item, label, stage }: ViewerPageProps): ReactElement {
  const original = useOriginalUri(item);
  const thumbnail = useThumbnail(item);
  const [hasFailed, setFailed] = useState(false);
  const isPhoto = item.kind === 'photo';

  if (original.data === null || original.isError) {
    return (
      <View style={stage}>
        <ViewerProblem title={i18n.t('Unavailable')} message={whyUnavailable(item)} />
      </View>
    );
  }
  if (hasFailed) {
    return (
      <View style={stage}>
        {isPhoto && <ViewerProblem title={i18n.t('This photo cannot be shown')} message={whyUndecodable()} />}
      </View>
    );
  }
  const uri = isPhoto ? original.data : thumbnail.data?.uri;
  return <ZoomablePicture uri={uri} label={label} stage={stage} onError={() => setFailed(true)} />;
}
