import { clamp } from '@bike/core/math/clamp';
import { useRef, useState, type ReactElement } from 'react';
import type { SwipeToAskProps } from './SwipeToAsk';

const SLOP_PT = 10;
const ASKS_FROM_PT = 55;
const FARTHEST_PT = 110;

/** With pointer events, which keeps the gesture library out of start-up. */
export function SwipeToAsk({ hint, onSwipe, children }: SwipeToAskProps): ReactElement {
  const startX = useRef<number | null>(null);
  const [draggedPt, setDraggedPt] = useState<number | null>(null);

  function end(): void {
    startX.current = null;
    setDraggedPt(null);
  }

  return (
    <div
      style={{ position: 'relative', overflow: 'hidden', touchAction: 'pan-y', userSelect: 'none' }}
      onPointerDown={({ button, clientX }) => (startX.current = button === 0 ? clientX : null)}
      onPointerMove={({ buttons, clientX, currentTarget, pointerId }) => {
        const leftPt = buttons && startX.current !== null ? startX.current - clientX : 0;
        if (draggedPt === null && leftPt < SLOP_PT) return;
        // Captured, the drag's end is no click on the row.
        currentTarget.setPointerCapture(pointerId);
        setDraggedPt(clamp(leftPt, 0, FARTHEST_PT));
      }}
      onPointerUp={() => {
        if (draggedPt !== null && draggedPt >= ASKS_FROM_PT) onSwipe();
        end();
      }}
      onPointerCancel={end}
    >
      {draggedPt !== null && (
        <div style={{ position: 'absolute', inset: '0 0 0 auto', display: 'flex' }}>{hint}</div>
      )}
      <div
        style={{
          display: 'grid',
          gridTemplateColumns: '100%',
          transform: `translateX(${-(draggedPt ?? 0)}px)`,
          transition: draggedPt === null ? 'transform 150ms' : 'none',
        }}
      >
        {children}
      </div>
    </div>
  );
}
