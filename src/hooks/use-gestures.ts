import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler';
import {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { buildPolylinePath, findNearestIndex, type Point } from '@/lib/geometry';

// The callbacks below are worklets, which run on the UI thread. They may only use shared values and
// other worklets, and reach React through scheduleOnRN.

export const DRAG_THRESHOLD = 6;

/** The pixel positions of the current or last drag, from touch-down onwards. */
export type DragTrail = SharedValue<Point[]>;
export type AnimatedViewStyle = AnimatedStyle<ViewStyle>;

export function useDragTrail(): DragTrail {
  return useSharedValue<Point[]>([]);
}

interface DragOptions {
  trail: DragTrail;
  /** Receives the touch-down position. */
  onLift: (origin: Point) => void;
  /** Receives the whole trail, or null if the system cancelled the drag. */
  onRelease: (points: Point[] | null) => void;
  /**
   * Set if the detector is the content of a horizontal scroll view, whose position and offset then
   * convert its coordinates to the trail's. Only vertical movement activates such a drag.
   */
  scrollView?: { top: number; scrollX: SharedValue<number> };
}

export function useDragGesture({ trail, onLift, onRelease, scrollView }: DragOptions): PanGesture {
  // Stable callbacks keep a render during the drag from reconfiguring the native recogniser.
  const handleLift = useLatestCallback(onLift);
  const handleRelease = useLatestCallback(onRelease);
  const convertEvent = ({ x, y }: Point): Point => {
    'worklet';
    return scrollView ? { x: x - scrollView.scrollX.get(), y: y + scrollView.top } : { x, y };
  };
  const pan = Gesture.Pan().maxPointers(1);
  return (
    scrollView
      ? pan.activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      : pan.minDistance(DRAG_THRESHOLD)
  )
    .onBegin((event) => {
      'worklet';
      trail.set([convertEvent(event)]);
    })
    .onStart(() => {
      'worklet';
      scheduleOnRN(handleLift, trail.get()[0]);
    })
    .onUpdate((event) => {
      'worklet';
      trail.set([...trail.get(), convertEvent(event)]);
    })
    .onEnd((event, isCompleted) => {
      'worklet';
      scheduleOnRN(handleRelease, isCompleted ? [...trail.get(), convertEvent(event)] : null);
    });
}

export function useTapGesture(onTap: (point: Point) => void, isEnabled = true): TapGesture {
  const handleTap = useLatestCallback(onTap);
  return Gesture.Tap()
    .enabled(isEnabled)
    .onEnd(({ x, y }, isCompleted) => {
      'worklet';
      if (isCompleted) scheduleOnRN(handleTap, { x, y });
    });
}

/** Translates a view to the pointer or, with `isRelative`, by the pointer's displacement. */
export function usePointerStyle(trail: DragTrail, isRelative = false): AnimatedViewStyle {
  return useAnimatedStyle(() => {
    const points = trail.get();
    const zero = { x: 0, y: 0 };
    const pointer = points[points.length - 1] ?? zero;
    const origin = (isRelative && points[0]) || zero;
    return {
      transform: [{ translateX: pointer.x - origin.x }, { translateY: pointer.y - origin.y }],
    };
  });
}

/** Translates a view to the target nearest the pointer, and hides it if none is in range. */
export function useNearestTargetStyle(
  trail: DragTrail,
  targets: Point[],
  maxDistance: number,
  maxY: number,
): AnimatedViewStyle {
  return useAnimatedStyle(() => {
    const points = trail.get();
    const pointer = points[points.length - 1];
    const target =
      pointer && pointer.y <= maxY
        ? targets[findNearestIndex(pointer, targets, maxDistance)]
        : undefined;
    return {
      opacity: target ? 1 : 0,
      transform: [{ translateX: target?.x ?? 0 }, { translateY: target?.y ?? 0 }],
    };
  });
}

/** SVG path props for the whole trail or, with `isStraight`, for its two endpoints. */
export function useTrailPathProps(trail: DragTrail, isStraight: boolean): Partial<{ d: string }> {
  return useAnimatedProps(() => {
    const points = trail.get();
    return {
      d: buildPolylinePath(
        isStraight && points.length > 2 ? [points[0], points[points.length - 1]] : points,
      ),
    };
  });
}
