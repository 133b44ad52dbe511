import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { View } from 'react-native';

import { getLondonDate } from '../../domain/core/london-time';
import { formatDate } from '../../domain/core/text/format-dates';
import type { Block } from '../../domain/moderation/block';
import { useUser } from '../../hooks/auth/use-session';
import { useBlocks } from '../../hooks/moderation/use-blocks';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { AppText } from '../shared/AppText';
import { Avatar } from '../shared/Avatar';
import { Button } from '../shared/controls/Button';
import { RowLabel } from '../shared/controls/RowLabel';
import { Card } from '../shared/layout/Card';
import { Screen } from '../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../shared/layout/ScreenHeader';
import { EmptyState } from '../shared/states/EmptyState';
import { LiveList } from '../shared/states/LiveList';
import { UnblockDialog } from './BlockDialogs';

function BlockCard({
  block: { blockedName, createdAt },
  onUnblock,
}: {
  block: Block;
  onUnblock: () => void;
}) {
  const isNarrowScreen = useIsNarrowScreen();
  const unblockButton = (
    <Button
      label="Unblock"
      accessibilityLabel={`Unblock ${blockedName}`}
      variant="secondary"
      isCompact
      onPress={onUnblock}
    />
  );
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={blockedName} />
        <RowLabel
          title={blockedName}
          description={`Since ${formatDate(getLondonDate(createdAt), 'd MMM yyyy')}`}
        />
        {!isNarrowScreen && unblockButton}
      </View>
      {isNarrowScreen && unblockButton}
    </Card>
  );
}

export function BlocksScreen() {
  const blocks = useBlocks();
  const isChef = useUser().role === 'chef';
  const [selectedBlock, setSelectedBlock] = useState<Block | null>(null);
  return (
    <Screen header={<ScreenHeader title={isChef ? 'Blocked venues' : 'Blocked chefs'} />}>
      <LiveList
        list={blocks}
        skeleton="rows"
        header={
          Boolean(blocks.data?.length) && (
            <AppText color="textSecondary">
              A block stops jobs and messages between you. Shifts that were already booked still stand.
            </AppText>
          )
        }
        emptyState={
          <EmptyState
            icon={Ban}
            tone="neutral"
            title="You haven’t blocked anyone"
            description={`You can block ${isChef ? 'a venue from its job' : 'a chef from their profile'} or from your conversation.`}
          >
            <Button label="Go back" variant="secondary" onPress={navigateBack} />
          </EmptyState>
        }
        renderItem={(block) => <BlockCard block={block} onUnblock={() => setSelectedBlock(block)} />}
      />
      {selectedBlock && (
        <UnblockDialog
          counterpart={{ userId: selectedBlock.blockedId, name: selectedBlock.blockedName }}
          onClose={() => setSelectedBlock(null)}
        />
      )}
    </Screen>
  );
}
