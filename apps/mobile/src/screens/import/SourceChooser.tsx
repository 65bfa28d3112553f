import { MAX_FILE_MB } from '@bike/core/formats/file-error';
import { webAddressOf } from '@bike/logbook/import/download';
import { i18n } from '@bike/messages/i18n';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { canDropFiles } from '../../platform/dropped-files';
import { pickFiles } from '../../platform/pick-files';
import { useAction } from '../../state/use-action';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { ComingFrom } from './ComingFrom';
import type { ImportSource } from './use-import';

interface SourceChooserProps {
  /** Kept by the screen, so that it is still there after a failed download. */
  link: string;
  onChangeLink: (link: string) => void;
  onChoose: (source: ImportSource) => void;
}

export function SourceChooser({ link, onChangeLink, onChoose }: SourceChooserProps): ReactElement {
  const [rejectedLink, setRejectedLink] = useState<string | null>(null);
  const picking = useAction(async () => {
    const files = await pickFiles();
    if (files.length > 0) onChoose({ files });
  });

  function download(): void {
    const url = webAddressOf(link);
    if (url) onChoose({ url });
    else setRejectedLink(link);
  }

  return (
    <>
      <Section
        padded
        title={i18n.t('From a file')}
        footer={
          canDropFiles
            ? i18n.t('You can also drop files on any screen.')
            : i18n.t('You can also open a mail attachment with this app.')
        }
      >
        <Text variant="callout" color="secondary">
          {i18n.t(
            'GPX, KML, KMZ, FIT or TCX, up to {megabytes}\u00a0MB. To bring in many rides, choose several files or a ZIP, such as your Strava export.',
            { megabytes: MAX_FILE_MB },
          )}
        </Text>
        <Button label={i18n.t('Choose files')} icon={FileUp} onPress={picking.run} />
      </Section>
      <Section padded title={i18n.t('From the web')}>
        <TextField
          label={i18n.t('Link to a file')}
          placeholder={i18n.t('https://')}
          icon={Link}
          value={link}
          error={link === rejectedLink ? i18n.t('Enter a web address that starts with https://') : null}
          onChangeText={onChangeLink}
          onSubmitEditing={download}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button label={i18n.t('Download')} variant="secondary" onPress={download} />
      </Section>
      <ComingFrom />
    </>
  );
}
