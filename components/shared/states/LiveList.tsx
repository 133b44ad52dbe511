import { FlashList, type FlashListProps } from '@shopify/flash-list';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useIsOnline } from '../../../hooks/core/use-connectivity';
import type { LiveData } from '../../../hooks/core/use-live-data';
import { useBottomClearance } from '../../../hooks/ui/use-bottom-clearance';
import { useColors } from '../../../lib/theme';
import { Button } from '../controls/Button';
import { Notice } from './Notice';
import { PendingState } from './PendingState';
import type { SkeletonShape } from './SkeletonShapes';

const TOP_THRESHOLD = 40;

interface LiveListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'onScroll'> {
  list: LiveData<Item[]> & { hasMore?: boolean; loadMore?: () => void };
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the list, in every state. */
  header?: ReactNode;
  skeleton?: SkeletonShape;
}

export function StaleDataNotice({ retry }: { retry: () => void }) {
  return (
    <Notice
      tone="warning"
      icon={CloudAlert}
      title="This may be out of date"
      description="We’re trying to reconnect."
    >
      <Button label="Retry" variant="secondary" isCompact onPress={retry} />
    </Notice>
  );
}

/** A paged, virtualized list with its loading, offline, error and empty states. */
export function LiveList<Item extends { id: string }>({
  list,
  renderItem,
  emptyState,
  header,
  skeleton,
  getItemType,
  onScroll,
}: LiveListProps<Item>) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomClearance();
  const [isAtTop, setIsAtTop] = useState(true);
  const isStale = isOnline && list.isError && list.data !== undefined;
  return (
    <FlashList
      // At the top, a new first row is shown; further down, the visible rows stay where they are.
      maintainVisibleContentPosition={{ disabled: isAtTop }}
      onScroll={(event) => {
        setIsAtTop(event.nativeEvent.contentOffset.y < TOP_THRESHOLD);
        onScroll?.(event);
      }}
      getItemType={getItemType}
      data={list.data ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View className="px-4 pb-3">{renderItem(item, index)}</View>}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <View className="gap-3 px-4 pt-4">
          {header}
          {isStale && <StaleDataNotice retry={list.retry} />}
          {/* Adds the gap above the first row only when something precedes it. */}
          <View />
        </View>
      }
      ListEmptyComponent={
        <View className="px-4">
          {list.data ? emptyState : <PendingState {...list} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        list.hasMore && isOnline ? (
          <ActivityIndicator aria-label="Loading more" color={colors.brandText} />
        ) : null
      }
    />
  );
}
