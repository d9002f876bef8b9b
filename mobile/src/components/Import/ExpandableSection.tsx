import { formatNumber } from '@throughline/domain/format';
import { type ReactNode, useState } from 'react';
import type { ColorName } from '../../theme';
import { Button, RowGroup, Section, Text } from '../Common';

const INITIAL_ITEM_COUNT = 5;
const ITEM_COUNT_STEP = 25;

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
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  if (items.length === 0) return null;
  const itemCount = totalCount ?? items.length;
  const hasHiddenItems = items.length > visibleCount;
  return (
    <Section title={title} titleColor={titleColor} detail={formatNumber(itemCount)}>
      <RowGroup>
        {items.slice(0, visibleCount).map(renderItem)}
        {hasHiddenItems && (
          <Button
            variant="text"
            isCompact
            label="Show more"
            accessibilityLabel={`Show more: ${title}`}
            onPress={() => setVisibleCount(visibleCount + ITEM_COUNT_STEP)}
          />
        )}
      </RowGroup>
      {!hasHiddenItems && itemCount > items.length && (
        <Text size={12} color="textMuted">
          And {formatNumber(itemCount - items.length)} more.
        </Text>
      )}
    </Section>
  );
}
