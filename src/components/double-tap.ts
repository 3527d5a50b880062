import type { GestureResponderEvent } from 'react-native';

import { measureDistance, type Point } from '@/lib/geometry';

/** Android's double-tap timeout. */
const MAX_INTERVAL_MS = 300;
const MAX_DISTANCE = 28;
/** A shorter touch is synthesised, for example by assistive technology, and is never a slip. */
const MIN_FINGER_CONTACT_MS = 20;

interface Touch extends Point {
  time: number;
}

// Shared by all controls: the second tap often lands on one that the first has just revealed.
let currentTouch: Touch | null = null;
let lastRelease: Touch | null = null;
let isSecondTap = false;

function readTouch({ nativeEvent, timeStamp }: GestureResponderEvent): Touch {
  const [{ pageX, pageY }] = nativeEvent.changedTouches;
  return { x: pageX, y: pageY, time: nativeEvent.timestamp ?? timeStamp };
}

export function trackTouchStart(event: GestureResponderEvent): void {
  const touch = readTouch(event);
  isSecondTap =
    lastRelease !== null &&
    touch.time - lastRelease.time < MAX_INTERVAL_MS &&
    measureDistance(touch, lastRelease) < MAX_DISTANCE;
  // A second tap does not start another double tap, which would block a whole series.
  currentTouch = isSecondTap ? null : touch;
}

export function trackTouchEnd(event: GestureResponderEvent): void {
  const release = readTouch(event);
  lastRelease =
    currentTouch && release.time - currentTouch.time >= MIN_FINGER_CONTACT_MS ? release : null;
}

/** True once for the press that results from the second tap of a double tap. */
export function consumeSecondTap(): boolean {
  const wasSecondTap = isSecondTap;
  isSecondTap = false;
  return wasSecondTap;
}
