/**
 * Detects double taps for every control. The second tap would repeat a request, or press a control
 * that the first tap has just put in the same position.
 */
import type { GestureResponderEvent } from 'react-native';

/** Slightly longer than the 300 ms that phones allow between the taps of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

let previousTap = { x: 0, y: 0, time: -Infinity };

/**
 * Returns false for the second tap of a double tap. A tap on an `isRepeatable` control, such as a stepper,
 * does not start one. An accessibility action has no touch event, and is always accepted.
 */
export function acceptTap(event: GestureResponderEvent | undefined, isRepeatable = false): boolean {
  if (!event) return true;
  const tap = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, time: event.timeStamp };
  const isSecondTap =
    Math.abs(tap.time - previousTap.time) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < DOUBLE_TAP_RADIUS;
  if (!isRepeatable) previousTap = tap;
  return !isSecondTap;
}
