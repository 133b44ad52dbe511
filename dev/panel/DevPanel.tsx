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

/** Wraps the app with a handle on the screen's edge that opens the test logins and the last email. */
export function DevPanel({ firebase, isHidden = false, controls, children }: DevPanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider>
      <View className="flex-1">{children}</View>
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
