import type { LatLon } from '@bike/core/geo/distance';
import type { Plan, Planner } from '@bike/logbook/routes/planner';
import { i18n } from '@bike/messages/i18n';
import {
  addPoint,
  closeLoop,
  insertPoint,
  isLoop,
  movePoint,
  removePoint,
  setLink,
} from '@bike/routing/sketch';
import type { Sketch } from '@bike/routing/sketch';
import { centreOf } from '@bike/routing/tiles';
import { useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapView } from '../../map/MapView';
import type { Camera, MapCircle, MapLine, MapMarker, Path, Size } from '../../map/model';
import { exactPathsOf } from '../../map/paths';
import { RiderDot } from '../../map/pins';
import { useLineStyle } from '../../map/use-line-style';
import { useAction } from '../../state/use-action';
import { useDialogs } from '../../ui/dialogs';
import { themes } from '../../ui/theme';
import { gripsOf } from './grips';
import type { Grip } from './grips';
import { GripHandle, PointPin } from './GripHandle';
import type { PlanView } from './use-plan-view';

const INK = themes.light.colors;
const TROUBLE_M = 1_000;

interface PlanMapProps {
  readonly planner: Planner;
  readonly plan: Plan;
  readonly drawing: 'routed' | 'straight';
  readonly view: PlanView;
  readonly controls: ReactNode;
}

const pathOf = (line: readonly LatLon[]): Path => line.map(({ lat, lon }) => [lon, lat]);

/** The engines only draw. What can be dragged lies over them, where the map last came to rest. */
export function PlanMap({ planner, plan, drawing, view, controls }: PlanMapProps): ReactElement {
  const { sketch, lines, route, problem } = plan;
  const dialogs = useDialogs();
  const { color, width } = useLineStyle();
  const [camera, setCamera] = useState<Camera | null>(null);
  const [size, setSize] = useState<Size | null>(null);
  const edit = (change: (now: Sketch) => Sketch): void => void planner.edit(change);

  const drawn = useMemo((): MapLine[] => {
    const waiting = sketch.links.flatMap((link, i) =>
      lines[i]
        ? []
        : link.kind === 'kept'
          ? exactPathsOf(link.line)
          : [pathOf(sketch.points.slice(i, i + 2))],
    );
    return [
      { id: 'plan', paths: lines.flatMap((line) => (line ? [pathOf(line)] : [])), color, width },
      { id: 'walks', paths: route?.walks.flatMap(exactPathsOf) ?? [], color: INK.text, width, dashed: true },
      { id: 'waiting', paths: waiting, color: INK.muted, width: 3, dashed: true, casing: false },
    ].filter(({ paths }) => paths.length > 0);
  }, [lines, sketch, route, color, width]);

  const choose = useAction(async ({ kind, index, position }: Grip) => {
    const isStraight = sketch.links[index]?.kind === 'straight';
    const option =
      kind === 'point'
        ? {
            label: i18n.t('Remove this point'),
            destructive: true,
            value: (now: Sketch) => removePoint(now, index),
          }
        : {
            label: isStraight ? i18n.t('Lead it along ways') : i18n.t('Draw it straight'),
            value: (now: Sketch) => setLink(now, index, isStraight ? 'routed' : 'straight'),
          };
    // A way back along the route passes through its own points and line.
    const onwards = {
      label: i18n.t('Ride on to here'),
      value: (now: Sketch) =>
        kind === 'point' && index === 0 ? closeLoop(now, drawing) : addPoint(now, { ...position }, drawing),
    };
    const title = kind === 'point' ? i18n.t('Point {number}', { number: index + 1 }) : i18n.t('This stretch');
    const change = await dialogs.choose({ title, options: [option, onwards] });
    if (change) edit(change);
  });

  const markers = sketch.points
    .slice(0, isLoop(sketch) ? -1 : undefined)
    .map((position, index): MapMarker => ({
      id: `point-${index}`,
      position,
      content: <PointPin number={index + 1} />,
    }));
  const trouble = problem?.code === 'no-route' ? problem.why : null;
  const troubled =
    trouble?.code === 'missing-tiles'
      ? trouble.tiles.map(centreOf)
      : trouble?.code === 'no-way-near'
        ? [trouble.position]
        : [];
  const circles = troubled.map((centre, i): MapCircle => ({
    id: `trouble-${i}`,
    centre,
    radiusM: TROUBLE_M,
    color: INK.danger,
  }));
  const viewport = camera && size && { ...camera, ...size };

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <MapView
        label={i18n.t('Map of the route')}
        {...{ circles, controls }}
        lines={drawn}
        markers={
          view.position
            ? [{ id: 'rider', position: view.position, content: <RiderDot /> }, ...markers]
            : markers
        }
        fit={view.fit}
        onRecentre={view.showAll}
        cameraRef={(shown) =>
          void (shown && setCamera((known) => (isSameCamera(known, shown) ? known : shown)))
        }
        onPress={(position) => edit((now) => addPoint(now, position, drawing))}
      />
      {viewport &&
        gripsOf(sketch.points, lines, viewport).map((grip) => (
          <GripHandle
            key={grip.key}
            {...{ grip, viewport }}
            onPress={() => choose.run(grip)}
            onDrop={(position) =>
              edit((now) => (grip.kind === 'point' ? movePoint : insertPoint)(now, grip.index, position))
            }
          />
        ))}
    </View>
  );
}

function isSameCamera(a: Camera | null, b: Camera): boolean {
  return a?.zoom === b.zoom && a.centre.lat === b.centre.lat && a.centre.lon === b.centre.lon;
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
