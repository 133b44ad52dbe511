import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { BottomClearanceContext, FooterHeightContext } from '../../../hooks/ui/use-bottom-clearance';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const FOOTER_PADDING = 12;

interface ScreenProps {
  header: ReactNode;
  /** A `ScrollContent` or a `LiveList`. */
  children: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  offlineMessage?: string;
}

function OfflineBanner({ message }: { message: string }) {
  if (useIsOnline()) return null;
  return (
    <View role="alert" className="flex-row items-center gap-2 bg-inverseSurface px-4 py-2">
      <Icon icon={WifiOff} size={16} color="inverseText" />
      <AppText variant="badge" color="inverseText" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

export function Screen({
  header,
  children,
  footer,
  offlineMessage = 'Offline. Showing what’s on your phone.',
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const footerPadding = Math.max(insets.bottom, FOOTER_PADDING);
  // An open keyboard covers the home bar, so `coveredPadding` is subtracted from the footer's offset.
  const coveredPadding = footerPadding - FOOTER_PADDING;
  const [footerHeight, setFooterHeight] = useState(0);
  const inheritedClearance = use(BottomClearanceContext);
  return (
    <View className="flex-1 bg-background">
      <View className="border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
        {header}
      </View>
      <OfflineBanner message={offlineMessage} />
      <BottomClearanceContext value={footer ? 0 : inheritedClearance}>
        <FooterHeightContext value={footer ? footerHeight : 0}>
          <View className="flex-1">{children}</View>
        </FooterHeightContext>
      </BottomClearanceContext>
      {footer && (
        <KeyboardStickyView offset={{ opened: coveredPadding }}>
          <View
            className="gap-2 border-t border-border bg-surface px-4 pt-3"
            style={{ paddingBottom: footerPadding }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - coveredPadding)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
