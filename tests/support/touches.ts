import { fireEvent } from '@testing-library/react-native';

let lastTimeStamp = 0;

/** Presses `element` with a touch event that comes `delayMs` after the previous one. */
export function tapElement(element, { delayMs = 10_000, x = 195, y = 800 } = {}) {
  lastTimeStamp += delayMs;
  fireEvent.press(element, { timeStamp: lastTimeStamp, nativeEvent: { pageX: x, pageY: y } });
}
