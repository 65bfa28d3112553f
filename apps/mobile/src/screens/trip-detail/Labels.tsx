import type { Trip } from '@bike/logbook/trips/trip';
import type { ReactElement } from 'react';
import { Section } from '../../ui/Section';
import { NotesAndBike } from '../bikes/NotesAndBike';
import { TagsAndTours } from '../tags/TagsAndTours';

/** What the rider adds to a trip. */
export function Labels({ trip }: { trip: Trip }): ReactElement {
  return (
    <Section>
      <NotesAndBike trip={trip} />
      <TagsAndTours trip={trip} />
    </Section>
  );
}
