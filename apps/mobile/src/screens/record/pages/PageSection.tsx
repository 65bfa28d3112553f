import { FIELD_IDS, usableFields } from '@bike/logbook/dashboard/fields';
import type { FieldId, Need } from '@bike/logbook/dashboard/fields';
import { MOST_FIELDS, withSwapped } from '@bike/logbook/dashboard/pages';
import type { Page, Pages } from '@bike/logbook/dashboard/pages';
import { i18n } from '@bike/messages/i18n';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../../state/use-action';
import { useDialogs } from '../../../ui/dialogs';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { space } from '../../../ui/theme';
import { FIELD_LOOKS } from './field-looks';
import { PRESET_LABELS } from './preset-names';

interface PageSectionProps {
  readonly page: Page;
  readonly index: number;
  readonly count: number;
  readonly pages: Pages;
  readonly needs: ReadonlySet<Need>;
}

/** Fields that this rider has no sensor for stay on the page, out of sight. */
export function PageSection({ page, index, count, pages, needs }: PageSectionProps): ReactElement {
  const dialogs = useDialogs();
  const { run } = useAction((edit: () => Promise<void>) => edit());
  const shown = usableFields(page.fields, needs);
  const number = index + 1;
  const setFields = (fields: readonly string[]): Promise<void> => pages.change(page.id, { fields });

  async function addField(): Promise<void> {
    const options = usableFields(FIELD_IDS, needs)
      .filter((id) => !shown.includes(id))
      .map((id) => ({ value: id, label: FIELD_LOOKS[id].label() }));
    const id = await dialogs.choose({ title: i18n.t('Add a figure'), options });
    if (id) await setFields([...page.fields, id]);
  }

  async function removePage(): Promise<void> {
    const title = i18n.t('Remove page {number}?', { number });
    if (await dialogs.confirm({ title, confirmLabel: i18n.t('Remove'), destructive: true }))
      await pages.remove(page.id);
  }

  function fieldRow(id: FieldId, place: number): ReactElement {
    const figure = FIELD_LOOKS[id].label();
    const swapWith = (other: FieldId) => () => run(() => setFields(withSwapped(page.fields, id, other)));
    return (
      <Row
        key={id}
        title={figure}
        trailing={
          <View style={[styles.buttons, styles.inRow]}>
            <IconButton
              icon={ArrowUp}
              label={i18n.t('Move {figure} up', { figure })}
              disabled={place === 0}
              onPress={swapWith(shown[place - 1])}
            />
            <IconButton
              icon={ArrowDown}
              label={i18n.t('Move {figure} down', { figure })}
              disabled={place === shown.length - 1}
              onPress={swapWith(shown[place + 1])}
            />
            <IconButton
              icon={X}
              label={i18n.t('Remove {figure}', { figure })}
              disabled={shown.length === 1}
              onPress={() => run(() => setFields(page.fields.filter((other) => other !== id)))}
            />
          </View>
        }
      />
    );
  }

  return (
    <Section
      title={i18n.t('{number}. {name}', { number, name: PRESET_LABELS[page.preset]() })}
      action={
        count > 1 && (
          <View style={styles.buttons}>
            <IconButton
              icon={ArrowUp}
              label={i18n.t('Move page {number} up', { number })}
              disabled={index === 0}
              onPress={() => run(() => pages.move(page.id, -1))}
            />
            <IconButton
              icon={ArrowDown}
              label={i18n.t('Move page {number} down', { number })}
              disabled={number === count}
              onPress={() => run(() => pages.move(page.id, 1))}
            />
            <IconButton
              icon={Trash}
              variant="plainDanger"
              label={i18n.t('Remove page {number}', { number })}
              onPress={() => run(removePage)}
            />
          </View>
        )
      }
    >
      {shown.map(fieldRow)}
      {shown.length < MOST_FIELDS && (
        <Row icon={Plus} tone="accent" title={i18n.t('Add a figure')} onPress={() => run(addField)} />
      )}
      <SwitchRow
        icon={MapIcon}
        title={i18n.t('With the map')}
        value={page.hasMap}
        onChange={(hasMap) => run(() => pages.change(page.id, { hasMap }))}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  inRow: { marginVertical: -6, marginRight: -space.lg },
});
