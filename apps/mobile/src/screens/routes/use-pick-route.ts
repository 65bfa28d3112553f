import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useAction } from '../../state/use-action';
import type { Action } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { useFormat } from '../../ui/use-format';

const LATEST = 6;

/** Asks Record's rider where to be led: along one of their latest routes, or back to the start. */
export function usePickRoute(): Action<[]> {
  const { trips, follow, guidance, recording } = useLogbook();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const format = useFormat();
  return useAction(async () => {
    const { items, hasMore } = await trips.list({ kind: 'route', limit: LATEST });
    const home = { label: i18n.t('Back to start'), icon: Undo2, value: () => guidance.backToStart() };
    const all = { label: i18n.t('All routes'), icon: List, value: () => navigation.navigate('Routes') };
    const chosen = await dialogs.choose<() => unknown>({
      title: i18n.t('Where to?'),
      options: [
        ...(recording.current() ? [home] : []),
        ...items.map(({ id, name, distanceM }) => ({
          label: name,
          subtitle: format.distance(distanceM),
          icon: Route,
          value: () => follow.start(id),
        })),
        ...(hasMore ? [all] : []),
        { label: i18n.t('Plan a route'), icon: Plus, value: () => navigation.navigate('Planner') },
      ],
    });
    await chosen?.();
  });
}
