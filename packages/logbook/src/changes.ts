import type { Broadcast } from './broadcast.ts';

/** A name for data that screens show, such as 'trips', 'settings' or 'media'. Each feature names its own. */
export type Topic = string;

export type Changes = Broadcast<Topic>;
