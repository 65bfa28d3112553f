import type { ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Section } from '../../ui/Section';
import { Thumbnails } from '../media/MediaStrip';
import { countOf } from '../media/wording';

export function TourPhotos({ tourId }: { tourId: string }): ReactElement | null {
  const { data: photos = [] } = useLogbookQuery({
    key: ['tour-photos', tourId],
    topics: ['trips'],
    read: async ({ tours }) => (await tours()).photos(tourId),
  });
  if (photos.length === 0) return null;
  return (
    <Section title={countOf(photos.map(({ item }) => item))}>
      <Thumbnails shots={photos.map(({ item, stage }) => ({ item, trip: stage }))} />
    </Section>
  );
}
