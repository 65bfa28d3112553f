import { SPORTS } from '@bike/core/formats/sport';
import type { Sport } from '@bike/core/formats/sport';
import { i18n } from '@bike/messages/i18n';
import type { Dialogs } from '../../ui/dialogs';

const NAMES: Record<Sport, () => string> = {
  cycling: () => i18n.t('Cycling'),
  running: () => i18n.t('Running'),
  walking: () => i18n.t('Walking'),
  swimming: () => i18n.t('Swimming'),
  other: () => i18n.t('Another sport'),
};

export const sportName = (sport: Sport): string => NAMES[sport]();

/** Null when cancelled. */
export function askForSport(dialogs: Dialogs, selected?: Sport): Promise<Sport | null> {
  return dialogs.choose({
    title: i18n.t('Which sport is it?'),
    message: i18n.t('Only cycling counts in totals and records.'),
    options: SPORTS.map((value) => ({ value, label: sportName(value) })),
    selected,
  });
}
