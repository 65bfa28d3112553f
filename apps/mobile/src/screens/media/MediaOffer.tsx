import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { space } from '../../ui/theme';
import { LIBRARY_TOPIC, useLibraryAccess } from './queries';
import { Tile } from './Tile';
import { useAttachAssets } from './use-attach-assets';
import { countOf } from './wording';

const PREVIEWS = 3;

/** "4 photos from this ride", for a rider who has already given access. */
export function MediaOffer({ tripId }: { tripId: string }): ReactElement | null {
  const { media } = useLogbook();
  const navigation = useNavigation();
  useLibraryAccess();
  const { data: offered = [] } = useLogbookQuery({
    key: ['media-offer', tripId],
    topics: ['media', 'trips', LIBRARY_TOPIC],
    read: () => media.offer(tripId),
  });
  const attach = useAttachAssets(tripId);
  const decline = useAction(() => media.declineOffer(tripId));
  if (offered.length === 0) return null;
  return (
    <Banner
      tone="accent"
      icon={Images}
      title={i18n.t('{media} from this ride', { media: countOf(offered) })}
      onDismiss={decline.run}
    >
      <View style={styles.row}>
        {offered.slice(0, PREVIEWS).map(({ assetId, kind, uri }) => (
          <Tile key={assetId} kind={kind} uri={uri} side={52} />
        ))}
      </View>
      <View style={[styles.row, styles.actions]}>
        <Button
          label={i18n.t('Attach all')}
          variant="plain"
          size="small"
          busy={attach.isBusy}
          onPress={() => attach.run(offered)}
        />
        <Button
          label={i18n.t('Choose')}
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('AttachMedia', { tripId })}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.sm },
  actions: { marginTop: 0, marginLeft: -space.md, marginBottom: -space.sm },
});
