import type { CloudState } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { Glyph } from '../../ui/Icon';
import type { Ink } from '../../ui/theme';

export const CLOUD_LOOK: Record<CloudState, { word: () => string; icon: Glyph; color: Ink }> = {
  local: { word: () => i18n.t('Local'), icon: CloudOff, color: 'secondary' },
  uploading: { word: () => i18n.t('Uploading'), icon: CloudUpload, color: 'secondary' },
  synced: { word: () => i18n.t('Synced'), icon: CloudCheck, color: 'accent' },
  error: { word: () => i18n.t('Error'), icon: CloudAlert, color: 'danger' },
};
