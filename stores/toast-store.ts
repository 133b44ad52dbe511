import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'danger';
}

interface ToastState {
  toast: Toast | null;
  openModalCount: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, openModalCount: 0 }));

/** Counts a native modal as open until the returned function is called. */
export function registerModal(): () => void {
  useToastStore.setState(({ openModalCount }) => ({ openModalCount: openModalCount + 1 }));
  return () => useToastStore.setState(({ openModalCount }) => ({ openModalCount: openModalCount - 1 }));
}

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
