import { Fragment, type ReactNode } from 'react';

import type { PagedData } from '../../../hooks/core/use-live-query';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { PendingState } from './PendingState';

interface PagedRowsProps<Item> {
  list: PagedData<Item>;
  emptyText: string;
  renderItem: (item: Item) => ReactNode;
}

/** A short paged list inside a card or sheet. A list that fills a screen is a `LiveList`. */
export function PagedRows<Item extends { id: string }>({
  list,
  emptyText,
  renderItem,
}: PagedRowsProps<Item>) {
  if (!list.data) return <PendingState {...list} skeleton="section" />;
  if (list.data.length === 0) return <AppText color="textSecondary">{emptyText}</AppText>;
  return (
    <>
      {list.data.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {list.hasMore && <Button label="Show more" variant="secondary" isCompact onPress={list.loadMore} />}
    </>
  );
}
