import type { ExportedLibrary } from '@bike/logbook/export/export-everything';
import { explain } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import Images from 'lucide-react-native/icons/images';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import { shareExported } from './share-exported';
import { useExportEverything } from './use-export-everything';

export function ExportEverythingScreen(): ReactElement {
  const format = useFormat();
  const { state, start, cancel } = useExportEverything();
  const share = useAction(shareExported);
  const counts = useLogbookQuery({
    key: ['exportable'],
    topics: ['trips'],
    read: ({ exports }) => exports.exportable(),
  }).data;

  const footer =
    state.step === 'ready' ? (
      <Button
        label={i18n.t('Save the archive')}
        icon={Share}
        onPress={() => share.run(state.result)}
        busy={share.isBusy}
      />
    ) : (
      <Button label={i18n.t('Make the archive')} onPress={start} busy={state.step === 'working'} />
    );

  return (
    <Screen footer={footer}>
      {state.step === 'failed' && (
        <Banner
          tone="danger"
          title={i18n.t('The archive could not be made')}
          message={explain(state.error)}
        />
      )}
      {state.step === 'working' && (
        <Section padded>
          <ProgressBar
            label={i18n.t('Making the archive')}
            detail={i18n.t('Keep this screen open')}
            fraction={state.fraction}
            onCancel={cancel}
          />
        </Section>
      )}
      {state.step === 'ready' && <Outcome exported={state.result} />}
      <Section
        title={i18n.t('One ZIP file, no account needed')}
        footer={i18n.t(
          'Import it in this app to get the same library back. It holds your whole tracks, hidden areas included, so keep it to yourself. Recently deleted is left out.',
        )}
      >
        <Row
          icon={Route}
          title={i18n.t('Trips')}
          subtitle={i18n.t('As GPX files that any tool opens')}
          value={format.number(counts?.tripCount)}
        />
        <Row
          icon={Images}
          title={i18n.t('Photos and videos')}
          subtitle={i18n.t('The originals')}
          value={format.number(counts?.mediaCount)}
        />
        <Row
          icon={Settings}
          title={i18n.t('Everything else')}
          subtitle={i18n.t('Notes, bikes, pauses, pins and settings')}
        />
      </Section>
    </Screen>
  );
}

function Outcome({ exported }: { exported: ExportedLibrary }): ReactElement {
  const format = useFormat();
  const { file, tripCount, missingMediaCount, unreadableTripNames } = exported;
  return (
    <>
      <Banner
        tone="accent"
        title={i18n.t('The archive is ready')}
        message={i18n.t(
          '{tripCount, plural, one {# trip} other {# trips}}, {size}. Save it somewhere outside this app.',
          { tripCount, size: format.bytes(file.sizeBytes) },
        )}
      />
      {missingMediaCount > 0 && (
        <Banner
          tone="warning"
          title={i18n.t(
            '{missingMediaCount, plural, one {# photo or video} other {# photos and videos}} left out',
            { missingMediaCount },
          )}
          message={i18n.t(
            'The app can’t open what was deleted from your photo library, or is only in the cloud while you are offline. The pins are kept.',
          )}
        />
      )}
      {unreadableTripNames.length > 0 && (
        <Banner
          tone="danger"
          title={i18n.t('{count, plural, one {# trip} other {# trips}} could not be read', {
            count: unreadableTripNames.length,
          })}
          message={unreadableTripNames.join(', ')}
        />
      )}
    </>
  );
}
