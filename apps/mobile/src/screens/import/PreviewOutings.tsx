import type { PreviewedTrip } from '@bike/logbook/import/preview';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { useFormat } from '../../ui/use-format';

interface PreviewOutingsProps {
  outings: readonly PreviewedTrip[];
  isSeparate: boolean;
  onChange: (isSeparate: boolean) => void;
}

export const isWorthSaving = ({ isTooShort, duplicateOf }: PreviewedTrip): boolean =>
  !isTooShort && !duplicateOf;

export function PreviewOutings({ outings, isSeparate, onChange }: PreviewOutingsProps): ReactElement {
  const format = useFormat();
  const whySkipped = ({ isTooShort, duplicateOf }: PreviewedTrip): string | undefined =>
    duplicateOf
      ? i18n.t('Skipped: you have it as “{name}”', { name: duplicateOf.name })
      : isTooShort
        ? i18n.t('Skipped: too short')
        : undefined;
  return (
    <Section>
      <SwitchRow
        title={i18n.t('Save as separate trips')}
        subtitle={i18n.t('The file holds {count} outings, six hours or more apart.', {
          count: outings.length,
        })}
        value={isSeparate}
        onChange={onChange}
      />
      {isSeparate &&
        outings.map((outing) => (
          <Row
            key={outing.draft.id}
            title={outing.draft.name}
            subtitle={whySkipped(outing)}
            value={format.distance(outing.figures.distanceM)}
          />
        ))}
    </Section>
  );
}
