import type { Segments } from '@bike/logbook/segments/segments';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';

interface Naming {
  readonly initialValue?: string;
  /** Gives the segment's id. */
  readonly save: (segments: Segments, name: string) => Promise<string>;
  /** Otherwise the screen in view is the segment's, and follows it to its id. */
  readonly thenOpen?: boolean;
}

export function useNameSegment(): (naming: Naming) => void {
  const logbook = useLogbook();
  const dialogs = useDialogs();
  const navigation = useNavigation();

  async function ask({ initialValue, save, thenOpen }: Naming): Promise<void> {
    let courseId = '';
    const name = await dialogs.prompt({
      title: i18n.t('Name the segment'),
      message: i18n.t('Every past and future ride over it is ranked.'),
      label: i18n.t('Name'),
      initialValue,
      validate: whyNotAName,
      save: async (typed) => (courseId = await save(await logbook.segments(), typed)),
    });
    if (name === null) return;
    if (thenOpen) navigation.dispatch(StackActions.push('Segment', { courseId }));
    else navigation.dispatch({ type: 'SET_PARAMS', payload: { params: { courseId } } });
  }

  return (naming) => void ask(naming);
}
