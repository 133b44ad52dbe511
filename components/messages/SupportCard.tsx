import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';

import { getSupportThreadId } from '../../domain/models/thread';
import { useLiveDocument } from '../../hooks/use-live-document';
import { useUser } from '../../hooks/use-session';
import { useUnreadCounts } from '../../hooks/use-threads';
import { useGateways } from '../../lib/gateways/context';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { RowLabel } from '../shared/RowLabel';
import { callNumber } from './call-number';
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
