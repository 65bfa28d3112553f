import { explainImportFailure } from '@bike/messages/import';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Loading } from '../../ui/states';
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
  const { state, label } = useImport(source);
  const { preview, many } = state.step === 'ready' ? state.result : {};
  const failure = state.step === 'failed' && explainImportFailure(state.error);

  useEffect(() => {
    if (many) navigation.dispatch(StackActions.replace('BulkImport', { files: handOver(many) }));
  }, [navigation, many]);

  if (many) return <Loading />;
  if (preview) return <Preview preview={preview} onChooseAnother={startOver} />;
  return (
    <Screen>
      {failure && <Banner tone="danger" title={failure.title} message={failure.advice} />}
      {state.step === 'working' ? (
        <Section padded>
          <ProgressBar label={label} fraction={state.fraction} onCancel={startOver} />
        </Section>
      ) : (
        <SourceChooser link={link} onChangeLink={setLink} onChoose={setSource} />
      )}
    </Screen>
  );
}
