import { MAX_FILE_MB } from '@bike/core/formats/file-error';
import { webAddressOf } from '@bike/logbook/import/download';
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
        title="From a file"
        footer={
          canDropFiles
            ? 'You can also drop files on any screen.'
            : 'You can also open a mail attachment with this app.'
        }
      >
        <Text variant="callout" color="secondary">
          GPX, KML, KMZ, FIT or TCX, up to {MAX_FILE_MB}&nbsp;MB. To bring in many rides, choose several files
          or a ZIP, such as your Strava export.
        </Text>
        <Button label="Choose files" icon={FileUp} onPress={picking.run} />
      </Section>
      <Section padded title="From the web">
        <TextField
          label="Link to a file"
          placeholder="https://"
          icon={Link}
          value={link}
          error={link === rejectedLink ? 'Enter a web address that starts with https://' : null}
          onChangeText={onChangeLink}
          onSubmitEditing={download}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button label="Download" variant="secondary" onPress={download} />
      </Section>
    </>
  );
}
