import { usableFields } from '@bike/logbook/dashboard/fields';
import { PRESET_NAMES, PRESETS } from '@bike/logbook/dashboard/pages';
import { i18n } from '@bike/messages/i18n';
import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useAction } from '../../../state/use-action';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { FIELD_LOOKS } from './field-looks';
import { PageSection } from './PageSection';
import { PRESET_LABELS } from './preset-names';
import { useMetNeeds, usePages } from './use-pages';

export function PagesScreen(_: StaticScreenProps<undefined>): ReactElement {
  const [list, pages] = usePages();
  const dialogs = useDialogs();
  const needs = useMetNeeds({ places: true, route: true, ghost: true });
  const add = useAction(async () => {
    const options = PRESET_NAMES.map((preset) => ({
      value: preset,
      label: PRESET_LABELS[preset](),
      subtitle: usableFields(PRESETS[preset].fields, needs)
        .map((id) => FIELD_LOOKS[id].label())
        .join(' · '),
    }));
    const preset = await dialogs.choose({ title: i18n.t('Add a page'), options });
    if (preset) await pages.add(preset);
  });
  const reset = useAction(async () => {
    const question = {
      title: i18n.t('Reset the pages?'),
      message: i18n.t('The pages that you arranged give way to those that the app came with.'),
      confirmLabel: i18n.t('Reset'),
      destructive: true,
    };
    if (await dialogs.confirm(question)) await pages.reset();
  });
  return (
    <Screen footer={<Button label={i18n.t('Add a page')} icon={Plus} onPress={add.run} />}>
      {list.map((page, index) => (
        <PageSection key={page.id} {...{ page, index, pages, needs }} count={list.length} />
      ))}
      <Section
        footer={i18n.t(
          'The first figure of a page is the large one. Those of a route show while you follow one.',
        )}
      >
        <Row icon={RotateCcw} tone="accent" title={i18n.t('Reset the pages')} onPress={reset.run} />
      </Section>
    </Screen>
  );
}
