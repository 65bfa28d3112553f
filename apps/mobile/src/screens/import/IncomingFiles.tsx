import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { acceptDroppedFiles } from '../../platform/dropped-files';
import { offerOf } from '../../platform/offered-file';
import type { OfferedFile } from '../../platform/offered-file';
import { onFilesOpened } from '../../platform/opened-files';
import { EmptyState } from '../../ui/states';
import { radius, space, useTheme } from '../../ui/theme';
import { handOver } from './handover';

/** Leads from any screen to Import when a file is opened with the app or dropped on it. */
export function IncomingFiles(): ReactElement | null {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [isOver, setOver] = useState(false);

  useEffect(() => {
    const open = (files: OfferedFile[]): void => navigation.navigate('Import', { files: handOver(files) });
    const stops = [
      onFilesOpened(open),
      acceptDroppedFiles({ onHover: setOver, onDrop: (files) => open(files.map(offerOf)) }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  if (!isOver) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}>
      <View style={[styles.target, { borderColor: colors.graphic }]}>
        <EmptyState
          icon={FileUp}
          title={i18n.t('Drop to import')}
          message={i18n.t('GPX, KML, KMZ, FIT, TCX or a ZIP of them')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { padding: space.lg, pointerEvents: 'none' },
  target: { flex: 1, borderWidth: 2, borderStyle: 'dashed', borderRadius: radius.xl },
});
