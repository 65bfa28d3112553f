import type { Track } from '@bike/core/track/track';
import { getContrast } from 'color2k';
import { useId } from 'react';
import type { ReactElement, Ref } from 'react';
import Svg, { Defs, G, Image, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { casingFor, MAP_COLORS } from '../../../map/colors';
import { useLineStyle } from '../../../map/use-line-style';
import { themes } from '../../../ui/theme';
import { Caption } from './Caption';
import type { Words } from './Caption';
import { profilePaths } from './layout';
import type { Layout } from './layout';
import { RouteLine } from './RouteLine';

export type Background = 'map' | 'photo' | 'transparent';
export type Scheme = 'light' | 'dark';

/** How much of the ground's colour lies over the image: under the route, and under the words. */
const VEILS = { map: [0.05, 0.9], photo: [0.1, 0.72] } as const;
/** The veil thickens over this height above the words. */
const FADE = 70;
const LEAST_CONTRAST = 3;

export interface Scene {
  readonly layout: Layout;
  readonly outline: Track;
  readonly elevM: Float64Array | null;
  readonly words: Words;
  readonly scheme: Scheme;
  readonly background: Background;
  /** A data URI. Without one, a map or a photo is a plain ground. */
  readonly imageUri: string | undefined;
}

interface RidePictureProps {
  scene: Scene;
  onImageLoad: () => void;
  ref: Ref<Svg>;
}

/** The picture that is shared. It fills its parent. */
export function RidePicture({ scene, onImageLoad, ref }: RidePictureProps): ReactElement {
  const { layout, outline, elevM, words, scheme, background, imageUri } = scene;
  const line = useLineStyle();
  const id = useId();
  const { surface, text } = themes[scheme].colors;
  const size = { width: layout.width, height: layout.height };
  const profile = elevM && profilePaths(elevM, layout);
  const hill = background === 'map' && getContrast(line.color, surface) >= LEAST_CONTRAST ? line.color : text;
  return (
    <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
      {background !== 'transparent' && (
        <G>
          <Defs>
            <LinearGradient id={`${id}veil`} x1={0} y1={0} x2={0} y2={1}>
              {[0, 0.15, 0.5, 0.85, 1].map((share, i) => {
                const [thin, thick] = VEILS[background];
                return (
                  <Stop
                    key={share}
                    offset={(layout.titleY - FADE + (i * (FADE + 24)) / 4) / size.height}
                    stopColor={surface}
                    stopOpacity={thin + share * (thick - thin)}
                  />
                );
              })}
            </LinearGradient>
          </Defs>
          <Rect {...size} fill={MAP_COLORS[scheme].ground} />
          {imageUri && (
            <Image
              key={imageUri}
              {...size}
              href={imageUri}
              preserveAspectRatio="xMidYMid slice"
              onLoad={onImageLoad}
            />
          )}
          <Rect {...size} fill={`url(#${id}veil)`} />
        </G>
      )}
      <RouteLine
        {...{ outline, line, viewport: layout.viewport }}
        casing={casingFor(line.color, MAP_COLORS[background === 'map' ? scheme : 'light'])}
      />
      {profile && (
        <G>
          <Defs>
            <LinearGradient id={`${id}hill`} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={hill} stopOpacity={0.35} />
              <Stop offset={1} stopColor={hill} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={profile.area} fill={`url(#${id}hill)`} />
          <Path d={profile.ridge} fill="none" stroke={hill} strokeWidth={2} strokeLinejoin="round" />
        </G>
      )}
      <Caption words={words} layout={layout} ink={text} />
    </Svg>
  );
}
