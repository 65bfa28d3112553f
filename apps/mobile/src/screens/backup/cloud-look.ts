import type { CloudState } from '@bike/logbook/trips/trip';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { Glyph } from '../../ui/Icon';
import type { Ink } from '../../ui/theme';

export const CLOUD_LOOK: Record<CloudState, { word: string; icon: Glyph; color: Ink }> = {
  local: { word: 'Local', icon: CloudOff, color: 'secondary' },
  uploading: { word: 'Uploading', icon: CloudUpload, color: 'secondary' },
  synced: { word: 'Synced', icon: CloudCheck, color: 'accent' },
  error: { word: 'Error', icon: CloudAlert, color: 'danger' },
};
