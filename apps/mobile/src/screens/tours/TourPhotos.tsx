import type { ReactElement } from 'react';
import { Section } from '../../ui/Section';
import { Thumbnails } from '../media/MediaStrip';
import { countOf } from '../media/wording';
import { useTourShots } from './use-tour';

export function TourPhotos({ tourId }: { tourId: string }): ReactElement | null {
  const shots = useTourShots(tourId);
  if (!shots?.length) return null;
  return (
    <Section title={countOf(shots.map(({ item }) => item))}>
      <Thumbnails shots={shots} />
    </Section>
  );
}
