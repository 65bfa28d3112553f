import { i18n } from '@bike/messages/i18n';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

const LONGEST_LARGE_NAME = 22;

interface NameHeadingProps {
  readonly name: string;
  readonly detail: string;
  readonly onRename?: () => void;
}

/** Heads the details of a trip or a tour. */
export function NameHeading({ name, detail, onRename }: NameHeadingProps): ReactElement {
  return (
    <View style={styles.title}>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant={name.length > LONGEST_LARGE_NAME ? 'heading' : 'title'}>
          {name}
        </Text>
        <Text variant="footnote" color="secondary">
          {detail}
        </Text>
      </View>
      {onRename && <IconButton label={i18n.t('Rename')} icon={Pencil} onPress={onRename} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: -space.sm },
  words: { flex: 1, gap: 2 },
});
