import { SEGMENTS_TOPIC } from '@bike/logbook/segments/matcher';

export const SEGMENT_TOPICS = [SEGMENTS_TOPIC, 'trips', 'settings'];
