import { Refusal } from '../refusal.ts';

/** The If-Match and If-None-Match headers (RFC 9110, section 13.1). */
export interface Preconditions {
  ifMatch?: string;
  ifNoneMatch?: string;
}

const tagsOf = (header: string): string[] => header.split(',').map((tag) => tag.trim());

/** `etag` is undefined where there is no object. If-Match compares strongly. */
export const failsIfMatch = ({ ifMatch }: Preconditions, etag: string | undefined): boolean =>
  ifMatch !== undefined && !(etag && tagsOf(ifMatch).some((tag) => tag === '*' || tag === etag));

/** If-None-Match compares weakly. */
export const failsIfNoneMatch = ({ ifNoneMatch }: Preconditions, etag: string | undefined): boolean =>
  ifNoneMatch !== undefined &&
  etag !== undefined &&
  tagsOf(ifNoneMatch).some((tag) => tag === '*' || tag === etag || tag === `W/${etag}`);

export const allowsWrite = (preconditions: Preconditions, etag: string | undefined): boolean =>
  !failsIfMatch(preconditions, etag) && !failsIfNoneMatch(preconditions, etag);

export const preconditionFailed = (): Refusal =>
  new Refusal('precondition_failed', 'The object has changed. Fetch it and try again.');
