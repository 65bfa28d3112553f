import type { SharedLink } from '@bike/logbook/links/links';
import { i18n } from '@bike/messages/i18n';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/use-format';
import { labelOf } from '../share/SendButton';
import { sendLink, stateOf, useRevoke } from './link-actions';

export function LinkSection({ link, footer }: { link: SharedLink; footer?: string }): ReactElement {
  const format = useFormat();
  const send = useAction(sendLink);
  const revoke = useRevoke();
  // The link may show a door that the preview beside it hides.
  const { showsEnds: ends, stayIds } = link.choice;
  const showsDoor = ends || stayIds.length > 0;
  return (
    <Section padded footer={footer}>
      <Text variant="headline">{link.title}</Text>
      <Text variant="footnote" selectable testID="link-address">
        {link.url}
      </Text>
      <Text
        variant="footnote"
        color={link.isRevoked || link.isHidden || link.problem ? 'warning' : 'secondary'}
      >
        {stateOf(link, format)}
      </Text>
      {!link.isRevoked && (
        <ButtonRow>
          {!link.isHidden && (
            <Button
              label={showsDoor ? labelOf({ ends, stayIds }) : i18n.t('Send link')}
              variant={showsDoor ? 'warning' : 'secondary'}
              size="small"
              icon={Share}
              onPress={() => send.run(link)}
            />
          )}
          <Button
            label={i18n.t('Revoke link')}
            variant="secondary"
            size="small"
            icon={Link2Off}
            onPress={() => revoke.run(link)}
          />
        </ButtonRow>
      )}
    </Section>
  );
}
