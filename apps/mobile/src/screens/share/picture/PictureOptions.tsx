import type { SharePreview } from '@bike/logbook/sharing/shared-ride';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { Chip, Chips } from '../../../ui/Chip';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { PhotoChooser } from '../PhotoChooser';
import type { PictureFigure } from './figures';
import type { Shape } from './layout';
import type { Background, Scheme } from './RidePicture';

export type Detail = PictureFigure['id'] | 'date' | 'profile';

export interface Choices {
  readonly background: Background;
  readonly photoId: string | undefined;
  readonly shape: Shape;
  readonly scheme: Scheme;
  readonly details: readonly Detail[];
}

interface PictureOptionsProps {
  preview: SharePreview;
  /** What this ride has to show. */
  offered: readonly { id: Detail; label: string }[];
  choices: Choices;
  onChange: (change: Partial<Choices>) => void;
}

export function PictureOptions({ preview, offered, choices, onChange }: PictureOptionsProps): ReactElement {
  const { background, photoId, shape, scheme, details } = choices;
  const toggle = (id: Detail): void =>
    onChange({ details: details.includes(id) ? details.filter((other) => other !== id) : [...details, id] });
  return (
    <>
      <Section padded>
        <SegmentedControl<Background>
          label={i18n.t('Background')}
          options={[
            { value: 'map', label: preview.ride?.document.isIndoor ? i18n.t('Plain') : i18n.t('Map') },
            ...(photoId ? [{ value: 'photo' as const, label: i18n.t('Photo') }] : []),
            { value: 'transparent', label: i18n.t('Transparent') },
          ]}
          value={background}
          onChange={(value) => onChange({ background: value })}
        />
        {background === 'photo' && photoId && (
          <PhotoChooser
            single
            preview={preview}
            chosenIds={[photoId]}
            onChange={([id]) => onChange({ photoId: id })}
          />
        )}
        <SegmentedControl<Shape>
          label={i18n.t('Size')}
          options={[
            { value: 'post', label: i18n.t('Post') },
            { value: 'story', label: i18n.t('Story') },
          ]}
          value={shape}
          onChange={(value) => onChange({ shape: value })}
        />
        <SegmentedControl<Scheme>
          label={i18n.t('Colours')}
          options={[
            { value: 'light', label: i18n.t('Light') },
            { value: 'dark', label: i18n.t('Dark') },
          ]}
          value={scheme}
          onChange={(value) => onChange({ scheme: value })}
        />
      </Section>
      <Section
        title={i18n.t('On the picture')}
        footer={
          preview.areas.length > 0
            ? i18n.t(
                'The totals count each hidden stretch as a straight line, so they differ a little from yours.',
              )
            : undefined
        }
        padded
      >
        <Chips>
          {offered.map(({ id, label }) => (
            <Chip key={id} label={label} checked={details.includes(id)} onPress={() => toggle(id)} />
          ))}
        </Chips>
      </Section>
    </>
  );
}
