import type { PreparedImport } from '@bike/logbook/import/bulk/bulk-import';
import { explain } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { wordRemarks } from '@bike/messages/import';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { OfferedFile } from '../../../platform/offered-file';
import { useAction } from '../../../state/use-action';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Figure, FigureGrid } from '../../../ui/Figure';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { ErrorState } from '../../../ui/states';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/use-format';
import { ChooseFilesButton } from './ChooseFilesButton';
import { usePreparedImport } from './use-prepared-import';

interface ImportReviewProps {
  files: readonly OfferedFile[];
  isAnotherRunning: boolean;
  onStarted: () => Promise<void>;
}

/** The report lists them all. */
const MOST_PROBLEMS_SHOWN = 3;

/** Says what the chosen files hold, and asks what to take from them. */
export function ImportReview(props: ImportReviewProps): ReactElement {
  const navigation = useNavigation();
  const preparation = usePreparedImport(props.files);
  if (preparation.step === 'failed')
    return <Refusal title={i18n.t('These files can’t be imported')} message={explain(preparation.error)} />;
  if (preparation.step !== 'ready') {
    const fraction =
      preparation.step === 'working' && preparation.fraction !== 1 ? preparation.fraction : null;
    return (
      <Screen>
        <Section padded>
          <ProgressBar
            label={i18n.t('Looking through the files')}
            fraction={fraction}
            onCancel={() => navigation.goBack()}
          />
        </Section>
      </Screen>
    );
  }
  const { trackCount, hasSettings, problems } = preparation.result.contents;
  if (trackCount > 0 || hasSettings) return <Choices {...props} prepared={preparation.result} />;
  return (
    <Refusal
      title={i18n.t('No rides found')}
      message={
        wordRemarks(problems[0]?.remarks) ?? i18n.t('There is no GPX, KML, KMZ, FIT or TCX file in it.')
      }
    />
  );
}

function Refusal(words: { title: string; message: string }): ReactElement {
  return (
    <Screen>
      <ErrorState {...words}>
        <ChooseFilesButton />
      </ErrorState>
    </Screen>
  );
}

function Choices({
  files,
  isAnotherRunning,
  onStarted,
  prepared,
}: ImportReviewProps & { prepared: PreparedImport }): ReactElement {
  const format = useFormat();
  const { trackCount, otherSportCount, mediaCount, hasTrackFiles, hasSettings, problems } = prepared.contents;
  const [otherSports, setOtherSports] = useState(false);
  const [settings, setSettings] = useState(hasSettings);
  const [reading, setReading] = useState({
    rescue: true,
    workouts: true,
    joinOutings: false,
    trustTimes: false,
  });
  const switchFor = (
    choice: keyof typeof reading,
  ): { value: boolean; onChange: (value: boolean) => void } => ({
    value: reading[choice],
    onChange: (value) => setReading({ ...reading, [choice]: value }),
  });
  const start = useAction(async () => {
    await prepared.start({ otherSports, settings, ...reading });
    await onStarted();
  });

  return (
    <Screen
      footer={
        <Button
          label={i18n.t('Import')}
          onPress={start.run}
          busy={start.isBusy}
          disabled={isAnotherRunning}
        />
      }
    >
      {isAnotherRunning && !start.isBusy && (
        <Banner
          tone="warning"
          title={i18n.t('Another import is running')}
          message={i18n.t('You can start this one when it ends.')}
        />
      )}
      <Section
        padded
        footer={i18n.t(
          'Rides that you already have are skipped, and you can undo the whole import afterwards.',
        )}
      >
        <Text role="heading" aria-level={2} variant="heading">
          {files.length === 1
            ? files[0].name
            : i18n.t('{count, plural, one {# file} other {# files}}', { count: files.length })}
        </Text>
        <FigureGrid>
          <Figure
            label={hasTrackFiles ? i18n.t('Tracks') : i18n.t('Trips')}
            value={format.parts.number(trackCount)}
          />
          {mediaCount > 0 && (
            <Figure label={i18n.t('Photos and videos')} value={format.parts.number(mediaCount)} />
          )}
        </FigureGrid>
      </Section>
      {(hasTrackFiles || hasSettings) && (
        <Section title={i18n.t('Also import')}>
          {hasTrackFiles && (
            <SwitchRow
              title={i18n.t('Other sports')}
              subtitle={
                otherSportCount > 0
                  ? i18n.t(
                      'Runs, hikes and the like ({otherSportCount, plural, one {# track} other {# tracks}}). They stay out of your totals.',
                      { otherSportCount },
                    )
                  : i18n.t('Runs, hikes and the like. They stay out of your totals.')
              }
              value={otherSports}
              onChange={setOtherSports}
            />
          )}
          {hasTrackFiles && (
            <>
              <SwitchRow
                title={i18n.t('Indoor rides without a route')}
                subtitle={i18n.t('They are counted apart.')}
                {...switchFor('workouts')}
              />
              <SwitchRow
                title={i18n.t('Files that are cut off')}
                subtitle={i18n.t('What can be read is rescued.')}
                {...switchFor('rescue')}
              />
            </>
          )}
          {hasSettings && (
            <SwitchRow
              title={i18n.t('Settings and hidden areas')}
              subtitle={i18n.t('What you have changed since the export stays.')}
              value={settings}
              onChange={setSettings}
            />
          )}
        </Section>
      )}
      {hasTrackFiles && (
        <Section title={i18n.t('How to read the files')}>
          <SwitchRow
            title={i18n.t('One trip for each file')}
            subtitle={i18n.t('Otherwise outings six hours apart become separate trips.')}
            {...switchFor('joinOutings')}
          />
          <SwitchRow
            title={i18n.t('Every timed track is a ride')}
            subtitle={i18n.t('Otherwise those with a planner’s estimated times become routes.')}
            {...switchFor('trustTimes')}
          />
        </Section>
      )}
      {problems.slice(0, MOST_PROBLEMS_SHOWN).map(({ key, title, remarks }) => (
        <Banner
          key={key}
          tone="warning"
          title={i18n.t('Can’t use “{title}”', { title })}
          message={wordRemarks(remarks)}
        />
      ))}
    </Screen>
  );
}
