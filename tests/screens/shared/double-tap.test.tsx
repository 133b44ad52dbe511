import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from '../../../components/shared/controls/Button';
import { Stepper } from '../../../components/shared/controls/Stepper';
import { ConfirmDialog } from '../../../components/shared/overlays/ConfirmDialog';
import { tapElement } from '../../support/touches';

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>{children}</SafeAreaInsetsContext>
  );
}

const tapButton = (name, touch) => tapElement(screen.getByRole('button', { name }), touch);

test.each([
  { touch: { delayMs: 200 }, pressCount: 1 },
  { touch: { delayMs: 200, x: 205 }, pressCount: 1 },
  { touch: { delayMs: 400 }, pressCount: 2 },
  { touch: { delayMs: 200, x: 60 }, pressCount: 2 },
])('a tap and a second tap with $touch press a button $pressCount times', ({ touch, pressCount }) => {
  const onPress = jest.fn();
  render(<Button label="Post booking" onPress={onPress} />);
  tapButton('Post booking');

  tapButton('Post booking', touch);

  expect(onPress).toHaveBeenCalledTimes(pressCount);
});

test('a dialog that opens under a double tap takes no touch from it', () => {
  const onConfirm = jest.fn();
  render(<Button label="Hire" onPress={() => {}} />, { wrapper: Providers });
  tapButton('Hire');
  screen.rerender(<ConfirmDialog title="Hire Amara?" confirmLabel="Confirm hire" onConfirm={onConfirm} />);

  tapButton('Confirm hire', { delayMs: 200 });

  expect(onConfirm).not.toHaveBeenCalled();
});

test('a stepper counts both taps of a double tap', () => {
  const onChange = jest.fn();
  render(<Stepper label="Chefs" value={1} min={1} max={20} onChange={onChange} />);
  tapButton('Increase chefs');

  tapButton('Increase chefs', { delayMs: 200 });

  expect(onChange).toHaveBeenCalledTimes(2);
});
