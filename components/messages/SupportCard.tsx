import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';

import { getSupportThreadId } from '../../domain/messages/thread';
import { useUser } from '../../hooks/auth/use-session';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useUnreadCounts } from '../../hooks/messages/use-threads';
import { useGateways } from '../../lib/gateways/context';
import { Button } from '../shared/controls/Button';
import { callNumber } from '../shared/controls/call-number';
import { RowLabel } from '../shared/controls/RowLabel';
import { Card } from '../shared/layout/Card';
import { Divider } from '../shared/layout/Divider';
import { ThreadRow } from './ThreadRow';

/** The pinned support thread. The number needs no data, so it shows offline and after an error too. */
export function SupportCard() {
  const { supportPhone } = useGateways();
  const { data: thread } = useLiveDocument('threads', getSupportThreadId(useUser().id));
  const unreadCounts = useUnreadCounts();
  return (
    <Card isFlush>
      {thread && (
        <>
          <ThreadRow thread={thread} unreadCount={unreadCounts.get(thread.id)} />
          <Divider />
        </>
      )}
      <View className="flex-row items-center gap-3 px-4 py-3">
        <RowLabel title="Is it urgent?" description={supportPhone} />
        <Button label="Call us" icon={Phone} isCompact onPress={() => callNumber(supportPhone)} />
      </View>
    </Card>
  );
}
