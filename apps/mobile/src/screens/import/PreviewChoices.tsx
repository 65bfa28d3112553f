import { isPlannedRoute } from '@bike/core/formats/pace-of-track';
import type { Nature } from '@bike/logbook/import/draft';
import type { ImportPreview } from '@bike/logbook/import/preview';
import { i18n } from '@bike/messages/i18n';
import Route from 'lucide-react-native/icons/route';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { Banner } from '../../ui/Banner';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SportRows } from '../trips/SportRows';
import { routeNote } from './preview-notes';

interface PreviewChoicesProps {
  preview: ImportPreview;
  onChange: (change: Partial<Nature>) => Promise<void>;
}

/** What the file is taken for. */
export function PreviewChoices({ preview, onChange }: PreviewChoicesProps): ReactElement {
  const { draft, file, isSportUnclear } = preview;
  const change = useAction(onChange);
  const canBeEither = useMemo(() => draft.hasPlaces && !isPlannedRoute(file), [draft.hasPlaces, file]);
  const note = routeNote(preview);
  const footer =
    draft.sport !== 'cycling'
      ? i18n.t('It stays out of your totals and records.')
      : isSportUnclear
        ? i18n.t('The file does not say which sport this is, and its pace leaves it open.')
        : draft.hasPlaces
          ? undefined
          : i18n.t('It is saved as an indoor ride, without a map, and counted apart.');
  return (
    <>
      {canBeEither && (
        <SegmentedControl
          label={i18n.t('Ride or route')}
          options={[
            { value: 'ride', label: i18n.t('A ride I did') },
            { value: 'route', label: i18n.t('A route to follow') },
          ]}
          value={draft.kind}
          onChange={(kind) => change.run({ kind })}
        />
      )}
      {note ? (
        <Banner icon={Route} title={i18n.t('This is a route')} message={note} />
      ) : (
        <Section footer={footer}>
          <SportRows trip={draft} onChange={onChange} />
        </Section>
      )}
    </>
  );
}
