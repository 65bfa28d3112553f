import type { SettingValues } from '@bike/logbook/settings/values';
import { explain } from '@bike/messages/explain';
import { showToast } from '../ui/toast';
import { useLogbook } from './use-logbook';

/** Unlike an action, it drops no second change that follows the first at once. */
export function useUpdateSettings(): (patch: Partial<SettingValues>) => void {
  const { settings } = useLogbook();
  return (patch) => void settings.update(patch).catch((error: unknown) => showToast(explain(error)));
}
