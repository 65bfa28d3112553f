import { FileError } from '@bike/core/formats/file-error';
import type { Leniency } from '@bike/logbook/import/preview';
import { webAddressOf } from '@bike/logbook/import/download';
import { i18n } from '@bike/messages/i18n';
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

/** `files` is a key from `handOver`, and `url` comes from a shared link's "Open in the app". */
export function ImportScreen({
  route,
}: StaticScreenProps<{ files?: string; url?: string } | undefined>): ReactElement {
  const filesKey = route.params?.files;
  const url = webAddressOf(route.params?.url ?? '');
  return <ImportSteps key={filesKey ?? url} filesKey={filesKey} url={url} />;
}

function ImportSteps({ filesKey, url }: { filesKey: string | undefined; url: string | null }): ReactElement {
  const navigation = useNavigation();
  const [link, setLink] = useState(url ?? '');
  const [source, setSource] = useState<ImportSource | null>(() => {
    const files = filesOf(filesKey);
    if (files.length > 0) return { files };
    return url ? { url } : null;
  });
  const [leniency, setLeniency] = useState<Leniency>({});
  function choose(chosen: ImportSource | null): void {
    setSource(chosen);
    setLeniency({});
  }
  const startOver = (): void => choose(null);
  const { state, label } = useImport(source, leniency);
  const offer = state.step === 'failed' ? offerAfter(state.error) : null;
  const { preview, many } = state.step === 'ready' ? state.result : {};
  const failure = state.step === 'failed' && explainImportFailure(state.error);

  useEffect(() => {
    if (many) navigation.dispatch(StackActions.replace('BulkImport', { files: handOver(many) }));
  }, [navigation, many]);

  if (many) return <Loading />;
  if (preview) return <Preview preview={preview} onChooseAnother={startOver} />;
  return (
    <Screen>
      {failure && (
        <Banner
          tone="danger"
          title={failure.title}
          message={offer?.advice ?? failure.advice}
          action={
            offer
              ? { label: offer.label, onPress: () => setLeniency({ ...leniency, ...offer.leniency }) }
              : undefined
          }
        />
      )}
      {state.step === 'working' ? (
        <Section padded>
          <ProgressBar label={label} fraction={state.fraction} onCancel={startOver} />
        </Section>
      ) : (
        <SourceChooser link={link} onChangeLink={setLink} onChoose={choose} />
      )}
    </Screen>
  );
}

/** What can still be made of a file that was refused. */
function offerAfter(error: unknown): { advice: string; label: string; leniency: Leniency } | null {
  if (!(error instanceof FileError)) return null;
  if (error.canRescue) {
    const advice = i18n.t('It ends part-way, as after a dead battery. The ride up to there can be saved.');
    return { advice, label: i18n.t('Rescue it'), leniency: { rescue: true } };
  }
  if (!error.holdsWorkout) return null;
  const advice = i18n.t('It holds a timed workout without positions, such as a ride on a trainer.');
  return { advice, label: i18n.t('Import as an indoor ride'), leniency: { workout: true } };
}
