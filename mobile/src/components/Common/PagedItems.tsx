import { type ReactNode, useState } from 'react';
import { Button } from './Button';

interface PagedItemsProps<Item> {
  items: readonly Item[];
  pageSize: number;
  children(visibleItems: Item[]): ReactNode;
}

/** Limits a list inside a scrolling page, where it cannot be virtualised, and adds a button for the next page. */
export function PagedItems<Item>({ items, pageSize, children }: PagedItemsProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const nextCount = Math.min(pageSize, items.length - visibleCount);
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {nextCount > 0 && (
        <Button
          variant="text"
          label={`Show ${nextCount} more`}
          isCompact
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </>
  );
}
