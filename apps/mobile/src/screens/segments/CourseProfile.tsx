import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProfileChart } from '../../charts/ProfileChart';
import { SERIES } from '../../charts/series';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { SEGMENT_TOPICS } from './topics';

const ATTEMPTS_TRIED = 3;

/** A course keeps no heights, so they are those of a recent ride over it. */
export function CourseProfile({ courseId }: { courseId: string }): ReactElement | null {
  const { data: profile } = useLogbookQuery({
    key: ['course-profile', courseId],
    topics: SEGMENT_TOPICS,
    async read({ segments, digests }) {
      for (const attempt of await (await segments()).attempts(courseId, 'latest', ATTEMPTS_TRIED)) {
        const { profile: ridden } = await digests.stretch(attempt.tripId, attempt);
        if (ridden.elevM) return { ...ridden, startM: 0 };
      }
      return null;
    },
  });
  if (!profile) return null;
  return (
    <View role="img" aria-label={i18n.t('{title} chart', { title: SERIES.elevM.title() })}>
      <ProfileChart profile={profile} series="elevM" height={88} />
    </View>
  );
}
