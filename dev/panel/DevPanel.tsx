import { httpsCallable } from 'firebase/functions';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MenuGroup, MenuRow } from '../../components/shared/controls/MenuGroup';
import { Icon } from '../../components/shared/Icon';
import { Sheet } from '../../components/shared/overlays/Sheet';
import { Notice } from '../../components/shared/states/Notice';
import type { FirebaseConnection } from '../../lib/gateways/types';
import type { ReceivedMail } from '../dev-collections';
import { signInAsUser } from '../emulator-connection';
import { TEST_LOGINS } from '../test-logins';
import { ClockControls } from './ClockControls';
import { syncDevClock, useDevClockStore } from './dev-clock';

const CLOCK_SYNC_INTERVAL_MS = 3000;

interface DevPanelProps {
  firebase: FirebaseConnection;
  isHidden?: boolean;
  controls?: ReactNode;
  children: ReactNode;
}

function LatestMail({ firebase }: { firebase: FirebaseConnection }) {
  const [mail, setMail] = useState<ReceivedMail | null>(null);
  useEffect(() => {
    void httpsCallable<void, ReceivedMail | null>(firebase.functions, 'getLatestDevMail')().then(({ data }) =>
      setMail(data),
    );
  }, [firebase]);
  return (
    <Notice
      tone="info"
      icon={Mail}
      title={mail?.subject ?? 'No email sent yet'}
      description={mail ? `Last email, to ${mail.to}` : undefined}
    />
  );
}

/** Returns the stack's clock offset. It polls, because another phone or tab can move the clock. */
function useClockOffset({ functions }: FirebaseConnection, isPolling: boolean): number {
  useEffect(() => {
    if (!isPolling) return;
    // A request that fails, for example in airplane mode, leaves the last offset in use until the next one.
    const syncClock = () => void syncDevClock(functions).catch(() => undefined);
    syncClock();
    const intervalId = setInterval(syncClock, CLOCK_SYNC_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [functions, isPolling]);
  return useDevClockStore((state) => state.offsetMs);
}

/** Wraps the app with a handle on the screen's edge that opens the last email, the clock and the test logins. */
export function DevPanel({ firebase, isHidden = false, controls, children }: DevPanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const clockOffsetMs = useClockOffset(firebase, !isHidden);
  return (
    <SafeAreaProvider>
      {/* The key remounts the app when the clock moves, so that every screen reads the new time. */}
      <View key={clockOffsetMs} className="flex-1">
        {children}
      </View>
      {!isHidden && (
        <Pressable
          role="button"
          aria-label="Dev panel"
          onPress={() => setIsOpen(true)}
          className="absolute right-0 top-1/2 rounded-l-tile bg-inverseSurface px-1 py-4"
        >
          <Icon icon={Wrench} size={14} color="inverseText" />
        </Pressable>
      )}
      {isOpen && (
        <Sheet title="Dev panel" onClose={() => setIsOpen(false)}>
          <LatestMail firebase={firebase} />
          <ClockControls functions={firebase.functions} />
          {controls}
          <MenuGroup>
            {TEST_LOGINS.map(({ id, description }) => (
              <MenuRow
                key={id}
                icon={User}
                title={`${id}@example.com`}
                description={description}
                onPress={() => {
                  setIsOpen(false);
                  void signInAsUser(firebase.auth, id);
                }}
              />
            ))}
          </MenuGroup>
        </Sheet>
      )}
    </SafeAreaProvider>
  );
}
