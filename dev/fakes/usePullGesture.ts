import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

const ACTIVATION_DISTANCE = 8;
const PULL_RESISTANCE = 0.5;

type DragEvent = MouseEvent | TouchEvent;

interface Point {
  clientX: number;
  clientY: number;
}

/**
 * Returns how far the scroll view inside `containerRef` is pulled down past its top. It listens to
 * touch and mouse events, because the browser cancels pointer events once it starts to scroll.
 */
export function usePullGesture(
  containerRef: RefObject<HTMLElement | null>,
  onRelease: (pullDistance: number) => void,
): number {
  const [pullDistance, setPullDistance] = useState(0);
  const reportRelease = useEffectEvent(onRelease);

  useEffect(() => {
    const container = containerRef.current;
    let startPoint: Point | undefined;

    function handleStart(event: DragEvent): void {
      startPoint = container?.firstElementChild?.scrollTop === 0 ? getPoint(event) : undefined;
    }
    function handleMove(event: DragEvent): void {
      setPullDistance(measurePull(startPoint, getPoint(event)));
    }
    function handleCancel(): void {
      startPoint = undefined;
      setPullDistance(0);
    }
    function handleEnd(event: DragEvent): void {
      reportRelease(measurePull(startPoint, getPoint(event)));
      handleCancel();
    }

    const abortController = new AbortController();
    const options = { capture: true, passive: true, signal: abortController.signal };
    container?.addEventListener('touchstart', handleStart, options);
    container?.addEventListener('mousedown', handleStart, options);
    window.addEventListener('touchmove', handleMove, options);
    window.addEventListener('mousemove', handleMove, options);
    window.addEventListener('touchend', handleEnd, options);
    window.addEventListener('mouseup', handleEnd, options);
    window.addEventListener('touchcancel', handleCancel, options);
    return () => abortController.abort();
  }, [containerRef]);

  return pullDistance;
}

function getPoint(event: DragEvent): Point | undefined {
  return event instanceof MouseEvent ? event : event.changedTouches[0];
}

function measurePull(startPoint: Point | undefined, point: Point | undefined): number {
  if (!startPoint || !point) {
    return 0;
  }
  const downwardDistance = point.clientY - startPoint.clientY - ACTIVATION_DISTANCE;
  const isDownward = downwardDistance > Math.abs(point.clientX - startPoint.clientX);
  return isDownward ? downwardDistance * PULL_RESISTANCE : 0;
}
