import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CASING_PT, DASH_PATTERN } from './engines/contract';
import type { DrawnLine } from './engines/contract';
import type { Viewport } from './model';
import { countPoints } from './paths';
import { offsetOf } from './projection';

/** More than this would take as long as the engine that it stands in for. */
const MOST_POINTS = 6000;

interface LineSketchProps {
  readonly lines: readonly DrawnLine[];
  readonly viewport: Viewport;
}

/** A map's lines as a still picture, exactly where an engine will draw them. */
export function LineSketch({ lines, viewport }: LineSketchProps): ReactElement | null {
  if (countPoints(lines) > MOST_POINTS) return null;
  return (
    <View aria-hidden testID="line-sketch" style={styles.sketch}>
      <Svg width={viewport.width} height={viewport.height}>
        {lines.map(({ id, paths, color, casingColor, width, dashed, opacity }) => {
          const shape = {
            d: outlineOf(paths, viewport),
            fill: 'none',
            strokeLinejoin: 'round',
            opacity,
          } as const;
          return (
            <Fragment key={id}>
              {casingColor && <Path {...shape} stroke={casingColor} strokeWidth={width + 2 * CASING_PT} />}
              <Path
                {...shape}
                stroke={color}
                strokeWidth={width}
                strokeDasharray={dashed ? DASH_PATTERN.map((widths) => widths * width) : undefined}
              />
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}

/** As an SVG path. */
export function outlineOf(paths: DrawnLine['paths'], viewport: Viewport): string {
  const pointOf = ([lon, lat]: [number, number]): string => {
    const { x, y } = offsetOf({ lat, lon }, viewport);
    return `${(x + viewport.width / 2).toFixed(1)} ${(y + viewport.height / 2).toFixed(1)}`;
  };
  return paths.map((path) => `M${path.map(pointOf).join('L')}`).join('');
}

const styles = StyleSheet.create({ sketch: { position: 'absolute', pointerEvents: 'none' } });
