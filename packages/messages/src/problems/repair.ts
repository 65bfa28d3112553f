import type { RepairProblem } from '@bike/logbook/repair/problems';
import { i18n } from '../i18n.ts';
import type { Wording } from '../wording.ts';

export const repair: Wording<RepairProblem> = {
  'merge-needs-two': () => i18n.t('Choose at least two trips to merge.'),
  'merge-mixes-kinds': () =>
    i18n.t('A ride cannot be merged with a route, which has no times. Choose only rides, or only routes.'),
  'merge-overlaps': ({ earlierName, laterName }) =>
    i18n.t('“{earlierName}” and “{laterName}” overlap in time. Trim one of them first.', {
      earlierName,
      laterName,
    }),
  'merge-mixes-sports': () =>
    i18n.t('Only trips of one sport can be merged, and indoor rides only with their like.'),
  'merge-counts-twice': ({ name, twinName }) =>
    i18n.t('“{name}” repeats part of “{twinName}”, which would then count twice. Delete one of them first.', {
      name,
      twinName,
    }),
  'merge-trip-deleted': () => i18n.t('One of these trips has been deleted. Choose the trips to merge again.'),
  'merge-too-large': () => i18n.t('Together these trips have over a million points. Merge fewer of them.'),
  'repair-too-brief': () => i18n.t('An indoor ride needs at least a minute.'),
  'repair-too-short': ({ minDistanceM }) =>
    i18n.t('A trip must be at least {minDistanceM} m long.', { minDistanceM }),
  'repair-outdated': ({ name }) =>
    i18n.t('“{name}” has changed or been deleted meanwhile, so nothing was repaired.', { name }),
  'terrain-missing': () =>
    i18n.t(
      'The terrain of a part of this trip could not be had, so nothing was changed. Try again with a connection.',
    ),
  'repair-not-undoable': () => i18n.t('This repair can no longer be undone. Look in Recently deleted.'),
};
