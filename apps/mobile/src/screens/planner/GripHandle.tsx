import { wrapLon } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import { i18n } from '@bike/messages/i18n';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';
import type { Viewport } from '../../map/model';
import { positionAt } from '../../map/projection';
import type { ScreenPoint } from '../../map/projection';
import { Text } from '../../ui/Text';
import { radius, themes } from '../../ui/theme';
import { GRIP_PT } from './grips';
import type { Grip } from './grips';

const INK = themes.light.colors;
/** A finger that moves less has tapped. */
const DRAG_FROM_PT = 8;

interface GripHandleProps {
  readonly grip: Grip;
  readonly viewport: Viewport;
  readonly onPress: () => void;
  readonly onDrop: (position: LatLon) => void;
}

/** Unseen until it is dragged. */
export function GripHandle({ grip, viewport, onPress, onDrop }: GripHandleProps): ReactElement {
  const taken = useRef<ScreenPoint>({ x: 0, y: 0 });
  const [moved, setMoved] = useState<ScreenPoint | null>(null);
  const side = GRIP_PT[grip.kind];
  const movedBy = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): ScreenPoint | null => {
    const [x, y] = [pageX - taken.current.x, pageY - taken.current.y];
    return Math.hypot(x, y) < DRAG_FROM_PT ? null : { x, y };
  };
  const forReaders = grip.kind === 'point' && {
    accessible: true,
    role: 'img' as const,
    'aria-label': i18n.t('Point {number}', { number: grip.index + 1 }),
    onAccessibilityTap: onPress,
  };
  return (
    <View
      {...forReaders}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        taken.current = { x: pageX, y: pageY };
        // Keeps Android's map from taking the gesture.
        return true;
      }}
      onResponderMove={(event) => setMoved(movedBy(event))}
      onResponderTerminate={() => setMoved(null)}
      onResponderRelease={(event) => {
        const by = movedBy(event);
        setMoved(null);
        if (!by) return onPress();
        const { lat, lon } = positionAt({ x: grip.x + by.x, y: grip.y + by.y }, viewport);
        onDrop({ lat, lon: wrapLon(lon) });
      }}
      style={[
        styles.grip,
        {
          width: side,
          height: side,
          left: (viewport.width - side) / 2 + grip.x,
          top: (viewport.height - side) / 2 + grip.y,
        },
      ]}
    >
      {moved && (
        <View style={{ transform: [{ translateX: moved.x }, { translateY: moved.y }] }}>
          <PointPin number={grip.kind === 'point' ? grip.index + 1 : grip.index + 2} />
        </View>
      )}
    </View>
  );
}

export function PointPin({ number }: { number: number }): ReactElement {
  return (
    <View style={[styles.pin, { backgroundColor: number === 1 ? INK.accent : INK.text }]}>
      <Text variant="caption" weight="700" maxFontSizeMultiplier={1} style={styles.number}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grip: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
    userSelect: 'none',
    touchAction: 'none',
  } as object,
  pin: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: INK.knob,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
  },
  number: { color: INK.knob },
});
