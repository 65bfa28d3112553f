import type { Candidate } from '@bike/logbook/media/library-media';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggled } from '../../state/toggled';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useLayout } from '../../ui/use-layout';
import { AssetGrid } from './AssetGrid';
import { useAttachAssets } from './use-attach-assets';
import { countOf } from './wording';

interface LibraryPickerProps {
  trip: Trip;
  candidates: readonly Candidate[];
  /** Above the grid. */
  notices: ReactNode;
  /** Under the main action. */
  otherAction: ReactNode;
  onDone: () => void;
}

export function LibraryPicker({
  trip,
  candidates,
  notices,
  otherAction,
  onDone,
}: LibraryPickerProps): ReactElement {
  const { cramped } = useLayout();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const attach = useAttachAssets(trip.id, onDone);
  const selectable = candidates.filter(({ isAttached }) => !isAttached);
  const selected = selectable.filter(({ assetId }) => selectedIds.has(assetId));
  const isAllSelected = selected.length === selectable.length;

  const header = (
    <View style={styles.header}>
      {notices}
      <View style={styles.summary}>
        <Text variant="headline" style={styles.count}>
          {i18n.t('{media} from this ride', { media: countOf(candidates) })}
        </Text>
        {selectable.length > 0 && (
          <Button
            label={isAllSelected ? i18n.t('Select none') : i18n.t('Select all')}
            variant="plain"
            size="small"
            onPress={() =>
              setSelectedIds(new Set(isAllSelected ? [] : selectable.map(({ assetId }) => assetId)))
            }
          />
        )}
      </View>
    </View>
  );
  const footer = (
    <>
      <Button
        label={
          selected.length === 0
            ? i18n.t('Attach')
            : i18n.t('Attach {media}', { media: cramped ? selected.length : countOf(selected) })
        }
        disabled={selected.length === 0}
        busy={attach.isBusy}
        onPress={() => attach.run(selected)}
      />
      {otherAction}
    </>
  );
  return (
    <Screen scroll={false} footer={footer}>
      <AssetGrid
        candidates={candidates}
        selectedIds={selectedIds}
        onToggle={(assetId) => setSelectedIds((before) => toggled(before, assetId))}
        timeZone={trip.timeZone}
        header={header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.xs },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  count: { flex: 1, minWidth: 160 },
});
