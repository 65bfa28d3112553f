import { StackActions, useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { filesOf, handOver } from './handover';
import { Preview } from './Preview';
import { SourceChooser } from './SourceChooser';
import { useImport } from './use-import';
import type { ImportSource } from './use-import';

/** `files` is a key from `handOver`. */
export function ImportScreen({ route }: StaticScreenProps<{ files?: string } | undefined>): ReactElement {
  const filesKey = route.params?.files;
  return <ImportSteps key={filesKey} filesKey={filesKey} />;
}

function ImportSteps({ filesKey }: { filesKey: string | undefined }): ReactElement {
  const navigation = useNavigation();
  const [link, setLink] = useState('');
  const [source, setSource] = useState<ImportSource | null>(() => {
    const files = filesOf(filesKey);
    return files.length > 0 ? { files } : null;
  });
  const startOver = (): void => setSource(null);
  const state = useImport(source, (files) =>
    navigation.dispatch(StackActions.replace('BulkImport', { files: handOver(files) })),
  );

  if (state?.step === 'preview') return <Preview preview={state.preview} onChooseAnother={startOver} />;
  return (
    <Screen>
      {state?.step === 'failed' && (
        <Banner tone="danger" title={state.failure.title} message={state.failure.advice} />
      )}
      {state?.step === 'working' ? (
        <Section padded>
          <ProgressBar label={state.label} fraction={state.fraction} onCancel={startOver} />
        </Section>
      ) : (
        <SourceChooser link={link} onChangeLink={setLink} onChoose={setSource} />
      )}
    </Screen>
  );
}
