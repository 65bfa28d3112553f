import { i18n } from '@bike/messages/i18n';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import type { Action } from '../../state/use-action';
import { Button } from '../../ui/Button';
import type { Shown } from './DoorRows';
import type { Share } from './panel';

interface SendButtonProps {
  share: Share;
  send: Action<[]>;
  disabled?: boolean;
}

/** Says so, and turns amber, when a door goes out. */
export function SendButton({ share: { shown, isCurrent }, send, disabled }: SendButtonProps): ReactElement {
  return (
    <Button
      label={labelOf(shown)}
      variant={shown.ends || shown.stayIds.length > 0 ? 'warning' : 'primary'}
      icon={ShareIcon}
      disabled={disabled || !isCurrent}
      busy={send.isBusy}
      onPress={() => send.run()}
    />
  );
}

export function labelOf({ ends, stayIds: { length: stays } }: Shown): string {
  if (stays === 0) return ends ? i18n.t('Share with start and end') : i18n.t('Share');
  return ends
    ? i18n.t('Share with ends and {stays, plural, one {# stay} other {# stays}}', { stays })
    : i18n.t('Share with {stays, plural, one {# stay} other {# stays}}', { stays });
}
