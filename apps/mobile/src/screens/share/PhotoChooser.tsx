import type { SharePreview } from '@bike/logbook/sharing/shared-ride';
import { i18n } from '@bike/messages/i18n';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { pressedBySpace } from '../../ui/space-key';
import { radius, space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { ItemTile } from '../media/Tile';
import { labelOf } from '../media/wording';

const SIDE = 84;

interface PhotoChooserProps {
  preview: Pick<SharePreview, 'photos' | 'timeZone'>;
  chosenIds: readonly string[];
  onChange: (chosenIds: string[]) => void;
  /** Choosing one then replaces the other. */
  single?: boolean;
}

/** The photos that may be shared, to choose one by one. */
export function PhotoChooser({ preview, chosenIds, onChange, single }: PhotoChooserProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();

  function toggle(id: string): void {
    if (single) onChange([id]);
    else onChange(chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id]);
  }

  return (
    <FlatList
      horizontal
      role={single ? 'radiogroup' : 'group'}
      aria-label={i18n.t('Photos')}
      data={preview.photos}
      extraData={chosenIds}
      contentContainerStyle={styles.strip}
      renderItem={({ item }) => {
        const isChosen = chosenIds.includes(item.id);
        const backgroundColor = isChosen ? colors.accentFill : colors.scrim;
        return (
          <Pressable
            role={single ? 'radio' : 'checkbox'}
            aria-checked={isChosen}
            aria-label={labelOf(item, preview.timeZone, format)}
            onPress={() => toggle(item.id)}
            {...pressedBySpace(() => toggle(item.id))}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <ItemTile item={item} side={SIDE} />
            <View style={[styles.mark, { backgroundColor, borderColor: colors.knob }]}>
              {isChosen && <Icon icon={Check} color="onAccent" size={16} />}
            </View>
          </Pressable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
  pressed: { opacity: 0.65 },
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
