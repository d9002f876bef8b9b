import { formatNumber } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import type { ColorName } from '../../theme';
import { PagedItems, RowGroup, Section, Text } from '../Common';

const PAGE_SIZE = 10;

interface ExpandableSectionProps<Item> {
  title: string;
  titleColor?: ColorName;
  items: readonly Item[];
  /** Greater than the length of `items` where the server truncated the list. */
  totalCount?: number;
  renderItem(item: Item, index: number): ReactNode;
}

/** A group of rows that starts with the first few. It renders nothing without items. */
export function ExpandableSection<Item>({
  title,
  titleColor,
  items,
  totalCount,
  renderItem,
}: ExpandableSectionProps<Item>): ReactNode {
  if (items.length === 0) return null;
  const itemCount = totalCount ?? items.length;
  return (
    <Section title={title} titleColor={titleColor} detail={formatNumber(itemCount)}>
      <PagedItems items={items} pageSize={PAGE_SIZE}>
        {(visibleItems) => (
          <>
            <RowGroup>{visibleItems.map(renderItem)}</RowGroup>
            {visibleItems.length === items.length && itemCount > items.length && (
              <Text size={12} color="textMuted">
                And {formatNumber(itemCount - items.length)} more.
              </Text>
            )}
          </>
        )}
      </PagedItems>
    </Section>
  );
}
