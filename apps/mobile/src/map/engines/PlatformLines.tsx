import { memo, useMemo } from 'react';
import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { withOpacity } from '../colors';
import type { Path } from '../model';
import { splitAtDateLine } from '../paths';
import { CASING_PT, DASH_PATTERN } from './contract';
import type { DrawnLine } from './contract';

interface PlatformLinesProps {
  readonly lines: readonly DrawnLine[];
  readonly isGoogle: boolean;
  readonly metresPerPoint: number;
}

const geometryNumbers = new WeakMap<object, number>();
let geometriesSeen = 0;

export function PlatformLines({ lines, isGoogle, metresPerPoint }: PlatformLinesProps): ReactElement[] {
  const dashUnit = dashUnitsPerPoint(isGoogle, metresPerPoint);
  return lines.map((line, i) => (
    <Line
      // Google keeps its dashes until a remount. Apple ignores zIndex and puts the line that changed last on
      // top, so there a change remounts that line and all above it, in order.
      key={
        isGoogle
          ? `${line.id}:${line.dashed === true}`
          : lines
              .slice(0, i + 1)
              .map(signatureOf)
              .join()
      }
      {...line}
      zIndex={2 * i}
      dashUnit={line.dashed ? dashUnit : 0}
    />
  ));
}

/** Apple measures dashes in points, Google in pixels on Android and in metres on iOS. */
function dashUnitsPerPoint(isGoogle: boolean, metresPerPoint: number): number {
  if (!isGoogle) return 1;
  // Rounded, or every move north or south would dash the line afresh.
  return Platform.OS === 'android' ? PixelRatio.get() : Number(metresPerPoint.toPrecision(2));
}

function signatureOf({ paths, ...style }: DrawnLine): string {
  if (!geometryNumbers.has(paths)) geometryNumbers.set(paths, ++geometriesSeen);
  return JSON.stringify([geometryNumbers.get(paths), style]);
}

const Line = memo(function Line(line: DrawnLine & { zIndex: number; dashUnit: number }): ReactElement {
  const { paths, color, casingColor, width, dashed, opacity = 1, zIndex, dashUnit } = line;
  const pieces = useMemo(() => paths.flatMap(splitAtDateLine).map(coordinatesOf), [paths]);
  return (
    <>
      {casingColor &&
        pieces.map((coordinates, i) => (
          <Polyline
            key={i}
            coordinates={coordinates}
            strokeColor={withOpacity(casingColor, opacity)}
            strokeWidth={width + 2 * CASING_PT}
            lineCap="butt"
            zIndex={zIndex}
          />
        ))}
      {pieces.map((coordinates, i) => (
        <Polyline
          key={i}
          coordinates={coordinates}
          strokeColor={withOpacity(color, opacity)}
          strokeWidth={width}
          // With round caps Android draws dots in place of dashes.
          lineCap={dashed ? 'butt' : 'round'}
          lineDashPattern={dashed ? DASH_PATTERN.map((widths) => widths * width * dashUnit) : undefined}
          zIndex={zIndex + 1}
        />
      ))}
    </>
  );
});

function coordinatesOf(path: Path): { latitude: number; longitude: number }[] {
  return path.map(([longitude, latitude]) => ({ latitude, longitude }));
}
