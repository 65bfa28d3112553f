import type { Profile } from '@bike/core/digest/profile';
import type { Trip } from '@bike/logbook/trips/trip';
import type { ReactElement } from 'react';
import { ProfileChart } from '../../charts/ProfileChart';
import type { ChartSeries } from '../../charts/series';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/use-format';
import { TitledChart, useOverall } from './Charts';

const SENSORS = ['heartRateBpm', 'powerW', 'cadenceRpm'] as const;

/** The sensors of a trainer ride that has no distance to draw them over. */
export function TimeCharts({ trip }: { trip: Trip }): ReactElement | null {
  const { data: profile } = useLogbookQuery({
    key: ['time-profile', trip.id],
    topics: [],
    read: ({ digests }) => digests.timeProfile(trip.id),
  });
  const present = SENSORS.filter((series) => profile?.[series]);
  if (!profile || present.length === 0) return null;
  return (
    <Section padded>
      {present.map((series) => (
        <TimeChart key={series} {...{ trip, profile, series }} />
      ))}
    </Section>
  );
}

function TimeChart({
  trip,
  profile,
  series,
}: {
  trip: Trip;
  profile: Profile;
  series: ChartSeries;
}): ReactElement {
  const overall = useOverall(trip, profile, series, useFormat());
  return (
    <TitledChart
      series={series}
      value={
        <Text variant="callout" color="secondary">
          {overall}
        </Text>
      }
    >
      <ProfileChart profile={profile} series={series} isOverTime />
    </TitledChart>
  );
}
