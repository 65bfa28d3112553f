import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { distanceAtM, usePlot } from './plot';

const SIDEWAYS_PT = 4;
const UPRIGHT_PT = 12;
/** The surface reaches past the plot's sides, where the handles of a range stand half outside. */
const OVERHANG_PT = 16;

interface DragSurfaceProps {
  /** A finger has come down, and may yet scroll the screen instead. */
  readonly onTouch?: (distanceM: number) => void;
  /** For a tap, and for each step of a sideways drag. */
  readonly onMove: (distanceM: number) => void;
  readonly onRelease?: (isCancelled: boolean) => void;
  readonly children: ReactNode;
}

/** Turns taps and sideways drags on a chart into distances. Upright drags still scroll the screen. */
export function DragSurface({ onTouch, onMove, onRelease, children }: DragSurfaceProps): ReactElement {
  const plot = usePlot();
  const distanceOf = ({ x }: { x: number }): number => distanceAtM(plot, x - OVERHANG_PT);
  const move = (event: { x: number }): void => onMove(distanceOf(event));
  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      activeOffsetX: [-SIDEWAYS_PT, SIDEWAYS_PT],
      failOffsetY: [-UPRIGHT_PT, UPRIGHT_PT],
      onBegin: (event) => onTouch?.(distanceOf(event)),
      onActivate: move,
      onUpdate: move,
      onDeactivate: ({ canceled }) => onRelease?.(canceled),
    }),
    useTapGesture({ disableReanimated: true, maxDistance: UPRIGHT_PT, onActivate: move }),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.surface}>
        <View style={styles.plot}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', top: 0, bottom: 0, left: -OVERHANG_PT, right: -OVERHANG_PT },
  plot: { flex: 1, marginHorizontal: OVERHANG_PT },
});
