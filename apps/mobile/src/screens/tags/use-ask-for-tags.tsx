import { i18n } from '@bike/messages/i18n';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';

type AskForTags = (
  initial: readonly string[],
  save: (tags: readonly string[]) => Promise<unknown>,
) => Promise<void>;

export function useAskForTags(): AskForTags {
  const { tags } = useLogbook().trips;
  const dialogs = useDialogs();
  return async (initial, save) => {
    const [{ TagsSheet }, known] = await Promise.all([import('./TagsSheet'), tags.list()]);
    await dialogs.ask<void>(i18n.t('Tags'), undefined, (onClose) => (
      <TagsSheet known={known.map(({ name }) => name)} {...{ initial, save, onClose }} />
    ));
  };
}
