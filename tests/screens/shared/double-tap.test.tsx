import { render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from '../../../components/shared/controls/Button';
import { StepScreen } from '../../../components/shared/forms/StepScreen';
import { Screen } from '../../../components/shared/layout/Screen';
import { ConfirmDialog } from '../../../components/shared/overlays/ConfirmDialog';

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>{children}</SafeAreaInsetsContext>
  );
}

const footer = <Button label="Continue" />;
const isGuardActive = () => screen.queryAllByTestId('double-tap-guard').length > 0;
const waitForGuardRelease = () => waitFor(() => expect(isGuardActive()).toBe(false), { timeout: 30_000 });

test.each([
  ['a new screen’s footer', <Screen key="screen" footer={footer} />],
  ['a new dialog', <ConfirmDialog key="dialog" title="Hire Amara?" confirmLabel="Confirm hire" />],
])('%s takes no touches at first', async (_name, element) => {
  render(element, { wrapper: Providers });

  expect(isGuardActive()).toBe(true);
  await waitForGuardRelease();
});

test('the footer of the next setup step takes no touches at first', async () => {
  render(<StepScreen stepNumber={1} stepCount={2} footer={footer} />, { wrapper: Providers });
  await waitForGuardRelease();

  screen.rerender(<StepScreen stepNumber={2} stepCount={2} footer={footer} />);

  expect(isGuardActive()).toBe(true);
});
