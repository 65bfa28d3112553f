import { textOf } from '@bike/core/units/number-format';
import { i18n } from '@bike/messages/i18n';
import { useId, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { HostInstance } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import type { Size } from '../../../map/model';
import { layoutFor, pngOf } from '../../../platform/svg-picture';
import { space, themes, useTheme } from '../../../ui/theme';
import { PIXELS_PER_POINT } from './layout';
import { RidePicture } from './RidePicture';
import type { Scene, Scheme } from './RidePicture';

export interface Capture {
  /** In Base64, at full size. Null when it cannot be drawn. */
  png(): Promise<string | null>;
}

interface PicturePreviewProps {
  scene: Scene;
  isLoading: boolean;
  onImageLoad: () => void;
  ref: Ref<Capture>;
}

/** The very drawing that is sent, scaled to fit its parent. */
export function PicturePreview({ scene, isLoading, onImageLoad, ref }: PicturePreviewProps): ReactElement {
  const { shadow } = useTheme();
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const svg = useRef<Svg>(null);
  const frame = useRef<HostInstance>(null);
  useImperativeHandle(ref, () => ({
    png: async () => svg.current && frame.current && pngOf({ svg: svg.current, frame: frame.current }),
  }));
  const { layout, words, background, scheme } = scene;
  const full = layoutFor({
    width: layout.width * PIXELS_PER_POINT,
    height: layout.height * PIXELS_PER_POINT,
  });
  const scale = Math.min(room.width / full.width, room.height / full.height);

  return (
    <View
      accessible
      role="img"
      aria-label={i18n.t('Picture of {name}: {figures}', {
        name: words.name,
        figures: words.figures.map(({ label, parts }) => `${label} ${textOf(parts)}`).join(', '),
      })}
      aria-busy={isLoading}
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View
        style={[styles.card, { width: full.width * scale, height: full.height * scale, boxShadow: shadow }]}
      >
        {background === 'transparent' && <Chequers scheme={scheme} />}
        <View ref={frame} style={[styles.over, full, { transform: [{ scale }] }]}>
          <RidePicture ref={svg} scene={scene} onImageLoad={onImageLoad} />
        </View>
        {isLoading && (
          <ActivityIndicator aria-hidden color={themes[scheme].colors.text} style={styles.over} />
        )}
      </View>
    </View>
  );
}

function Chequers({ scheme }: { scheme: Scheme }): ReactElement {
  const { surface, fill } = themes[scheme].colors;
  const id = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern id={id} width={16} height={16} patternUnits="userSpaceOnUse">
          <Rect width={16} height={16} fill={surface} />
          <Path d="M0 0h8v16h8V8H0Z" fill={fill} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, margin: space.md, alignItems: 'center', justifyContent: 'center' },
  card: { position: 'absolute', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  over: { position: 'absolute' },
});
