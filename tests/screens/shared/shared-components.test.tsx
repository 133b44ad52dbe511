import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { CrashScreen } from '../../../components/navigation/CrashScreen';
import { DateTimePrompt } from '../../../components/shared/forms/DateTimePrompt';
import { ConfirmDialog } from '../../../components/shared/overlays/ConfirmDialog';
import { Sheet } from '../../../components/shared/overlays/Sheet';
import { ToastHost } from '../../../components/shared/overlays/ToastHost';
import { useAction } from '../../../hooks/core/use-callable';
import { useLiveData } from '../../../hooks/core/use-live-data';
import { GatewaysContext } from '../../../lib/gateways/context';
import { createQueryClient } from '../../../lib/query-cache';
import { hideToast, showToast, useToastStore } from '../../../stores/toast-store';
import { clearTimeoutsAfterAll } from '../../support/pending-timeouts';

const GATEWAYS = {
  dateTimePicker: { presentation: 'inline', Picker: () => null },
  errors: { report: jest.fn() },
};

function Providers({ children }) {
  return (
    <GatewaysContext value={GATEWAYS}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        {children}
        <ToastHost />
      </SafeAreaInsetsContext>
    </GatewaysContext>
  );
}

function renderSheet(props) {
  render(<Sheet title="Rate Amara" {...props} />, { wrapper: Providers });
}

function renderQueryHook(useHook) {
  const queryClient = createQueryClient();
  return renderHook(useHook, {
    wrapper: ({ children }) => (
      <GatewaysContext value={GATEWAYS}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </GatewaysContext>
    ),
  });
}

const renderAction = (action, options) => renderQueryHook(() => useAction(action, options));

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

clearTimeoutsAfterAll();
beforeEach(hideToast);

test('draws a toast once, inside the open sheet', () => {
  renderSheet();

  act(() => showToast('That didn’t work', 'danger'));

  expect(screen.getAllByText('That didn’t work')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('That didn’t work')).toBeOnTheScreen();
});

test('keeps a toast on screen when its sheet closes', () => {
  renderSheet();
  act(() => showToast('Rating sent'));

  screen.rerender(<></>);

  expect(screen.getByText('Rating sent')).toBeOnTheScreen();
});

test('Android’s back button asks before it closes an edited sheet', () => {
  const onClose = jest.fn();
  renderSheet({ hasChanges: true, onClose });

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('Discard closes an edited sheet', () => {
  const onClose = jest.fn();
  renderSheet({ hasChanges: true, onClose });
  pressButton('Close');

  pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a dialog disables its cancel button once the request is sent', () => {
  render(<ConfirmDialog title="Delete this account?" confirmLabel="Delete for good" isLoading />, {
    wrapper: Providers,
  });

  expect(screen.getByRole('button', { name: 'Not now' })).toBeDisabled();
});

test('an inline picker that opens before its minimum date returns that minimum', () => {
  const onChange = jest.fn();
  render(
    <DateTimePrompt
      title="Date"
      mode="date"
      value="2027-01-02"
      minimumDate="2027-01-10"
      onChange={onChange}
    />,
    { wrapper: Providers },
  );

  pressButton('Done');

  expect(onChange).toHaveBeenCalledWith('2027-01-10');
});

test('an inline error becomes a toast when its form has closed', async () => {
  const failAction = () => Promise.reject(new Error('The request failed'));
  const { result, unmount } = renderAction(failAction, { errorDisplay: 'inline' });
  act(() => result.current.mutate());

  unmount();

  await waitFor(() => expect(useToastStore.getState().toast).toMatchObject({ tone: 'danger' }));
});

test('reports an action’s unexpected error', async () => {
  const error = new TypeError('The action failed');
  const { result } = renderAction(() => Promise.reject(error));

  act(() => result.current.mutate());

  await waitFor(() => expect(GATEWAYS.errors.report).toHaveBeenCalledWith(error, 'action'));
});

test('Android’s back button closes only the dialog over a sheet', () => {
  const [closeSheet, closeDialog] = [jest.fn(), jest.fn()];
  renderSheet({ onClose: closeSheet });
  const dialog = (
    <ConfirmDialog title="Cancel this booking?" confirmLabel="Cancel it" onCancel={closeDialog} />
  );
  screen.rerender(<Sheet title="Rate Amara" onClose={closeSheet} overlay={dialog} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect([closeSheet.mock.calls.length, closeDialog.mock.calls.length]).toEqual([0, 1]);
});

describe('the crash screen', () => {
  const error = new TypeError('The render failed');

  test('reports the error', () => {
    render(<CrashScreen error={error} />, { wrapper: Providers });

    expect(GATEWAYS.errors.report).toHaveBeenCalledWith(error, 'render');
  });

  test('retries the render on Reload', () => {
    const retry = jest.fn();
    render(<CrashScreen error={error} retry={retry} />, { wrapper: Providers });

    pressButton('Reload');

    expect(retry).toHaveBeenCalledTimes(1);
  });
});

describe('a listener that fails', () => {
  function renderFailingListener(error) {
    const source = {
      listen(observer) {
        observer.error(error);
        return jest.fn();
      },
    };
    renderQueryHook(() => useLiveData(['list'], source));
  }

  test('is reported when its index is missing', () => {
    const error = { code: 'failed-precondition' };

    renderFailingListener(error);

    expect(GATEWAYS.errors.report).toHaveBeenCalledWith(error, 'listener');
  });

  test('is not reported when the rules deny it', () => {
    const error = { code: 'permission-denied' };

    renderFailingListener(error);

    expect(GATEWAYS.errors.report).not.toHaveBeenCalledWith(error, 'listener');
  });
});
