import type { Estimate } from '@bike/logbook/maps/estimate';
import type { MapArea } from '@bike/logbook/maps/maps';
import { wordProblem } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import type { Format } from '../../ui/use-format';

const MEGABYTE = 1_000_000;

export function wordEstimate({ bytes, parts }: Estimate, format: Format): string {
  if (bytes === 0) return i18n.t('Already downloaded');
  const size = format.bytes(Math.ceil(bytes / MEGABYTE) * MEGABYTE);
  return parts > 1
    ? i18n.t('About {size}, in {parts, plural, one {# part} other {# parts}}', {
        size,
        parts,
      })
    : i18n.t('About {size}', { size });
}

export const fractionDone = ({ renewedCells, storedCells, gaps, cells }: MapArea): number =>
  (renewedCells ?? Math.max(storedCells - gaps.length, 0)) / cells.length;

export function wordState({ state, activity, problem, part, renewedCells }: MapArea): string {
  if (state === 'deleting') return i18n.t('Deleting');
  if (state === 'part-done') return i18n.t('Part {part} is done', { part });
  if (activity === 'wifi') return i18n.t('Waiting for Wi-Fi');
  if (activity === 'connection') return i18n.t('Waiting for a connection');
  if (activity === 'queued') return i18n.t('Waiting to start');
  if (activity === 'retrying') return i18n.t('Trying again soon');
  if (activity !== 'downloading') return problem ? i18n.t('Not complete') : i18n.t('Cancelled');
  if (renewedCells !== null) return i18n.t('Updating');
  return part > 1 ? i18n.t('Downloading part {part}', { part }) : i18n.t('Downloading');
}

export function wordReason({ state, activity, problem }: MapArea): string | null {
  if (state === 'part-done') return i18n.t('The map provider allows about 50 MB at a time.');
  return problem && (state === 'stopped' || activity === 'retrying') ? wordProblem(problem) : null;
}

/** The button that gets a waiting download going. */
export function wordNextStep({ state, activity, problem, part }: MapArea): string | null {
  if (state === 'part-done') return i18n.t('Download part {part}', { part: part + 1 });
  if (state === 'stopped') return problem ? i18n.t('Try again') : i18n.t('Continue');
  if (activity === 'wifi') return i18n.t('Use mobile data');
  return activity === 'retrying' ? i18n.t('Try now') : null;
}
