import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { Pressable } from 'react-native';

import { useTransientMessage } from '../../../hooks/ui/use-transient-message';
import { SHADOWS } from '../../../lib/theme';
import { hideToast, registerModal, useToastStore } from '../../../stores/toast-store';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TopOverlay } from './TopOverlay';

const TOAST_STYLES = {
  success: { icon: CircleCheck, color: 'inverseText', className: 'bg-inverseSurface' },
  danger: { icon: CircleAlert, color: 'onFill', className: 'bg-dangerFill' },
} as const;

function ToastView() {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  const { icon, color, className } = TOAST_STYLES[toast.tone];
  return (
    <TopOverlay>
      <Pressable
        role="alert"
        onPress={hideToast}
        className={`min-h-control flex-row items-center gap-3 rounded-card px-4 py-3 ${className}`}
        style={SHADOWS.floating}
      >
        <Icon icon={icon} color={color} />
        <AppText variant="button" color={color} className="flex-1">
          {toast.message}
        </AppText>
      </Pressable>
    </TopOverlay>
  );
}

/** Times and announces every toast, and draws it unless a modal does. */
export function ToastHost() {
  const { toast, openModalCount } = useToastStore();
  useTransientMessage(toast?.message ?? null, hideToast);
  return openModalCount === 0 ? <ToastView /> : null;
}

/** Draws the toast inside a native modal, which covers the app's own views. */
export function ModalToastHost() {
  useEffect(() => registerModal(), []);
  return <ToastView />;
}
