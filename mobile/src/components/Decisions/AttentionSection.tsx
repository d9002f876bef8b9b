import type { Initiative } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { Card, Notice, PagedItems, QueryFallback, Row, RowGroup, Section } from '../Common';
import { useAttentionItems } from './useAttentionItems';

const PAGE_SIZE = 10;

export function AttentionSection({ initiatives }: { initiatives: readonly Initiative[] }): ReactNode {
  const { items, status } = useAttentionItems(initiatives);
  return (
    <Section title="Needs attention" detail={items.length || undefined}>
      {items.length > 0 && (
        <PagedItems items={items} pageSize={PAGE_SIZE}>
          {(visibleItems) => (
            <RowGroup>
              {visibleItems.map(({ key, text, subtitle, icon, color, openCause }) => (
                <Row
                  key={key}
                  testID="attention-item"
                  title={text}
                  titleSize={14}
                  showsFullText
                  subtitle={subtitle}
                  icon={icon}
                  iconColor={color}
                  onPress={openCause}
                />
              ))}
            </RowGroup>
          )}
        </PagedItems>
      )}
      <QueryFallback status={status} isCompact>
        {items.length === 0 && (
          <Card>
            <Notice
              icon="check-circle-outline"
              color="success"
              text="Nothing is blocked, late or over budget."
            />
          </Card>
        )}
      </QueryFallback>
    </Section>
  );
}
