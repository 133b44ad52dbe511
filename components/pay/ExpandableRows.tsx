import { Fragment, useState, type ReactNode } from 'react';

import { Button } from '../shared/controls/Button';
import { Divider } from '../shared/layout/Divider';

const PAGE_SIZE = 25;

/** Divided rows, `PAGE_SIZE` at a time. */
export function ExpandableRows<Item>({
  items,
  renderRow,
}: {
  items: Item[];
  renderRow: (item: Item) => ReactNode;
}) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {renderRow(item)}
        </Fragment>
      ))}
      {items.length > visibleCount && (
        <Button
          label={`Show more (${items.length - visibleCount} left)`}
          variant="secondary"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
